import { View } from 'react-native';

import { AppText } from '../AppText';
import { Icon } from '../Icon';

/** A row of a guidance card with `icon` and `text`, both in `tone`. */
export function CardNote({ icon, text, tone = 'secondary', variant = 'caption' }) {
  return (
    <View className="flex-row items-center gap-2">
      <Icon name={icon} tone={tone} sizePt={15} />
      <AppText variant={variant} tone={tone} className="flex-1">
        {text}
      </AppText>
    </View>
  );
}

import { View } from 'react-native';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { Icon } from '../Icon';

/** A line of a guidance card, with an optional `action` (`{ label, onPress }`) at its end. */
export function CardNote({ icon, text, tone = 'secondary', action }) {
  return (
    <View className="flex-row items-center gap-2">
      <Icon name={icon} tone={tone} sizePt={17} />
      <AppText variant="caption" tone={tone} className="flex-1">
        {text}
      </AppText>
      {action && <Button variant="secondary" isCompact {...action} />}
    </View>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from './AppText';
import { ToolbarButton } from './ToolbarButton';

/** Renders `title` and a button that calls `navigation.goBack`. */
export function ScreenHeader({ title }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="flex-row items-center gap-3 px-4 py-3">
      <ToolbarButton icon="chevron-back" label={t('back')} onPress={() => navigation.goBack()} />
      <AppText variant="title" role="heading" numberOfLines={2} className="flex-1">
        {title}
      </AppText>
    </View>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import { ToolbarButton } from '../ToolbarButton';

/** The Sky screen's top row: `children` on the left, night mode and More on the right. */
export function TopBar({ children }) {
  const { t } = useTranslation('sky');
  const navigation = useNavigation();
  const { nightMode } = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <View pointerEvents="box-none" className="flex-row items-center gap-2">
      <View pointerEvents="box-none" className="flex-1 items-start">
        {children}
      </View>
      <ToolbarButton
        icon={nightMode ? 'moon' : 'moon-outline'}
        label={t('nightMode')}
        isOn={nightMode}
        onPress={() => updateSettings({ nightMode: !nightMode })}
      />
      <ToolbarButton
        icon="ellipsis-horizontal"
        label={t('more')}
        onPress={() => navigation.navigate('More')}
      />
    </View>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { SpringPressable } from '../SpringPressable';
import { TOOLBAR_CLASSES } from '../theme';

function BarButton({ icon, label, ...pressableProps }) {
  return (
    <SpringPressable
      aria-label={label}
      pressedScale={0.9}
      className="min-h-[52px] min-w-[62px] items-center justify-center gap-0.5"
      {...pressableProps}
    >
      <Icon name={icon} sizePt={21} />
      <AppText variant="footnote" maxFontSizeMultiplier={1.2}>
        {label}
      </AppText>
    </SpringPressable>
  );
}

/** The Sky screen's bottom row. `shutter` is from `useShutter`. */
export function BottomBar({ shutter }) {
  const { t } = useTranslation('sky');
  const navigation = useNavigation();
  return (
    <View className={`flex-row items-center gap-1 rounded-full p-1.5 ${TOOLBAR_CLASSES}`}>
      <BarButton
        icon="sparkles-outline"
        label={t('tonight')}
        onPress={() => navigation.navigate('Highlights')}
      />
      <View className="flex-1">
        <Button
          icon="navigate"
          label={t('common:takeMeTo')}
          onPress={() => navigation.navigate('Targets')}
        />
      </View>
      <BarButton
        icon="camera-outline"
        label={t('capture')}
        disabled={shutter.isCapturing}
        onPress={shutter.captureSky}
      />
    </View>
  );
}

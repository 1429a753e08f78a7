import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import NOTICES from '../assets/licenses.json';
import { AppText } from '../components/AppText';
import { Screen, ScreenContent } from '../components/Screen';
import { CARD_CLASSES } from '../components/theme';

/** The full text of the notice whose `name` is `route.params.name`. */
export function LicenseScreen({ route }) {
  const { t } = useTranslation('help');
  const { name, license, text } = NOTICES.find((notice) => notice.name === route.params.name);
  return (
    <Screen title={t('licenses.noticeTitle')}>
      <ScreenContent>
        <View className="gap-0.5 px-1">
          <AppText variant="heading" role="heading">
            {name}
          </AppText>
          <AppText variant="caption" tone="secondary">
            {license}
          </AppText>
        </View>
        <View className={`gap-3 p-4 ${CARD_CLASSES}`}>
          {text.split('\n\n').map((paragraph, index) => (
            <AppText key={index} variant="caption">
              {paragraph}
            </AppText>
          ))}
        </View>
      </ScreenContent>
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppMark } from '../components/AppMark';
import { AppText } from '../components/AppText';
import { CardGroup } from '../components/CardGroup';
import { ListRow } from '../components/ListRow';
import { Screen, ScreenContent } from '../components/Screen';
import { useGuidanceController } from '../hooks/guidance/useGuidance';
import { useRecommend } from '../hooks/useRecommend';
import { useServices } from '../hooks/useServices';

/** The More route: links to the secondary routes, `recommendApp`, and `config.version`. */
export function MoreScreen({ navigation }) {
  const { t } = useTranslation('more');
  const { version } = useServices().config;
  const recommendApp = useRecommend();
  const guidanceController = useGuidanceController();

  function openAlignment() {
    guidanceController.openAlignment();
    navigation.popTo('Sky');
  }

  return (
    <Screen title={t('title')}>
      <ScreenContent>
        <CardGroup>
          <ListRow
            icon="images-outline"
            title={t('photos')}
            onPress={() => navigation.navigate('Photos')}
          />
          <ListRow
            icon="checkmark-circle-outline"
            title={t('finds:title')}
            onPress={() => navigation.navigate('Finds')}
          />
        </CardGroup>
        <CardGroup>
          <ListRow icon="locate" title={t('guidance:align.menuTitle')} onPress={openAlignment} />
          <ListRow
            icon="settings-outline"
            title={t('settings:title')}
            onPress={() => navigation.navigate('Settings')}
          />
          <ListRow
            icon="help-circle-outline"
            title={t('help:title')}
            onPress={() => navigation.navigate('Help')}
          />
          <ListRow icon="share-outline" title={t('recommend')} onPress={recommendApp} />
        </CardGroup>
        <View className="grow items-center justify-end gap-1">
          <AppMark sizePt={44} />
          <AppText variant="title">{t('common:appName')}</AppText>
          <AppText variant="footnote" tone="secondary">
            {t('version', { version })}
          </AppText>
        </View>
      </ScreenContent>
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { CardGroup } from '../components/CardGroup';
import { LinkRow } from '../components/LinkRow';
import { ListRow } from '../components/ListRow';
import { Screen, ScreenContent } from '../components/Screen';
import { useRecommend } from '../hooks/useRecommend';

function renderNote({ title, text, url }) {
  if (url) return <LinkRow key={title} title={title} subtitle={text} url={url} />;
  return <ListRow key={title} title={title} subtitle={text} />;
}

/** The Help route: the `groups` and `credits` of the 'help' namespace, and a link to Licenses. */
export function HelpScreen({ navigation }) {
  const { t } = useTranslation('help');
  const recommendApp = useRecommend();
  return (
    <Screen title={t('title')}>
      <ScreenContent>
        {t('groups', { returnObjects: true }).map(({ title, notes }) => (
          <CardGroup key={title} title={title}>
            {notes.map(renderNote)}
          </CardGroup>
        ))}
        <Button
          variant="secondary"
          icon="share-outline"
          label={t('more:recommend')}
          onPress={recommendApp}
        />
        <CardGroup title={t('creditsTitle')} footer={t('creditsFooter')}>
          {t('credits', { returnObjects: true }).map(renderNote)}
        </CardGroup>
        <CardGroup>
          <ListRow
            icon="document-text-outline"
            title={t('licenses.title')}
            onPress={() => navigation.navigate('Licenses')}
          />
        </CardGroup>
      </ScreenContent>
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { Screen, ScreenContent } from '../components/Screen';
import { StatusMessage } from '../components/StatusMessage';

/** The error boundary's fallback. `resetErrorBoundary` remounts the app on its initial route. */
export function RecoveryScreen({ resetErrorBoundary }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenContent>
        <StatusMessage
          icon="alert-circle-outline"
          title={t('renderError.title')}
          message={t('renderError.message')}
        >
          <Button label={t('retry')} onPress={() => resetErrorBoundary()} />
        </StatusMessage>
      </ScreenContent>
    </Screen>
  );
}

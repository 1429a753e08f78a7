import { useTranslation } from 'react-i18next';

import { TargetList } from '../components/guidance/TargetList';
import { LocationNeeded } from '../components/location/LocationNeeded';
import { Screen } from '../components/Screen';
import { useObserver } from '../hooks/useObserver';
import { useTakeMeTo } from '../hooks/useTakeMeTo';

/** The list from which Take me to starts. */
export function TargetsScreen() {
  const { t } = useTranslation();
  const { observer } = useObserver();
  const takeMeTo = useTakeMeTo();
  return (
    <Screen title={t('takeMeTo')}>
      {observer ? <TargetList observer={observer} onSelect={takeMeTo} /> : <LocationNeeded />}
    </Screen>
  );
}

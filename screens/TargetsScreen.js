import { useTranslation } from 'react-i18next';

import { TargetList } from '../components/guidance/TargetList';
import { LocationNeeded } from '../components/location/LocationNeeded';
import { Screen } from '../components/Screen';
import { useTakeMeTo } from '../hooks/guidance/useTakeMeTo';
import { useObserver } from '../hooks/location/useObserver';

/** The Targets route. Selecting a row of `TargetList` calls `takeMeTo`. */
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

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { formatSolarEclipseNotice } from '../../localization/highlightText';
import { useGuidanceController } from '../guidance/useGuidance';
import { useTakeMeTo } from '../guidance/useTakeMeTo';
import { useSkyTime } from '../time/useSkyTime';
import { useShowToast } from '../useToast';

/**
 * Returns `openHighlight(card)`, which starts a run to `card.skyObject`: in the live sky if
 * `card.isLive`, otherwise at `card.bestTimeMs`. A 'solarEclipse' sets the time without a run, so
 * that no arrow points at the Sun.
 */
export function useOpenHighlight() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const takeMeTo = useTakeMeTo();
  const showToast = useShowToast();
  const { endRun } = useGuidanceController();
  const { chooseTime, resetTime } = useSkyTime();

  function showSolarEclipse(card) {
    endRun();
    chooseTime(card.bestTimeMs);
    showToast(formatSolarEclipseNotice(t, card));
    navigation.popTo('Sky');
  }

  return function openHighlight(card) {
    if (card.kind === 'solarEclipse') {
      showSolarEclipse(card);
    } else if (card.isLive) {
      resetTime();
      takeMeTo(card.skyObject);
    } else {
      takeMeTo(card.skyObject, card.bestTimeMs);
    }
  };
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { formatSolarEclipseNotice } from '../../localization/highlightText';
import { useGuidanceController } from '../guidance/useGuidance';
import { useTakeMeTo } from '../guidance/useTakeMeTo';
import { useSkyTime } from '../time/useSkyTime';
import { useShowToast } from '../useToast';

/**
 * Returns `openHighlight(card)`, which returns to the Sky screen, and either starts Take me to in
 * the live sky or shows the sky at the card's best time.
 */
export function useOpenHighlight() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const takeMeTo = useTakeMeTo();
  const showToast = useShowToast();
  const { endRun } = useGuidanceController();
  const { chooseTime, resetTime } = useSkyTime();

  return function openHighlight(card) {
    if (card.isLive) resetTime();
    if (card.kind !== 'solarEclipse') {
      takeMeTo(card.skyObject, card.isLive ? undefined : card.bestTimeMs);
      return;
    }
    endRun();
    if (!card.isLive) chooseTime(card.bestTimeMs);
    showToast(formatSolarEclipseNotice(t, card));
    navigation.popTo('Sky');
  };
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { formatPreviewNotice } from '../../localization/highlightText';
import { useGuidanceRun } from '../guidance/useGuidanceRun';
import { useTakeMeTo } from '../guidance/useTakeMeTo';
import { useSkyTime } from '../time/useSkyTime';
import { useSettings } from '../useSettings';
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
  const { endRun } = useGuidanceRun();
  const { chooseTime, resetTime } = useSkyTime();
  const settings = useSettings();

  return function openHighlight(card) {
    if (card.isLive) {
      resetTime();
      takeMeTo(card.skyObject);
      return;
    }
    endRun();
    chooseTime(card.bestTimeMs);
    showToast(
      formatPreviewNotice(t, card, settings),
      card.kind === 'solarEclipse' ? 'warning' : 'accent'
    );
    navigation.popTo('Sky');
  };
}

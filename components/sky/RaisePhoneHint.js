import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { toHorizontalCoordinates } from '../../utils/math/direction';
import { getCameraDirection } from '../../utils/orientation/pose';
import { Banner } from '../Banner';
import { FadeInView } from '../FadeInView';

// Hysteresis of `isVisible`: true below SHOW_ALTITUDE_DEG, and false above HIDE_ALTITUDE_DEG.
const SHOW_ALTITUDE_DEG = -25;
const HIDE_ALTITUDE_DEG = -15;

/** A banner while `orientation` points at the ground. Only a change of `isVisible` renders it. */
export function RaisePhoneHint({ orientation }) {
  const { t } = useTranslation('sky');
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    return orientation.subscribe(({ deviceToEnu }) => {
      const { altitudeDeg } = toHorizontalCoordinates(getCameraDirection(deviceToEnu));
      if (!isVisible && altitudeDeg < SHOW_ALTITUDE_DEG) setIsVisible(true);
      if (isVisible && altitudeDeg > HIDE_ALTITUDE_DEG) setIsVisible(false);
    });
  }, [isVisible, orientation]);

  if (!isVisible) return null;
  return (
    <FadeInView>
      <Banner icon="arrow-up" tone="accent" message={t('raisePhone')} />
    </FadeInView>
  );
}

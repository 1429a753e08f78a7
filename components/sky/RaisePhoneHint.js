import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { toHorizontalCoordinates } from '../../utils/math/direction';
import { getCameraDirection } from '../../utils/orientation/pose';
import { Banner } from '../Banner';
import { FadeInView } from '../FadeInView';

// The hint appears below the first camera altitude and disappears above the second.
const SHOW_ALTITUDE_DEG = -25;
const HIDE_ALTITUDE_DEG = -15;

/** A banner while the camera points at the ground. It renders only when its visibility changes. */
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

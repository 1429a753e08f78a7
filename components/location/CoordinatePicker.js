import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useLayoutSize } from '../../hooks/useLayoutSize';
import { toGridCoordinates } from '../../utils/location/worldGrid';
import { useTapGuard } from '../DoubleTapGuard';
import { WorldMap } from './WorldMap';

/** A `WorldMap` of `coordinates` on which a tap calls `onPick({ lat, lon })`. */
export function CoordinatePicker({ coordinates, onPick }) {
  const { t } = useTranslation('location');
  const [size, handleLayout] = useLayoutSize();
  const acceptTap = useTapGuard();
  const tap = Gesture.Tap()
    .withTestId('world-grid-tap')
    .runOnJS(true)
    .onStart(({ x, y, absoluteX, absoluteY }) => {
      if (acceptTap({ pageX: absoluteX, pageY: absoluteY, isRepeatable: true })) {
        onPick(toGridCoordinates({ x, y }, size));
      }
    });

  return (
    <GestureDetector gesture={tap}>
      <View
        collapsable={false}
        accessible
        role="img"
        aria-label={t('mapLabel')}
        onLayout={handleLayout}
      >
        <WorldMap coordinates={coordinates} />
      </View>
    </GestureDetector>
  );
}

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useTapGuard } from '../DoubleTapGuard';

/** A touch that moves farther does not call `onTap`. */
export const MAX_TAP_DISTANCE_PT = 12;

/** Calls `onTap({ x, y })` and, if `isDragEnabled`, `onDrag({ deltaXPt, deltaYPt })`. */
export function SkyGestureArea({ isDragEnabled, onTap, onDrag }) {
  const { t } = useTranslation('sky');
  const acceptTap = useTapGuard();
  const tap = Gesture.Tap()
    .withTestId('sky-tap')
    .runOnJS(true)
    .maxDistance(MAX_TAP_DISTANCE_PT)
    .onStart(({ x, y, absoluteX, absoluteY }) => {
      if (acceptTap({ pageX: absoluteX, pageY: absoluteY })) onTap({ x, y });
    });
  const pan = Gesture.Pan()
    .withTestId('sky-drag')
    .runOnJS(true)
    .enabled(isDragEnabled)
    .onChange(({ changeX, changeY }) => onDrag({ deltaXPt: changeX, deltaYPt: changeY }));

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)}>
      <View
        style={StyleSheet.absoluteFill}
        collapsable={false}
        accessible
        role="img"
        aria-label={t('canvasLabel')}
      />
    </GestureDetector>
  );
}

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

/** A touch that moves further than this is not a tap. */
const MAX_TAP_DISTANCE_PT = 12;

/** Fills the screen and reports taps on the sky and, if `isDragEnabled`, drags. */
export function SkyGestureArea({ isDragEnabled, onTap, onDrag }) {
  const { t } = useTranslation('sky');
  const tap = Gesture.Tap()
    .withTestId('sky-tap')
    .runOnJS(true)
    .maxDistance(MAX_TAP_DISTANCE_PT)
    .onStart(({ x, y }) => onTap({ x, y }));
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

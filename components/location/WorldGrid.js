import { Canvas, Circle, Path } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import LAND_RINGS from '../../assets/data/land-outline.json';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { usePalette } from '../../hooks/usePalette';
import { toGridCoordinates, toGridPoint } from '../../utils/location/worldGrid';
import { useTapGuard } from '../DoubleTapGuard';
import { CARD_CLASSES } from '../theme';

const GRID_STEP_DEG = 30;

function listGridLines() {
  const lines = [];
  for (let lon = GRID_STEP_DEG - 180; lon < 180; lon += GRID_STEP_DEG) {
    lines.push([-90, 90].map((lat) => [lon, lat]));
  }
  for (let lat = GRID_STEP_DEG - 90; lat < 90; lat += GRID_STEP_DEG) {
    lines.push([-180, 180].map((lon) => [lon, lat]));
  }
  return lines;
}

/** Returns SVG path data for `polylines`, each an array of `[lon, lat]`. */
function toSvgPath(polylines, size) {
  const formatVertex = ([lon, lat]) => {
    const { x, y } = toGridPoint({ lat, lon }, size);
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  };
  return polylines.map((polyline) => `M ${polyline.map(formatVertex).join(' L ')}`).join(' ');
}

function WorldMap({ size, coordinates }) {
  const palette = usePalette();
  const landPath = useMemo(() => toSvgPath(LAND_RINGS, size), [size]);
  const pin = coordinates && toGridPoint(coordinates, size);
  return (
    <Canvas style={StyleSheet.absoluteFill} colorSpace="srgb">
      <Path path={landPath} color={palette.track} fillType="evenOdd" />
      <Path
        path={toSvgPath(listGridLines(), size)}
        color={palette.line}
        style="stroke"
        strokeWidth={0.5}
      />
      {pin && <Circle c={pin} r={8} color={palette.accent} style="stroke" strokeWidth={2} />}
      {pin && <Circle c={pin} r={2.5} color={palette.accent} />}
    </Canvas>
  );
}

/**
 * A coarse world map with a pin at `coordinates`, which may be null.
 * A tap calls `onPick({ lat, lon })`.
 */
export function WorldGrid({ coordinates, onPick }) {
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
    <View className={`overflow-hidden ${CARD_CLASSES}`}>
      <GestureDetector gesture={tap}>
        <View
          className="aspect-[2/1] w-full"
          collapsable={false}
          accessible
          role="img"
          aria-label={t('mapLabel')}
          onLayout={handleLayout}
        >
          {size && <WorldMap size={size} coordinates={coordinates} />}
        </View>
      </GestureDetector>
    </View>
  );
}

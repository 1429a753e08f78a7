import { Canvas, Circle, Path } from '@shopify/react-native-skia';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import LAND_RINGS from '../../assets/data/land-outline.json';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { usePalette } from '../../hooks/usePalette';
import { toGridPoint } from '../../utils/location/worldGrid';
import { CARD_CLASSES } from '../theme';
import { formatSvgPath } from './svgPath';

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

function createMapPath(polylines, size) {
  return formatSvgPath(polylines, (coordinates) => toGridPoint(coordinates, size));
}

function MapCanvas({ size, coordinates }) {
  const palette = usePalette();
  const landPath = useMemo(() => createMapPath(LAND_RINGS, size), [size]);
  const pin = coordinates && toGridPoint(coordinates, size);
  return (
    <Canvas style={StyleSheet.absoluteFill} colorSpace="srgb">
      <Path path={landPath} color={palette.track} fillType="evenOdd" />
      <Path
        path={createMapPath(listGridLines(), size)}
        color={palette.line}
        style="stroke"
        strokeWidth={0.5}
      />
      {pin && <Circle c={pin} r={8} color={palette.accent} style="stroke" strokeWidth={2} />}
      {pin && <Circle c={pin} r={2.5} color={palette.accent} />}
    </Canvas>
  );
}

/** An equirectangular world map with a pin at `coordinates` (`{ lat, lon }`, or null for none). */
export function WorldMap({ coordinates }) {
  const [size, handleLayout] = useLayoutSize();
  return (
    <View className={`aspect-[2/1] w-full overflow-hidden ${CARD_CLASSES}`} onLayout={handleLayout}>
      {size && <MapCanvas size={size} coordinates={coordinates} />}
    </View>
  );
}

import { Path, Points, RoundedRect } from '@shopify/react-native-skia';

import { IllustrationCanvas } from './IllustrationCanvas';
import { usePalette } from '../../hooks/usePalette';

const CRESCENT_PATH = 'M 136 14 A 42 42 0 1 0 178 66 A 34 34 0 0 1 136 14 Z';
const CLOUD_PATH = 'M 40 116 A 20 20 0 0 1 42 76 A 29 29 0 0 1 98 72 A 22 22 0 1 1 106 116 Z';

const STAR_POINTS = [
  { x: 182, y: 24 },
  { x: 212, y: 52 },
  { x: 196, y: 96 },
  { x: 166, y: 124 },
  { x: 210, y: 138 },
];

/** Hourly cloud cover as bar heights. A bar up to `MAX_CLEAR_BAR_HEIGHT` has the accent colour. */
const BAR_HEIGHTS = [52, 58, 48, 38, 28, 17, 11, 8, 8, 12];
const MAX_CLEAR_BAR_HEIGHT = 18;
const BAR_BASELINE_Y = 194;

/** Illustrates the 'forecast' step: a cloud and the Moon above a chart of BAR_HEIGHTS. */
export function ForecastIllustration() {
  const palette = usePalette();
  return (
    <IllustrationCanvas>
      <Path path={CRESCENT_PATH} color={palette.moonLit} />
      <Points
        points={STAR_POINTS}
        mode="points"
        color={palette.whiteStar}
        strokeWidth={4}
        strokeCap="round"
      />
      <Path path={CLOUD_PATH} color={palette.raised} />
      <Path path={CLOUD_PATH} color={palette.track} style="stroke" strokeWidth={1.5} />
      {BAR_HEIGHTS.map((height, index) => (
        <RoundedRect
          key={index}
          x={22 + 20 * index}
          y={BAR_BASELINE_Y - height}
          width={15}
          height={height}
          r={4}
          color={height <= MAX_CLEAR_BAR_HEIGHT ? palette.accent : palette.track}
        />
      ))}
    </IllustrationCanvas>
  );
}

import { Circle, LinearGradient, Path, Points } from '@shopify/react-native-skia';
import { useMemo } from 'react';

import { IllustrationCanvas } from './IllustrationCanvas';
import LAND_RINGS from '../../assets/data/land-outline.json';
import { usePalette } from '../../hooks/usePalette';
import { toRadians } from '../../utils/math/angle';
import { formatSvgPath } from '../location/svgPath';

const EARTH_CIRCLE = { cx: 120, cy: 136, r: 62 };

/** Central meridian of EARTH_CIRCLE. No ring of LAND_RINGS may contain the antipode, 0° 175° W. */
const CENTER_LON_DEG = 5;

const PIN_CENTER = { x: 120, y: 91 };

const CASSIOPEIA_POINTS = [
  { x: 80, y: 10 },
  { x: 99, y: 32 },
  { x: 120, y: 26 },
  { x: 136, y: 45 },
  { x: 158, y: 17 },
];

/** Projects orthographically onto EARTH_CIRCLE. A point on the far side is moved to the limb. */
function projectCoordinates({ lat, lon }) {
  const lonRad = toRadians(lon - CENTER_LON_DEG);
  const east = Math.cos(toRadians(lat)) * Math.sin(lonRad);
  const north = Math.sin(toRadians(lat));
  const { cx, cy, r } = EARTH_CIRCLE;
  const scale = Math.cos(lonRad) < 0 ? r / Math.hypot(east, north) : r;
  return { x: cx + east * scale, y: cy - north * scale };
}

/** Illustrates the 'location' step: the Earth with a pin, and Cassiopeia above PIN_CENTER. */
export function LocationIllustration() {
  const palette = usePalette();
  const landPath = useMemo(() => formatSvgPath(LAND_RINGS, projectCoordinates), []);
  return (
    <IllustrationCanvas>
      <Circle {...EARTH_CIRCLE} color={palette.surface} />
      <Path path={landPath} color={palette.track} fillType="evenOdd" />
      <Circle {...EARTH_CIRCLE} color={palette.track} style="stroke" strokeWidth={1.5} />
      <Path path="M 120 91 L 28 0 L 212 0 Z" opacity={0.4}>
        <LinearGradient
          start={PIN_CENTER}
          end={{ x: PIN_CENTER.x, y: 0 }}
          colors={[palette.accent, palette.background]}
        />
      </Path>
      <Points
        points={CASSIOPEIA_POINTS}
        mode="polygon"
        color={palette.constellation}
        style="stroke"
        strokeWidth={0.8}
      />
      <Points
        points={CASSIOPEIA_POINTS}
        mode="points"
        color={palette.whiteStar}
        strokeWidth={5}
        strokeCap="round"
      />
      <Circle c={PIN_CENTER} r={7} color={palette.accent} style="stroke" strokeWidth={1.5} />
      <Circle c={PIN_CENTER} r={3} color={palette.accent} />
    </IllustrationCanvas>
  );
}

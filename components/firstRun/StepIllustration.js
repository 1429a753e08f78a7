import { Canvas, Circle, Line } from '@shopify/react-native-skia';
import { StyleSheet, View } from 'react-native';

import { useLayoutSize } from '../../hooks/useLayoutSize';
import { usePalette } from '../../hooks/usePalette';
import { Icon } from '../Icon';

/** The Plough from Alkaid to Dubhe and around its bowl, in the units of VIEW_BOX. */
const PLOUGH_STARS = [
  { x: 5, y: 24 },
  { x: 23, y: 10 },
  { x: 38, y: 13 },
  { x: 57, y: 18 },
  { x: 92, y: 14 },
  { x: 90, y: 33 },
  { x: 64, y: 34 },
];
const MEGREZ_INDEX = 3;
const VIEW_BOX = { width: 100, height: 44 };

function Plough({ size }) {
  const palette = usePalette();
  const scale = Math.min(size.width / VIEW_BOX.width, size.height / VIEW_BOX.height);
  const points = PLOUGH_STARS.map(({ x, y }) => ({
    x: size.width / 2 + (x - VIEW_BOX.width / 2) * scale,
    y: size.height / 2 + (y - VIEW_BOX.height / 2) * scale,
  }));
  return (
    <Canvas style={StyleSheet.absoluteFill} colorSpace="srgb">
      {points.map((point, index) => (
        <Line
          key={index}
          p1={point}
          p2={points[index + 1] ?? points[MEGREZ_INDEX]}
          color={palette.constellation}
          opacity={0.45}
          strokeWidth={1}
        />
      ))}
      {points.map((point, index) => (
        <Circle key={index} c={point} r={Math.min(scale, 4)} color={palette.whiteStar} />
      ))}
    </Canvas>
  );
}

/** Fills the free height of a first-run step with a constellation, above the step's `icon`. */
export function StepIllustration({ icon }) {
  const [size, handleLayout] = useLayoutSize();
  return (
    <View className="grow" aria-hidden>
      <View className="grow" onLayout={handleLayout}>
        {size?.height > 2 * VIEW_BOX.height && <Plough size={size} />}
      </View>
      <View className="h-14 w-14 items-center justify-center rounded-full bg-accentSoft">
        <Icon name={icon} tone="accent" sizePt={26} />
      </View>
    </View>
  );
}

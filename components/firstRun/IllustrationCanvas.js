import { Canvas, Circle, fitbox, Group } from '@shopify/react-native-skia';
import { StyleSheet, View } from 'react-native';

import { useLayoutSize } from '../../hooks/useLayoutSize';
import { usePalette } from '../../hooks/usePalette';

const SOURCE_RECT = { x: 0, y: 0, width: 240, height: 200 };

/** Background stars. `x` and `y` are fractions of the canvas size. */
const BACKGROUND_STARS = [
  { x: 0.03, y: 0.08 },
  { x: 0.17, y: 0.02 },
  { x: 0.07, y: 0.52 },
  { x: 0.02, y: 0.72 },
  { x: 0.12, y: 0.96 },
  { x: 0.78, y: 0.04 },
  { x: 0.94, y: 0.13 },
  { x: 0.98, y: 0.33 },
  { x: 0.96, y: 0.67 },
  { x: 0.9, y: 0.97 },
];

/**
 * Fills the free height of a first-run step. `children` are Skia elements in `SOURCE_RECT` units.
 * They cannot read React context, because `Canvas` has its own reconciler.
 */
export function IllustrationCanvas({ children }) {
  const palette = usePalette();
  const [size, handleLayout] = useLayoutSize();
  return (
    <View className="min-h-20 grow" aria-hidden onLayout={handleLayout}>
      {size && (
        <Canvas style={StyleSheet.absoluteFill} colorSpace="srgb">
          {BACKGROUND_STARS.map(({ x, y }) => (
            <Circle
              key={x}
              cx={x * size.width}
              cy={y * size.height}
              r={1}
              color={palette.whiteStar}
              opacity={0.5}
            />
          ))}
          <Group transform={fitbox('contain', SOURCE_RECT, { x: 0, y: 0, ...size })}>
            {children}
          </Group>
        </Canvas>
      )}
    </View>
  );
}

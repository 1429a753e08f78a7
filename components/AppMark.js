import { Canvas, Group, Path } from '@shopify/react-native-skia';

import MARK from '../assets/mark.json';
import { usePalette } from '../hooks/usePalette';

/** Draws the logo in assets/mark.json, `sizePt` square, with the active palette. */
export function AppMark({ sizePt }) {
  const palette = usePalette();
  return (
    <Canvas style={{ width: sizePt, height: sizePt }} colorSpace="srgb">
      <Group transform={[{ scale: sizePt / MARK.size }]}>
        <Path
          path={MARK.ringPath}
          color={palette.accent}
          style="stroke"
          strokeWidth={MARK.ringWidth}
          strokeCap="round"
        />
        <Path path={MARK.arrowPath} color={palette.accent} />
        <Path path={MARK.starPath} color={palette.primary} />
      </Group>
    </Canvas>
  );
}

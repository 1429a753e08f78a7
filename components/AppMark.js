import { Canvas, Group, Path } from '@shopify/react-native-skia';

import MARK from '../assets/mark.json';
import { usePalette } from '../hooks/usePalette';

/** The app icon's mark in the palette's colours. */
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

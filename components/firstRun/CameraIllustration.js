import {
  Circle,
  DashPathEffect,
  Group,
  Oval,
  Path,
  Points,
  RoundedRect,
  Text,
  useFont,
} from '@shopify/react-native-skia';

import { usePalette } from '../../hooks/usePalette';
import { FONT_FILES } from '../theme';
import { IllustrationCanvas } from './IllustrationCanvas';

const PHONE_RECT = { x: 56, y: 4, width: 104, height: 192 };

/** The Plough, from Alkaid to Dubhe and around its bowl to Megrez. */
const PLOUGH_POINTS = [
  { x: 10, y: 64 },
  { x: 37, y: 43 },
  { x: 64, y: 47 },
  { x: 89, y: 54 },
  { x: 141, y: 48 },
  { x: 138, y: 76 },
  { x: 99, y: 78 },
  { x: 89, y: 54 },
];

/** Skia rounds glyph advances to whole units, so text is laid out at size 100 and scaled by 0.1. */
const LABEL_FONT_SIZE = 100;
const LABEL_SCALE = 0.1;

const LABELS = [
  { text: 'Dubhe', x: 119, y: 39 },
  { text: 'Phecda', x: 80, y: 94 },
];

/** Illustrates the 'camera' step: a phone with LABELS on the Plough, and an arrow to Saturn. */
export function CameraIllustration() {
  const palette = usePalette();
  const font = useFont(FONT_FILES.Inter_600SemiBold, LABEL_FONT_SIZE);
  return (
    <IllustrationCanvas>
      <RoundedRect {...PHONE_RECT} r={18} color={palette.surface} />
      <RoundedRect {...PHONE_RECT} r={18} color={palette.track} style="stroke" strokeWidth={2} />
      <RoundedRect x={95} y={11} width={26} height={6} r={3} color={palette.track} />
      <Group clip={PHONE_RECT} color={palette.constellation} opacity={0.6}>
        <Points points={PLOUGH_POINTS} mode="polygon" style="stroke" strokeWidth={0.8} />
      </Group>
      <Points
        points={PLOUGH_POINTS}
        mode="points"
        color={palette.whiteStar}
        strokeWidth={5}
        strokeCap="round"
      />
      <Group color={palette.skyLabel} transform={[{ scale: LABEL_SCALE }]}>
        {LABELS.map(({ text, x, y }) => (
          <Text key={text} text={text} x={x / LABEL_SCALE} y={y / LABEL_SCALE} font={font} />
        ))}
      </Group>

      <Group color={palette.accent}>
        <Circle cx={104} cy={144} r={19} style="stroke" strokeWidth={2} />
        <Path path="M 148 128 L 135 141 L 134 133 L 129 126 Z" />
        <Path path="M 155 125.5 L 192 112" style="stroke" strokeWidth={2} strokeCap="round">
          <DashPathEffect intervals={[0.1, 6]} />
        </Path>
      </Group>
      <Group color={palette.yellowStar} origin={{ x: 214, y: 104 }} transform={[{ rotate: 0.4 }]}>
        <Circle cx={214} cy={104} r={8} />
        <Oval x={197} y={99} width={34} height={10} style="stroke" strokeWidth={1.5} />
      </Group>
    </IllustrationCanvas>
  );
}

import { formatCountdown, formatPassSummary, formatPhrase } from './guidanceText';
import { i18n } from './i18n';

const { t } = i18n;

test.each([
  [{ type: 'move', size: 'large', direction: 'downRight' }, 'A long way down and right'],
  [{ type: 'move', size: 'medium', direction: 'upLeft' }, 'Up and left'],
  [{ type: 'move', size: 'small', direction: 'left' }, 'A little left'],
  [{ type: 'drag', size: 'large', direction: 'right' }, 'Drag a long way right'],
  [{ type: 'turnAround' }, 'Turn around'],
  [{ type: 'holdStill' }, 'Hold still'],
])('instruction %j reads "%s"', (instruction, expectedText) => {
  expect(formatPhrase(t, instruction)).toBe(expectedText);
});

test.each([
  [65, 'Appears in 1:05'],
  [3600, 'Appears in 1 h 0 min'],
  [50 * 3600, 'Appears in 2 d 2 h'],
])('a countdown of %d s reads "%s"', (remainingS, expectedText) => {
  expect(formatCountdown(t, 1000 * remainingS)).toBe(expectedText);
});

test.each([
  [135, 370, 'Northwest to southeast, 66° high, 6\u00a0minutes.'],
  [300, 20, 'Northwest, 66° high, under a minute.'],
])(
  'a pass from azimuth 315° to %d° in %d s reads "%s"',
  (endAzimuthDeg, durationS, expectedText) => {
    const pass = {
      startAzimuthDeg: 315,
      endAzimuthDeg,
      peakAltitudeDeg: 66.2,
      startTimeMs: 0,
      endTimeMs: 1000 * durationS,
    };
    expect(formatPassSummary(t, pass)).toBe(expectedText);
  }
);

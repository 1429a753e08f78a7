import { i18n } from './i18n';
import { formatSuccessLine } from './successText';

const { t } = i18n;

test('a success hint locates the target from a brighter neighbor', () => {
  const hint = { key: 'nearBrighter', neighborId: 'moon', direction: 'left', separationDeg: 10 };
  expect(formatSuccessLine(t, { hint })).toBe(
    'The fainter light about a fist’s width to the left of the Moon.'
  );
});

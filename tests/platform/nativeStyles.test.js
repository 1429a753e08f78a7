import { screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { getStyle } from 'react-native-css-interop/test';

import { DAY_PALETTE, NIGHT_PALETTE, NIGHT_TINT_COLOR } from '../../utils/palettes';
import { launchApp } from '../support/app/launchApp';
import { compileStylesheet, installStylesheet } from '../support/app/nativeStyles';

/** The controls that lead from the Sky screen to each view. */
const CONTROLS_BY_VIEW = {
  Sky: [],
  'the time sheet': [/^Change time/],
  Targets: ['Take me to'],
  'the guidance card': ['Take me to', /^Jupiter\./],
  Tonight: ['Tonight'],
  Photos: ['More', /Photos/],
  Finds: ['More', /Finds/],
  Settings: ['More', /Settings/],
  Help: ['More', /Help/],
  License: ['More', /Help/, /Open-source licences/, /^abort-controller/],
};

const NIGHT_COLORS = [
  ...Object.values(NIGHT_PALETTE),
  NIGHT_TINT_COLOR,
  'transparent',
  '#00000000',
];

const stylesheet = compileStylesheet();
beforeEach(() => installStylesheet(stylesheet));

async function launchAndPress(controlNames) {
  const app = await launchApp();
  for (const name of controlNames) await app.pressControl(name);
}

function listClassNames() {
  return screen.UNSAFE_root.findAll(() => true)
    .flatMap(({ props }) => [props.className, props.contentContainerClassName])
    .flatMap((classNames) => classNames?.split(' ') ?? [])
    .filter(Boolean);
}

function listColors() {
  return screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string')
    .map(({ props }) => StyleSheet.flatten(props.style) ?? {})
    .flatMap(({ color, backgroundColor, borderColor }) => [color, backgroundColor, borderColor])
    .filter(Boolean);
}

/** In a compiled rule set, `n` holds the normal rules and `d` the declarations of a rule. */
function hasNativeDeclarations(className) {
  return getStyle(className)?.n?.some((rule) => rule.d?.length > 0);
}

test.each(Object.entries(CONTROLS_BY_VIEW))(
  'every class in %s has a native style',
  async (_view, controlNames) => {
    await launchAndPress(controlNames);
    const classNames = listClassNames();
    expect(classNames).toContain('bg-background');
    expect(classNames.filter((className) => !hasNativeDeclarations(className))).toEqual([]);
  }
);

test('a class resolves a camelCase palette variable', async () => {
  await launchApp();
  expect(screen.getByRole('button', { name: 'Take me to' })).toHaveStyle({
    backgroundColor: DAY_PALETTE.accentFill,
  });
});

test('night mode replaces every colour of the mounted views', async () => {
  const app = await launchApp();
  await app.pressControl('Night mode', 'switch');
  const colors = listColors();
  expect(colors).toContain(NIGHT_PALETTE.accentFill);
  expect(colors.filter((color) => !NIGHT_COLORS.includes(color))).toEqual([]);
});

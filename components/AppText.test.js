import { render, screen } from '@testing-library/react-native';

import { AppText } from './AppText';
import { PaletteContext } from '../hooks/usePalette';
import { DAY_PALETTE, NIGHT_PALETTE } from '../utils/palettes';

const PALETTES = { day: DAY_PALETTE, night: NIGHT_PALETTE };

test.each([
  ['day', 'body', 'primary', 'font-regular'],
  ['day', 'label', 'secondary', 'font-strong'],
  ['night', 'body', 'primary', 'font-strong'],
  ['night', 'label', 'secondary', 'font-regular'],
])(
  'with the %s palette, variant %s in tone %s has the class %s',
  (paletteName, variant, tone, expectedClass) => {
    render(
      <PaletteContext value={PALETTES[paletteName]}>
        <AppText variant={variant} tone={tone}>
          Vega
        </AppText>
      </PaletteContext>
    );
    expect(screen.getByText('Vega').props.className).toContain(expectedClass);
  }
);

import { createContext, useContext } from 'react';
import { Text } from 'react-native';

import { TEXT_TONE_CLASSES, TEXT_VARIANTS } from './theme';
import { useIsNightPalette } from '../hooks/usePalette';

/** The `maxFontSizeMultiplier` of descendant `AppText` elements. */
export const MaxFontScaleContext = createContext(2);

/**
 * Text in a `variant` of `TEXT_VARIANTS` and a `tone` of `TEXT_TONE_CLASSES`. With `NIGHT_PALETTE`,
 * `tone` sets the font weight, because a visibly dimmer red would have a contrast below 4.5.
 */
export function AppText({ variant = 'body', tone = 'primary', className = '', ...textProps }) {
  const { isStrong, classes } = TEXT_VARIANTS[variant];
  const isNightPalette = useIsNightPalette();
  const maxFontScale = useContext(MaxFontScaleContext);
  const isSemibold = isNightPalette ? tone !== 'secondary' : isStrong;
  const fontClass = isSemibold ? 'font-strong' : 'font-regular';
  return (
    <Text
      className={`${fontClass} ${classes} ${TEXT_TONE_CLASSES[tone]} ${className}`}
      maxFontSizeMultiplier={maxFontScale}
      {...textProps}
    />
  );
}

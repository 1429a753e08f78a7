import { createContext, useContext } from 'react';
import { Text } from 'react-native';

import { TEXT_TONE_CLASSES, TEXT_VARIANT_CLASSES } from './theme';

/** The largest factor by which the system text size scales the `AppText` elements below it. */
export const MaxFontScaleContext = createContext(2);

/** Text in a `variant` and `tone` of the theme. */
export function AppText({ variant = 'body', tone = 'primary', className = '', ...textProps }) {
  return (
    <Text
      className={`${TEXT_VARIANT_CLASSES[variant]} ${TEXT_TONE_CLASSES[tone]} ${className}`}
      maxFontSizeMultiplier={useContext(MaxFontScaleContext)}
      {...textProps}
    />
  );
}

import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';

// Colours are in utils/palettes.js, and radii in tailwind.config.js.

export const FONT_FILES = { Inter_400Regular, Inter_600SemiBold };

export const TEXT_VARIANTS = {
  display: { isStrong: true, classes: 'text-[28px] leading-[34px] tracking-[-0.5px]' },
  title: { isStrong: true, classes: 'text-[20px] leading-[26px] tracking-[-0.2px]' },
  instruction: { isStrong: true, classes: 'text-[19px] leading-[22px]' },
  heading: { isStrong: true, classes: 'text-[16px] leading-[22px]' },
  body: { isStrong: false, classes: 'text-[16px] leading-[22px]' },
  label: { isStrong: true, classes: 'text-[14px] leading-[19px]' },
  caption: { isStrong: false, classes: 'text-[14px] leading-[19px]' },
  footnote: { isStrong: false, classes: 'text-[12px] leading-[16px]' },
  overline: { isStrong: true, classes: 'text-[12px] uppercase leading-[16px] tracking-[1.2px]' },
};

export const TEXT_TONE_CLASSES = {
  primary: 'text-primary',
  secondary: 'text-secondary',
  accent: 'text-accent',
  onAccent: 'text-onAccent',
  warning: 'text-warning',
  danger: 'text-danger',
};

export const CARD_CLASSES = 'rounded-card border-hairline border-line bg-surface';

/** A translucent surface over `CameraFeed`. The caller adds a `rounded-*` class. */
export const TOOLBAR_CLASSES = 'border-hairline border-line bg-toolbar';

/** `maxFontSizeMultiplier` of text over the sky canvas. */
export const OVERLAY_MAX_FONT_SCALE = 1.4;

export const FADE_DURATION_MS = 180;

/** `pressedScale` of a full-width row, whose edges then move as far as a button's do at 0.96. */
export const ROW_PRESSED_SCALE = 0.985;

/** 'tabular-nums' gives every digit the same width, so that a countdown's width is constant. */
export const TABULAR_NUMBERS_STYLE = { fontVariant: ['tabular-nums'] };

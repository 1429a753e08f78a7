import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';

// Colours are in utils/palettes.js, and radii in tailwind.config.js.

export const FONT_FILES = { Inter_400Regular, Inter_600SemiBold };

export const TEXT_VARIANT_CLASSES = {
  display: 'font-strong text-[28px] leading-[34px] tracking-[-0.5px]',
  title: 'font-strong text-[20px] leading-[26px] tracking-[-0.2px]',
  instruction: 'font-strong text-[19px] leading-[22px]',
  heading: 'font-strong text-[16px] leading-[22px]',
  body: 'font-regular text-[16px] leading-[22px]',
  label: 'font-strong text-[14px] leading-[19px]',
  caption: 'font-regular text-[14px] leading-[19px]',
  footnote: 'font-regular text-[12px] leading-[16px]',
  overline: 'font-strong text-[12px] uppercase leading-[16px] tracking-[1.2px]',
};

export const TEXT_TONE_CLASSES = {
  primary: 'text-primary',
  secondary: 'text-secondary',
  accent: 'text-accent',
  onAccent: 'text-onAccent',
  warning: 'text-warning',
  danger: 'text-danger',
};

/** An opaque card on a screen. */
export const CARD_CLASSES = 'rounded-card border-hairline border-line bg-surface';

/** A translucent surface over the live image. The caller sets the radius. */
export const TOOLBAR_CLASSES = 'border-hairline border-line bg-toolbar';

/** Distance from the safe area to controls over the live image. */
export const EDGE_MARGIN_PT = 12;

/** Limit on system text scaling over the sky. */
export const OVERLAY_MAX_FONT_SCALE = 1.4;

export const FADE_DURATION_MS = 180;

/** A pressed row is scaled less than a button, because it is much wider. */
export const ROW_PRESSED_SCALE = 0.985;

/** Digits of equal width, for a number that changes while it is read. */
export const TABULAR_NUMBERS_STYLE = { fontVariant: ['tabular-nums'] };

import { useContext } from 'react';
import { TextInput, View } from 'react-native';

import { AppText, MaxFontScaleContext } from './AppText';
import { useIsNightPalette, usePalette } from '../hooks/usePalette';

/** A borderless `TextInput` whose colours come from `usePalette`. */
export function ThemedTextInput({ className = '', ...inputProps }) {
  const palette = usePalette();
  const maxFontScale = useContext(MaxFontScaleContext);
  // With NIGHT_PALETTE, only the font weight distinguishes `value` from `placeholder`.
  const fontClass = useIsNightPalette() && inputProps.value ? 'font-strong' : 'font-regular';
  return (
    <TextInput
      className={`min-h-12 min-w-0 ${fontClass} text-[16px] text-primary ${className}`}
      maxFontSizeMultiplier={maxFontScale}
      keyboardAppearance="dark"
      placeholderTextColor={palette.secondary}
      selectionColor={palette.accent}
      {...inputProps}
    />
  );
}

/** A text input with its `label` above it and any `error` below it. */
export function TextField({ label, error, ...inputProps }) {
  return (
    <View className="gap-1.5">
      <AppText variant="label" tone="secondary" className="px-1">
        {label}
      </AppText>
      <ThemedTextInput
        aria-label={label}
        className={`rounded-card border bg-raised px-4 py-3 ${error ? 'border-warning' : 'border-line'}`}
        {...inputProps}
      />
      {error && (
        <AppText variant="caption" tone="warning" role="alert" aria-live="polite" className="px-1">
          {error}
        </AppText>
      )}
    </View>
  );
}

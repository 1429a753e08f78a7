import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { vars } from 'nativewind';
import { useMemo } from 'react';
import { View } from 'react-native';

import { usePalette } from '../hooks/usePalette';
import { useSettings } from '../hooks/useSettings';

/** Sets the colour variables of the active palette, and hides the system bars in night mode. */
export function ThemeRoot({ children }) {
  const palette = usePalette();
  const { nightMode } = useSettings();
  const colorVariables = useMemo(() => vars(palette), [palette]);
  return (
    <View className="flex-1" style={colorVariables}>
      <StatusBar style="light" hidden={nightMode} />
      <NavigationBar hidden={nightMode} />
      <View className="flex-1 bg-background">{children}</View>
    </View>
  );
}

import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { vars } from 'nativewind';
import { useMemo } from 'react';
import { Platform, View } from 'react-native';

import { usePalette } from '../hooks/usePalette';
import { useSettings } from '../hooks/useSettings';

/**
 * Sets the colour variables of the active palette, and hides Android's system bars in night mode.
 * iOS uses AppNavigator's `statusBarHidden`, because `StatusBar` logs an error there while
 * UIViewControllerBasedStatusBarAppearance is true.
 */
export function ThemeRoot({ children }) {
  const palette = usePalette();
  const { nightMode } = useSettings();
  const colorVariables = useMemo(() => vars(palette), [palette]);
  return (
    <View className="flex-1" style={colorVariables}>
      {Platform.OS === 'android' && <StatusBar style="light" hidden={nightMode} />}
      <NavigationBar hidden={nightMode} />
      <View className="flex-1 bg-background">{children}</View>
    </View>
  );
}

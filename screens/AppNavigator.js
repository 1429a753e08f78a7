import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { CaptureScreen } from './CaptureScreen';
import { FindsScreen } from './FindsScreen';
import { FirstRunScreen } from './FirstRunScreen';
import { ForecastScreen } from './ForecastScreen';
import { GlobeScreen } from './GlobeScreen';
import { HelpScreen } from './HelpScreen';
import { HighlightsScreen } from './HighlightsScreen';
import { LicenseScreen } from './LicenseScreen';
import { LicensesScreen } from './LicensesScreen';
import { LocationScreen } from './LocationScreen';
import { MoreScreen } from './MoreScreen';
import { PhotoScreen } from './PhotoScreen';
import { PhotosScreen } from './PhotosScreen';
import { SettingsScreen } from './SettingsScreen';
import { SkyScreen } from './SkyScreen';
import { TargetsScreen } from './TargetsScreen';
import { usePalette } from '../hooks/usePalette';
import { useSettings } from '../hooks/useSettings';

const Stack = createNativeStackNavigator();

/** The native header cannot be fully tinted, so each screen renders a `ScreenHeader`. */
const SCREEN_OPTIONS = {
  headerShown: false,
  // The default on iOS 26, true, intercepts the pan gestures of sliders and the globe.
  fullScreenGestureEnabled: false,
};

/** The native stack. Until `hasCompletedFirstRun` is true, its only route is FirstRun. */
export function AppNavigator() {
  const { hasCompletedFirstRun, nightMode } = useSettings();
  const { background } = usePalette();
  const theme = { ...DarkTheme, colors: { ...DarkTheme.colors, background, card: background } };
  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator screenOptions={{ ...SCREEN_OPTIONS, statusBarHidden: nightMode }}>
        {hasCompletedFirstRun ? (
          <>
            <Stack.Screen name="Sky" component={SkyScreen} />
            <Stack.Screen name="Targets" component={TargetsScreen} />
            <Stack.Screen name="Highlights" component={HighlightsScreen} />
            <Stack.Screen name="Forecast" component={ForecastScreen} />
            <Stack.Screen name="Globe" component={GlobeScreen} />
            <Stack.Screen name="Capture" component={CaptureScreen} />
            <Stack.Screen name="More" component={MoreScreen} />
            <Stack.Screen name="Photos" component={PhotosScreen} />
            <Stack.Screen name="Photo" component={PhotoScreen} />
            <Stack.Screen name="Finds" component={FindsScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="Location" component={LocationScreen} />
            <Stack.Screen name="Help" component={HelpScreen} />
            <Stack.Screen name="Licenses" component={LicensesScreen} />
            <Stack.Screen name="License" component={LicenseScreen} />
          </>
        ) : (
          <Stack.Screen name="FirstRun" component={FirstRunScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

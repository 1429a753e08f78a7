import './global.css';
import './localization/i18n';

import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DoubleTapGuard } from './components/DoubleTapGuard';
import { FONT_FILES } from './components/theme';
import { ThemeRoot } from './components/ThemeRoot';
import { ToastHost } from './components/ToastHost';
import { GuidanceRunProvider } from './hooks/guidance/useGuidanceRun';
import { ObserverProvider } from './hooks/location/useObserver';
import { SkyTimeProvider } from './hooks/time/useSkyTime';
import { ForecastProvider } from './hooks/tonight/useForecast';
import { AccessibilityProvider } from './hooks/useAccessibility';
import { PermissionsProvider } from './hooks/usePermissions';
import { usePurchase } from './hooks/usePurchase';
import { SatellitesProvider } from './hooks/useSatellites';
import { ServicesContext } from './hooks/useServices';
import { SettingsProvider } from './hooks/useSettings';
import { StoreProvider } from './hooks/useStore';
import { ToastProvider } from './hooks/useToast';
import { AppNavigator } from './screens/AppNavigator';
import { LockedScreen } from './screens/LockedScreen';
import { RecoveryScreen } from './screens/RecoveryScreen';

/** Outermost first. These outlive a render error, so the recovery screen keeps night mode. */
const BASE_PROVIDERS = [
  GestureHandlerRootView,
  SafeAreaProvider,
  StoreProvider,
  AccessibilityProvider,
  ToastProvider,
  SettingsProvider,
  ThemeRoot,
  DoubleTapGuard,
];

const SKY_PROVIDERS = [
  PermissionsProvider,
  ObserverProvider,
  SkyTimeProvider,
  SatellitesProvider,
  ForecastProvider,
  GuidanceRunProvider,
];

function Providers({ providers, children }) {
  return providers.reduceRight((content, Provider) => <Provider>{content}</Provider>, children);
}

function AppContent() {
  const purchase = usePurchase();
  if (purchase.purchaseStatus === 'checking') return null;
  if (purchase.purchaseStatus !== 'unlocked') return <LockedScreen {...purchase} />;
  return (
    <Providers providers={SKY_PROVIDERS}>
      <AppNavigator />
    </Providers>
  );
}

/** The whole app. `services` holds one adapter for each device or network boundary. */
export function App({ services }) {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_FILES, ...Ionicons.font });
  if (!areFontsLoaded && !fontError) return null;
  return (
    <ServicesContext value={services}>
      <Providers providers={BASE_PROVIDERS}>
        <ErrorBoundary FallbackComponent={RecoveryScreen}>
          <AppContent />
        </ErrorBoundary>
        <ToastHost />
      </Providers>
    </ServicesContext>
  );
}

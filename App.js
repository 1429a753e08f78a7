import './global.css';
import './localization/i18n';

import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DoubleTapGuard } from './components/DoubleTapGuard';
import { createThumbnails } from './components/photos/images';
import { FONT_FILES } from './components/theme';
import { ThemeRoot } from './components/ThemeRoot';
import { ToastHost } from './components/ToastHost';
import { GuidanceProvider } from './hooks/guidance/useGuidance';
import { ObserverProvider } from './hooks/location/useObserver';
import { PendingCaptureProvider } from './hooks/photos/usePendingCapture';
import { PhotoLibraryProvider } from './hooks/photos/usePhotoLibrary';
import { SkyTimeProvider } from './hooks/time/useSkyTime';
import { ForecastProvider } from './hooks/tonight/useForecast';
import { AccessibilityProvider } from './hooks/useAccessibility';
import { PermissionsProvider } from './hooks/usePermissions';
import { usePurchase } from './hooks/usePurchase';
import { SatellitesProvider } from './hooks/useSatellites';
import { ServicesProvider } from './hooks/useServices';
import { SettingsProvider } from './hooks/useSettings';
import { StoreProvider } from './hooks/useStore';
import { ToastProvider } from './hooks/useToast';
import { AppNavigator } from './screens/AppNavigator';
import { LockedScreen } from './screens/LockedScreen';
import { RecoveryScreen } from './screens/RecoveryScreen';

/** These providers are outside `ErrorBoundary`, so that `nightMode` applies to RecoveryScreen. */
function BaseProviders({ children }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StoreProvider>
          <AccessibilityProvider>
            <ToastProvider>
              <SettingsProvider>
                <ThemeRoot>
                  <DoubleTapGuard>{children}</DoubleTapGuard>
                </ThemeRoot>
              </SettingsProvider>
            </ToastProvider>
          </AccessibilityProvider>
        </StoreProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function AppContent() {
  const purchase = usePurchase();
  if (purchase.purchaseStatus !== 'unlocked') return <LockedScreen {...purchase} />;
  return (
    <PermissionsProvider>
      <ObserverProvider>
        <SkyTimeProvider>
          <SatellitesProvider>
            <ForecastProvider>
              <GuidanceProvider>
                <PhotoLibraryProvider createThumbnails={createThumbnails}>
                  <PendingCaptureProvider>
                    <AppNavigator />
                  </PendingCaptureProvider>
                </PhotoLibraryProvider>
              </GuidanceProvider>
            </ForecastProvider>
          </SatellitesProvider>
        </SkyTimeProvider>
      </ObserverProvider>
    </PermissionsProvider>
  );
}

/** The root component. `services` holds one adapter for each device or network boundary. */
export function App({ services }) {
  const { logger } = services;
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_FILES, ...Ionicons.font });
  useEffect(() => {
    if (fontError) logger.logError('useFonts', fontError);
  }, [fontError, logger]);

  if (!areFontsLoaded && !fontError) return null;
  return (
    <ServicesProvider services={services}>
      <BaseProviders>
        <ErrorBoundary
          FallbackComponent={RecoveryScreen}
          onError={(error) => logger.logError('render', error)}
        >
          <AppContent />
        </ErrorBoundary>
        <ToastHost />
      </BaseProviders>
    </ServicesProvider>
  );
}

import { useMemo } from 'react';
import { View } from 'react-native';

import { LocationNeeded } from '../components/location/LocationNeeded';
import { Screen } from '../components/Screen';
import { SkyView } from '../components/sky/SkyView';
import { TopBar } from '../components/sky/TopBar';
import { useObserver } from '../hooks/location/useObserver';
import { useLayoutSize } from '../hooks/useLayoutSize';
import { createViewport } from '../utils/projection/viewport';

/** The initial route: `SkyView`, or `LocationNeeded` while `observer` is null. */
export function SkyScreen() {
  const { observer } = useObserver();
  const [size, handleLayout] = useLayoutSize();
  const viewport = useMemo(() => size && createViewport(size), [size]);

  if (!observer) {
    return (
      <Screen>
        <View className="p-3">
          <TopBar />
        </View>
        <LocationNeeded />
      </Screen>
    );
  }
  return (
    <View className="flex-1 bg-background" onLayout={handleLayout}>
      {viewport && <SkyView observer={observer} viewport={viewport} />}
    </View>
  );
}

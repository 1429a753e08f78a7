import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from './Banner';
import { FadeInView } from './FadeInView';
import { useToast } from '../hooks/useToast';

/** Offset from the top safe-area inset to just below the buttons of `ScreenHeader` and `TopBar`. */
const TOP_OFFSET_PT = 64;

/** Renders the toast from `useToast` over every route. It receives no touch events. */
export function ToastHost() {
  const toast = useToast();
  const insets = useSafeAreaInsets();
  if (!toast) return null;
  return (
    <View
      pointerEvents="none"
      className="absolute left-3 right-3"
      style={{ top: insets.top + TOP_OFFSET_PT }}
    >
      <FadeInView>
        <Banner
          {...toast}
          icon={toast.tone === 'accent' ? 'checkmark-circle-outline' : undefined}
        />
      </FadeInView>
    </View>
  );
}

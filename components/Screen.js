import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenHeader } from './ScreenHeader';

const FILL_STYLE = { flex: 1 };

/**
 * The root view of a route, with safe-area padding, keyboard avoidance and, if `title` is set, a
 * `ScreenHeader`. A `dialog` element overlays `children` and hides them from screen readers.
 */
export function Screen({ title, dialog, children }) {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <KeyboardAvoidingView behavior="padding" style={FILL_STYLE} aria-hidden={Boolean(dialog)}>
        {title && <ScreenHeader title={title} />}
        {children}
      </KeyboardAvoidingView>
      {dialog}
    </View>
  );
}

/** The scrolling, padded content of a `Screen`. */
export function ScreenContent({ children }) {
  return (
    <ScrollView
      contentContainerClassName="grow gap-6 px-4 pb-6 pt-2"
      keyboardShouldPersistTaps="handled"
      // `ScrollView` has no indicator colour prop, so NIGHT_PALETTE cannot apply to it.
      showsVerticalScrollIndicator={false}
    >
      {children}
    </ScrollView>
  );
}

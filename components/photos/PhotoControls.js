import { ScrollView } from 'react-native';

/**
 * The area below a `PhotoFrame`. The photo shrinks for the keyboard first, and then this scrolls.
 */
export function PhotoControls({ children }) {
  return (
    <ScrollView
      className="shrink grow-0"
      contentContainerClassName="gap-3 px-4 py-3"
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      showsVerticalScrollIndicator={false}
    >
      {children}
    </ScrollView>
  );
}

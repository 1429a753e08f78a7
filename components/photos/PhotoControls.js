import { ScrollView } from 'react-native';

/** The controls below a `PhotoFrame`. They scroll once the frame is at its minimum height. */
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

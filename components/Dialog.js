import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { FadeInView } from './FadeInView';
import { useBackButton } from '../hooks/useBackButton';

/**
 * A modal card that replaces `Alert.alert`, which cannot be tinted. Pass it as the `dialog` of a
 * `Screen`. Android's back button calls `onCancel`.
 */
export function Dialog({ title, onCancel, children }) {
  useBackButton(onCancel);
  return (
    <FadeInView style={StyleSheet.absoluteFill} aria-modal onAccessibilityEscape={onCancel}>
      <View className="flex-1 bg-scrim">
        <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill}>
          <ScrollView
            contentContainerClassName="grow justify-center p-5"
            keyboardShouldPersistTaps="handled"
            showsVerticalScrollIndicator={false}
          >
            <View className="gap-4 rounded-sheet border-hairline border-line bg-surface p-5">
              <AppText variant="title" role="heading">
                {title}
              </AppText>
              {children}
            </View>
          </ScrollView>
        </KeyboardAvoidingView>
      </View>
    </FadeInView>
  );
}

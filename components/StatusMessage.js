import { ActivityIndicator, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { usePalette } from '../hooks/usePalette';

/** A centred empty, error or (with `isLoading`) loading state. `children` are its actions. */
export function StatusMessage({ icon, title, message, isLoading = false, children }) {
  const palette = usePalette();
  return (
    <View className="grow items-center justify-center gap-2 px-4 py-6">
      <View className="mb-2 h-16 w-16 items-center justify-center rounded-full bg-accentSoft">
        {isLoading ? (
          <ActivityIndicator color={palette.accent} />
        ) : (
          <Icon name={icon} tone="accent" sizePt={28} />
        )}
      </View>
      <AppText variant="title" role="heading" className="text-center">
        {title}
      </AppText>
      {message && (
        <AppText tone="secondary" className="text-center">
          {message}
        </AppText>
      )}
      {children && <View className="mt-4 gap-2 self-stretch">{children}</View>}
    </View>
  );
}

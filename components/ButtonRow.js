import { Children } from 'react';
import { View } from 'react-native';

/** Lays out `children` in a full-width row, which wraps if they overflow. */
export function ButtonRow({ children }) {
  return (
    <View className="flex-row flex-wrap gap-2">
      {Children.map(children, (child) => child && <View className="max-w-full grow">{child}</View>)}
    </View>
  );
}

import { Children } from 'react';
import { View } from 'react-native';

/** Stretches its buttons across one row, and wraps them when their labels need more width. */
export function ButtonRow({ children }) {
  return (
    <View className="flex-row flex-wrap gap-2">
      {Children.map(children, (child) => child && <View className="max-w-full grow">{child}</View>)}
    </View>
  );
}

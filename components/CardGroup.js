import { Children } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { CARD_CLASSES } from './theme';

/** A card of rows with separators, an optional `title` above it and a `footer` below it. */
export function CardGroup({ title, footer, children }) {
  return (
    <View className="gap-2">
      {title && (
        <AppText variant="overline" tone="secondary" role="heading" className="px-1">
          {title}
        </AppText>
      )}
      <View className={`overflow-hidden ${CARD_CLASSES}`}>
        {Children.toArray(children).map((row, index) => (
          <View key={row.key} className={`border-line ${index > 0 ? 'border-t-hairline' : ''}`}>
            {row}
          </View>
        ))}
      </View>
      {footer && (
        <AppText variant="footnote" tone="secondary" className="px-1">
          {footer}
        </AppText>
      )}
    </View>
  );
}

import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { AppText } from '../AppText';
import { FindRow } from './FindRow';

/** A virtualized list of `finds`, newest first. It marks those that are also in `unsavedFinds`. */
export function FindList({ finds, unsavedFinds, onDelete }) {
  const { t } = useTranslation('finds');
  const sortedFinds = useMemo(() => [...finds].reverse(), [finds]);
  return (
    <FlatList
      data={sortedFinds}
      renderItem={({ item }) => (
        <FindRow find={item} isUnsaved={unsavedFinds.includes(item)} onDelete={onDelete} />
      )}
      ListHeaderComponent={
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3 px-4 pb-1 pt-2">
          <AppText variant="overline" tone="secondary">
            {t('count', { count: finds.length })}
          </AppText>
          <AppText variant="footnote" tone="secondary">
            {t('hint')}
          </AppText>
        </View>
      }
      initialNumToRender={14}
      showsVerticalScrollIndicator={false}
    />
  );
}

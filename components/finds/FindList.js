import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { useTimeFormat } from '../../hooks/time/useTimeFormat';
import { useFindSkyObject } from '../../hooks/useSatellites';
import { AppText } from '../AppText';
import { ObjectIcon } from '../ObjectIcon';

function FindRow({ find }) {
  const { t } = useTranslation('objects');
  const { formatFullTime } = useTimeFormat();
  const findSkyObject = useFindSkyObject();
  // Only a satellite can leave the catalogue, when it decays or its data is out of date.
  const { kind, name } = findSkyObject(find.objectId) ?? {
    kind: 'satellite',
    name: t('types.satellite'),
  };
  return (
    <View accessible className="min-h-16 flex-row items-center gap-3 px-4 py-2.5">
      <ObjectIcon kind={kind} />
      <View className="flex-1 gap-0.5">
        <AppText variant="heading">{name}</AppText>
        <AppText variant="caption" tone="secondary">
          {formatFullTime(Date.parse(find.foundAt))}
        </AppText>
      </View>
    </View>
  );
}

/** A virtualized list of `finds`, newest first. */
export function FindList({ finds }) {
  const { t } = useTranslation('finds');
  const newestFirst = useMemo(() => [...finds].reverse(), [finds]);
  return (
    <FlatList
      data={newestFirst}
      renderItem={({ item }) => <FindRow find={item} />}
      ListHeaderComponent={
        <AppText variant="overline" tone="secondary" className="px-4 pb-1 pt-2">
          {t('count', { count: finds.length })}
        </AppText>
      }
      initialNumToRender={14}
      showsVerticalScrollIndicator={false}
    />
  );
}

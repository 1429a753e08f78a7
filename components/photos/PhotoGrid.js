import { useNavigation } from '@react-navigation/native';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Image, StyleSheet, View } from 'react-native';

import { useTimeFormat } from '../../hooks/time/useTimeFormat';
import { useServices } from '../../hooks/useServices';
import { useSettings } from '../../hooks/useSettings';
import { formatDateTime } from '../../utils/format/dateTime';
import { sortNewestFirst } from '../../utils/photos/photoEntry';
import { getFileNames } from '../../utils/photos/photoFiles';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { SpringPressable } from '../SpringPressable';
import { CARD_CLASSES } from '../theme';
import { EmojiNightFilter } from './EmojiNightFilter';
import { THUMBNAIL_SIZE_PX } from './images';

const COLUMN_COUNT = 2;
const INITIAL_ROW_COUNT = 4;

/** FlatList's `windowSize`, in screen heights. It bounds the number of decoded thumbnails. */
const WINDOW_SCREEN_COUNT = 7;

const THUMBNAIL_STYLE = { aspectRatio: THUMBNAIL_SIZE_PX.width / THUMBNAIL_SIZE_PX.height };

const PhotoTile = memo(function PhotoTile({ photo }) {
  const { t } = useTranslation('photos');
  const navigation = useNavigation();
  const { photoStorage } = useServices();
  const { nightMode } = useSettings();
  const { formatTime, formatFullTime } = useTimeFormat();
  const { thumbnail, nightThumbnail } = getFileNames(photo.id);
  const takenAtMs = Date.parse(photo.takenAt);
  return (
    <View className="w-1/2 p-1.5">
      <SpringPressable
        aria-label={`${photo.caption || t('skyPhoto')}. ${formatFullTime(takenAtMs)}`}
        className={`overflow-hidden ${CARD_CLASSES}`}
        onPress={() => navigation.navigate('Photo', { photo })}
      >
        <View className="items-center justify-center bg-background" style={THUMBNAIL_STYLE}>
          <Icon name="image-outline" tone="track" sizePt={28} />
          <Image
            testID="photo-thumbnail"
            source={{ uri: photoStorage.getFileUri(nightMode ? nightThumbnail : thumbnail) }}
            style={StyleSheet.absoluteFill}
          />
        </View>
        <View className="gap-0.5 border-t-hairline border-line px-3 py-2">
          <AppText variant="label">{formatDateTime(takenAtMs, 'date')}</AppText>
          <EmojiNightFilter text={photo.caption} backgroundClass="bg-surface">
            <AppText variant="footnote" tone="secondary" numberOfLines={1}>
              {photo.caption || formatTime(takenAtMs)}
            </AppText>
          </EmojiNightFilter>
        </View>
      </SpringPressable>
    </View>
  );
});

/** A virtualized grid of `photos`, newest first. */
export function PhotoGrid({ photos }) {
  const { t } = useTranslation('photos');
  const sortedPhotos = useMemo(() => sortNewestFirst(photos), [photos]);
  return (
    <FlatList
      testID="photo-grid"
      data={sortedPhotos}
      numColumns={COLUMN_COUNT}
      renderItem={({ item }) => <PhotoTile photo={item} />}
      ListHeaderComponent={
        <AppText variant="overline" tone="secondary" className="px-1.5 pb-1 pt-2">
          {t('count', { count: photos.length })}
        </AppText>
      }
      contentContainerClassName="px-2.5 pb-4"
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={WINDOW_SCREEN_COUNT}
      showsVerticalScrollIndicator={false}
    />
  );
}

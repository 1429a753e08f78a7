import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../components/AppText';
import { Button } from '../components/Button';
import { ConfirmDialog } from '../components/ConfirmDialog';
import { EmojiNightFilter } from '../components/photos/EmojiNightFilter';
import { PhotoControls } from '../components/photos/PhotoControls';
import { RenameDialog } from '../components/photos/RenameDialog';
import { SavedPhoto } from '../components/photos/SavedPhoto';
import { Screen } from '../components/Screen';
import { ToolbarButton } from '../components/ToolbarButton';
import { usePhotoLibrary } from '../hooks/photos/usePhotoLibrary';
import { useSharePhoto } from '../hooks/photos/useSharePhoto';
import { useTimeFormat } from '../hooks/time/useTimeFormat';
import { useExclusiveTask } from '../hooks/useExclusiveTask';
import { useServices } from '../hooks/useServices';
import { useStoredValue } from '../hooks/useStore';
import { useShowToast } from '../hooks/useToast';
import { PHOTOS_STORE } from '../utils/storage/photos';

/** One saved photo. `route.params.photo` is its index entry. */
export function PhotoScreen({ navigation, route }) {
  const { t } = useTranslation('photos');
  const { formatFullTime } = useTimeFormat();
  const { logger } = useServices();
  const library = usePhotoLibrary();
  const sharePhoto = useSharePhoto();
  const showToast = useShowToast();
  const [isBusy, runTask] = useExclusiveTask();
  const [dialogName, setDialogName] = useState(null);
  const closeDialog = () => setDialogName(null);

  // After a deletion, `route.params.photo` is displayed until the screen unmounts.
  const { value: photos } = useStoredValue(PHOTOS_STORE);
  const photo = photos.find(({ id }) => id === route.params.photo.id) ?? route.params.photo;

  async function exportAndSharePhoto() {
    await library.exportPhoto(photo.id);
    await sharePhoto(photo);
  }

  async function deletePhoto() {
    closeDialog();
    try {
      await library.deletePhoto(photo.id);
      if (navigation.isFocused()) navigation.goBack();
    } catch (error) {
      logger.logError('deletePhoto', error);
      showToast(t('delete.failed'));
    }
  }

  const dialogsByName = {
    rename: (
      <RenameDialog
        caption={photo.caption}
        onRename={(caption) => library.renamePhoto(photo.id, caption)}
        onClose={closeDialog}
      />
    ),
    delete: (
      <ConfirmDialog
        title={t('delete.title')}
        message={t('delete.message')}
        confirmLabel={t('delete.action')}
        onConfirm={() => runTask(deletePhoto)}
        onCancel={closeDialog}
      />
    ),
  };

  return (
    <Screen title={formatFullTime(Date.parse(photo.takenAt))} dialog={dialogsByName[dialogName]}>
      <SavedPhoto key={photo.id} fileName={photo.fileName} />
      <PhotoControls>
        <EmojiNightFilter text={photo.caption} backgroundClass="bg-background">
          <AppText
            variant="caption"
            tone={photo.caption ? 'primary' : 'secondary'}
            className="text-center"
          >
            {photo.caption || t('caption.none')}
          </AppText>
        </EmojiNightFilter>
        <View className="flex-row items-center gap-2">
          <ToolbarButton
            isLarge
            icon="trash-outline"
            label={t('delete.action')}
            disabled={isBusy}
            onPress={() => setDialogName('delete')}
          />
          <ToolbarButton
            isLarge
            icon="create-outline"
            label={t('rename.action')}
            disabled={isBusy}
            onPress={() => setDialogName('rename')}
          />
          <View className="flex-1">
            <Button
              icon="share-outline"
              label={t('share')}
              disabled={isBusy}
              onPress={() => runTask(exportAndSharePhoto)}
            />
          </View>
        </View>
      </PhotoControls>
    </Screen>
  );
}

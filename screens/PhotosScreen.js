import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '../components/Banner';
import { Button } from '../components/Button';
import { PhotoGrid } from '../components/photos/PhotoGrid';
import { usePhotoLibrary } from '../components/photos/usePhotoLibrary';
import { Screen } from '../components/Screen';
import { StatusMessage } from '../components/StatusMessage';
import { usePhotoList } from '../hooks/usePhotoList';

/** The saved photos. */
export function PhotosScreen({ navigation }) {
  const { t } = useTranslation('photos');
  const { photos, status, wasCorrupt, retryLoad } = usePhotoList(usePhotoLibrary());
  return (
    <Screen title={t('title')}>
      {wasCorrupt && (
        <View className="px-4 pb-2">
          <Banner message={t('damaged')} />
        </View>
      )}
      {status === 'loading' && <StatusMessage isLoading title={t('loading')} />}
      {status === 'readFailed' && (
        <StatusMessage
          icon="alert-circle-outline"
          title={t('readFailedTitle')}
          message={t('readFailedMessage')}
        >
          <Button label={t('common:retry')} onPress={retryLoad} />
        </StatusMessage>
      )}
      {status === 'ready' && photos.length === 0 && (
        <StatusMessage icon="images-outline" title={t('emptyTitle')} message={t('emptyMessage')}>
          <Button icon="camera" label={t('openSky')} onPress={() => navigation.popToTop()} />
        </StatusMessage>
      )}
      {status === 'ready' && photos.length > 0 && <PhotoGrid photos={photos} />}
    </Screen>
  );
}

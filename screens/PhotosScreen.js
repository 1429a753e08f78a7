import { useTranslation } from 'react-i18next';

import { Button } from '../components/Button';
import { LoadStatus } from '../components/LoadStatus';
import { PhotoGrid } from '../components/photos/PhotoGrid';
import { Screen } from '../components/Screen';
import { StatusMessage } from '../components/StatusMessage';
import { usePhotoList } from '../hooks/photos/usePhotoList';

/** The Photos route: `PhotoGrid`, or its loading, error or empty state. */
export function PhotosScreen({ navigation }) {
  const { t } = useTranslation('photos');
  const { photos, status, wasCorrupt, retryLoad } = usePhotoList();
  return (
    <Screen title={t('title')}>
      <LoadStatus namespace="photos" status={status} wasCorrupt={wasCorrupt} onRetry={retryLoad} />
      {status === 'ready' && photos.length === 0 && (
        <StatusMessage icon="images-outline" title={t('emptyTitle')} message={t('emptyMessage')}>
          <Button icon="camera" label={t('openSky')} onPress={() => navigation.popToTop()} />
        </StatusMessage>
      )}
      {status === 'ready' && photos.length > 0 && <PhotoGrid photos={photos} />}
    </Screen>
  );
}

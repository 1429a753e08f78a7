import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../useServices';
import { usePhotoLibrary } from './usePhotoLibrary';
import { useSharePhoto } from './useSharePhoto';
import { useShowToast } from '../useToast';

/**
 * Saves the view in `capturedViewRef` to `library`, exports it, and shows the result in a toast.
 *
 * @returns `{ capturedViewRef, phase, saveCapture(details, { shouldShare }) }`. `phase` is
 *   'unsaved', 'saving', 'stored' (while the gallery prompt or the share sheet may be open) or
 *   'finished'.
 */
export function useCaptureSave() {
  const { t } = useTranslation('photos');
  const { viewCapture, logger } = useServices();
  const library = usePhotoLibrary();
  const showToast = useShowToast();
  const sharePhoto = useSharePhoto();
  const capturedViewRef = useRef(null);
  const [phase, setPhase] = useState('unsaved');
  // `saveCapture` can be called again before the render in which `phase` disables the buttons.
  const hasStartedRef = useRef(false);

  /** Resolves to the new index entry, or to null on failure. */
  async function storePhoto(details) {
    try {
      const jpegBase64 = await viewCapture.captureView(capturedViewRef.current);
      return await library.savePhoto(jpegBase64, details);
    } catch (error) {
      logger.logError('storePhoto', error);
      return null;
    }
  }

  async function saveCapture(details, { shouldShare }) {
    if (hasStartedRef.current) return;
    hasStartedRef.current = true;
    setPhase('saving');
    const photo = await storePhoto(details);
    if (!photo) {
      showToast(t('saveFailed'));
      hasStartedRef.current = false;
      setPhase('unsaved');
      return;
    }

    setPhase('stored');
    const exportResult = await library.exportPhoto(photo.id);
    const hasShareFailed = shouldShare && !(await sharePhoto(photo));
    if (!hasShareFailed) {
      showToast(t(`saved.${exportResult}`), exportResult === 'failed' ? 'warning' : 'accent');
    }
    setPhase('finished');
  }

  return { capturedViewRef, phase, saveCapture };
}

import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from '../useServices';
import { useSharePhoto } from './useSharePhoto';
import { useShowToast } from '../useToast';

/**
 * Saves the view in `capturedViewRef` to `library`, exports it, and reports the outcome.
 *
 * @returns `{ capturedViewRef, phase, saveCapture(details, { shouldShare }) }`. `phase` is
 *   'unsaved', 'saving', 'stored' (while the gallery prompt or the share sheet may be open) or
 *   'finished'.
 */
export function useCaptureSave(library) {
  const { t } = useTranslation('photos');
  const { viewCapture } = useServices();
  const showToast = useShowToast();
  const sharePhoto = useSharePhoto();
  const capturedViewRef = useRef(null);
  const [phase, setPhase] = useState('unsaved');
  // The second tap of a double tap can arrive before the render that disables the button.
  const hasStartedRef = useRef(false);

  async function storePhoto(details) {
    return library.savePhoto(await viewCapture.captureView(capturedViewRef.current), details);
  }

  async function saveCapture(details, { shouldShare }) {
    if (hasStartedRef.current) return;
    hasStartedRef.current = true;
    setPhase('saving');
    const photo = await storePhoto(details).catch(() => null);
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

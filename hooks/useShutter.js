import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useServices } from './useServices';
import { useShowToast } from './useToast';

/**
 * Returns `{ isCapturing, captureSky() }`. A capture records the frame at the shutter, takes a still
 * if the camera is running, and opens the Capture route with `{ frameInput, stillUri, takenAtMs }`.
 */
export function useShutter({ canvasRef, previewRef }) {
  const { t } = useTranslation('sky');
  const navigation = useNavigation();
  const { clock } = useServices();
  const showToast = useShowToast();
  const [isCapturing, setIsCapturing] = useState(false);

  async function captureSky() {
    const currentInput = canvasRef.current.getFrameInput();
    if (!currentInput) {
      showToast(t('captureFailed'));
      return;
    }
    // The photo has a style of its own, and route parameters must be plain data.
    const { style, ...frameInput } = currentInput;
    const takenAtMs = clock.getTimeMs();
    setIsCapturing(true);
    try {
      const still = await previewRef.current?.captureStill();
      navigation.navigate('Capture', { frameInput, stillUri: still?.uri ?? null, takenAtMs });
    } catch {
      showToast(t('captureFailed'));
    }
    setIsCapturing(false);
  }

  return { isCapturing, captureSky };
}

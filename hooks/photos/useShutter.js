import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useExclusiveTask } from '../useExclusiveTask';
import { useServices } from '../useServices';
import { useShowToast } from '../useToast';

/**
 * Returns `{ isCapturing, captureSky() }`. A capture records the frame at the shutter, takes a
 * still if the camera is running, and opens the Capture route with
 * `{ frameInput, still, takenAtMs }`. `still` is null on the black sky.
 */
export function useShutter({ canvasRef, previewRef }) {
  const { t } = useTranslation('sky');
  const navigation = useNavigation();
  const { clock } = useServices();
  const showToast = useShowToast();
  const [isCapturing, runTask] = useExclusiveTask();

  async function captureSky() {
    const currentInput = canvasRef.current.getFrameInput();
    if (!currentInput) {
      showToast(t('captureFailed'));
      return;
    }
    // The photo has a style of its own, and route parameters must be plain data.
    const { style, ...frameInput } = currentInput;
    const takenAtMs = clock.getTimeMs();
    try {
      const still = (await previewRef.current?.captureStill()) ?? null;
      navigation.navigate('Capture', { frameInput, still, takenAtMs });
    } catch {
      showToast(t('captureFailed'));
    }
  }

  return { isCapturing, captureSky: () => runTask(captureSky) };
}

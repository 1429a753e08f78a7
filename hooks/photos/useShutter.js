import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { measureTurnDuring } from '../../utils/photos/turnAngle';
import { useExclusiveTask } from '../useExclusiveTask';
import { useServices } from '../useServices';
import { useShowToast } from '../useToast';
import { useSetPendingCapture } from './usePendingCapture';

/**
 * Returns `{ isCapturing, captureSky() }`. `captureSky` creates a capture (see `usePendingCapture`)
 * and opens the Capture route.
 *
 * @param options.canvasRef the ref of `SkyCanvas`
 * @param options.previewRef the ref of `camera.Preview`; see `useSkyCamera`
 * @param options.orientation an observable of `{ deviceToEnu }`
 */
export function useShutter({ canvasRef, previewRef, orientation }) {
  const { t } = useTranslation('sky');
  const navigation = useNavigation();
  const { clock, logger } = useServices();
  const showToast = useShowToast();
  const setPendingCapture = useSetPendingCapture();
  const [isCapturing, runTask] = useExclusiveTask();

  async function captureStill() {
    return previewRef.current ? previewRef.current.captureStill() : null;
  }

  async function createCapture() {
    const frameInput = canvasRef.current.getFrameInput();
    if (!frameInput) throw new Error('frameInput is null: no frame has been drawn');
    const takenAtMs = clock.getTimeMs();
    // expo-camera emits no exposure event, so the turn is measured over the whole call.
    const { result: still, turnAngleDeg } = await measureTurnDuring(
      captureStill,
      orientation,
      frameInput.deviceToEnu
    );
    return { frameInput, takenAtMs, still, turnAngleDeg };
  }

  async function captureSky() {
    try {
      setPendingCapture(await createCapture());
      navigation.navigate('Capture');
    } catch (error) {
      logger.logError('captureSky', error);
      showToast(t('captureFailed'));
    }
  }

  return { isCapturing, captureSky: () => runTask(captureSky) };
}

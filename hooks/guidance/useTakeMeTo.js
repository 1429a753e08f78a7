import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { useGuidanceController } from './useGuidance';

/**
 * Returns `takeMeTo(skyObject, chosenTimeMs)`, which starts a run and returns to the Sky screen.
 * The sky shows the optional `chosenTimeMs` until the run ends.
 */
export function useTakeMeTo() {
  const navigation = useNavigation();
  const controller = useGuidanceController();
  return useCallback(
    (skyObject, chosenTimeMs) => {
      controller.startRun(skyObject, chosenTimeMs);
      navigation.popTo('Sky');
    },
    [controller, navigation]
  );
}

import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { useGuidanceRun } from './useGuidanceRun';

/** Returns `takeMeTo(skyObject)`, which starts a run and returns to the Sky screen. */
export function useTakeMeTo() {
  const navigation = useNavigation();
  const { startRun } = useGuidanceRun();
  return useCallback(
    (skyObject) => {
      startRun(skyObject);
      navigation.popTo('Sky');
    },
    [navigation, startRun]
  );
}

import * as Haptics from 'expo-haptics';

/** On iOS, `playSuccess` can resolve with no haptic while the camera runs or in Low Power Mode. */
export const haptics = {
  playSuccess: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

import * as Haptics from 'expo-haptics';

/** iOS may suppress the haptic, without an error, while the camera runs or in Low Power Mode. */
export const haptics = {
  playSuccess: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
};

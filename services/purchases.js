/**
 * `isUnlocked` and `purchase` resolve to whether the app is unlocked. The result is always true,
 * because the store charges before download.
 */
export const purchases = {
  isUnlocked: async () => true,
  purchase: async () => true,
};

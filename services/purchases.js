/**
 * Both methods resolve to whether the app is unlocked. Upyonder is paid for in the store before
 * download, so every installed copy is.
 */
export const purchases = {
  isUnlocked: async () => true,
  purchase: async () => true,
};

/** Returns a store that is 'unlocked', 'locked' until a purchase, or 'failing'. */
export function createFakePurchases(scenario) {
  let isUnlocked = scenario.purchase === 'unlocked';
  return {
    isUnlocked: async () => isUnlocked,
    async purchase() {
      if (scenario.purchase === 'failing') throw new Error('Simulated store failure');
      isUnlocked = true;
      return isUnlocked;
    },
  };
}

/** Returns a purchases service. `purchase()` unlocks unless `scenario.purchase` is 'failing'. */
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

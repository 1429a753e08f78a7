/** Returns permission methods. With `isDenied`, the first request gives 'blocked', as on iOS. */
export function createFakePermission({ isDenied, isAnswered }) {
  const answer = isDenied ? 'blocked' : 'granted';
  let status = isAnswered ? answer : 'undetermined';
  return {
    getPermission: async () => status,
    async requestPermission() {
      status = answer;
      return status;
    },
    async openSystemSettings() {},
  };
}

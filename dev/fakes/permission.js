/** Returns permission methods. With `isDenied`, the first request gives 'blocked', as on iOS. */
export function createFakePermission({ isDenied, isAnswered }) {
  const answeredStatus = isDenied ? 'blocked' : 'granted';
  let status = isAnswered ? answeredStatus : 'undetermined';
  return {
    getPermission: async () => status,
    async requestPermission() {
      status = answeredStatus;
      return status;
    },
    async openSystemSettings() {},
  };
}

/**
 * Returns permission methods whose prompt is refused if `isDenied`. As on iOS, a refusal blocks.
 */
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

/** A permission whose prompt is answered with `promptAnswer`. Tests can set both properties. */
export function createFakePermission(initialStatus = 'requestable') {
  return {
    status: initialStatus,
    promptAnswer: 'granted',

    async getPermission() {
      return this.status;
    },

    async requestPermission() {
      this.status = this.promptAnswer;
      return this.status;
    },
  };
}

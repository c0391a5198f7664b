/**
 * A permission whose prompt is answered with `promptAnswer`. A blocked one shows no prompt unless
 * `wasPromptDismissed`, as on Android. Tests can set all three properties.
 */
export function createFakePermission(initialStatus = 'requestable') {
  return {
    status: initialStatus,
    promptAnswer: 'granted',
    wasPromptDismissed: false,
    async getPermission() {
      return this.status;
    },
    async requestPermission() {
      if (this.status !== 'blocked' || this.wasPromptDismissed) this.status = this.promptAnswer;
      return this.status;
    },
  };
}

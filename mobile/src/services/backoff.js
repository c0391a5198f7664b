import { SECOND_MS } from '@trofare/common/time.js';

const INITIAL_DELAY_MS = SECOND_MS;
const MAX_DELAY_MS = 30 * SECOND_MS;

/** Creates a timer for `retryOperation` whose delay doubles until it is reset. */
export function createBackoff(retryOperation) {
  let delayMs = INITIAL_DELAY_MS;
  let timer;

  return {
    scheduleRetry() {
      clearTimeout(timer);
      timer = setTimeout(retryOperation, delayMs);
      delayMs = Math.min(delayMs * 2, MAX_DELAY_MS);
    },

    resetBackoff() {
      clearTimeout(timer);
      delayMs = INITIAL_DELAY_MS;
    },
  };
}

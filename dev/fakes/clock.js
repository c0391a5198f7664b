import { toEpochMs } from '@trofare/common/time.js';

/** A clock that moves only when it is told to. */
export function createFakeClock(startTimestamp) {
  let currentTime = toEpochMs(startTimestamp);

  return {
    now: () => currentTime,

    setTime(timestamp) {
      currentTime = toEpochMs(timestamp);
    },

    advanceTime(durationMs) {
      currentTime += durationMs;
    },
  };
}

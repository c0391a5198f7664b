import { MAX_WAIT_MINUTES } from '@trofare/common/limits.js';

const WAIT_PATTERN = /^\d+\s*(m|mins?|minutes?)?$/i;

/** Returns the minutes of a valid `text`, or null when it is blank. */
export function parseWaitMinutes(text) {
  return text.trim() === '' ? null : parseInt(text, 10);
}

/** Returns true, or the error to show. */
export function validateWaitText(text) {
  const waitMin = parseWaitMinutes(text);
  const isValid =
    waitMin === null || (WAIT_PATTERN.test(text.trim()) && waitMin <= MAX_WAIT_MINUTES);
  return isValid || `Enter whole minutes from 0 to ${MAX_WAIT_MINUTES}`;
}

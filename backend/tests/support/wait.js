import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;
const TIMEOUT_MS = 30_000;

/** Polls `checkCondition` until it is true, for state that announces no change. */
export async function waitUntil(checkCondition) {
  const signal = AbortSignal.timeout(TIMEOUT_MS);
  while (!(await checkCondition())) await setTimeout(POLL_INTERVAL_MS, undefined, { signal });
}

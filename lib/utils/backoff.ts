const FIRST_DELAY_MS = 1_000;
const MAX_DELAY_MS = 60_000;

/** Doubles with each retry. The jitter spreads the retries of many devices after an outage. */
export function getBackoffDelayMs(retryCount: number): number {
  const delayMs = Math.min(FIRST_DELAY_MS * 2 ** retryCount, MAX_DELAY_MS);
  return delayMs * (0.75 + Math.random() / 4);
}

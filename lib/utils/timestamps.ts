import type { Timestamp } from '@/lib/api/schema';

/** The timestamp of a value that the user never set. It loses every merge. */
export const EPOCH: Timestamp = new Date(0).toISOString();

/** Compares instants, because the server and the app format the same instant differently. */
export function compareTimestamps(first: Timestamp, second: Timestamp): number {
  return Date.parse(first) - Date.parse(second);
}

/** Stamps an edit made at `now` later than the version it replaces, even if the clock is behind. */
export function getNextTimestamp(now: number, replacedTimestamp: Timestamp = EPOCH): Timestamp {
  return new Date(Math.max(now, Date.parse(replacedTimestamp) + 1)).toISOString();
}

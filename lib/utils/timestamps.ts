import type { Timestamp } from '@/lib/api/schema';

/** The timestamp of a value that the user never set. It loses every merge. */
export const EPOCH: Timestamp = new Date(0).toISOString();

/** Compares instants, because the server and the app format the same instant differently. */
export function compareTimestamps(first: Timestamp, second: Timestamp): number {
  return Date.parse(first) - Date.parse(second);
}

/** Returns `now`, or 1 ms after `replacedTimestamp` if that is later. */
export function getNextTimestamp(now: number, replacedTimestamp: Timestamp = EPOCH): Timestamp {
  return new Date(Math.max(now, Date.parse(replacedTimestamp) + 1)).toISOString();
}

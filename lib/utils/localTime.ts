// Hermes rejects some valid time zones, so a place's local time comes from UTC offsets alone.
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

interface LocalTime {
  /** HH:MM. */
  time: string;
  /** 0 is Sunday. */
  weekday: number;
  /** Local days since the epoch. */
  dayNumber: number;
}

/** Returns the UTC offset, in minutes, that the RFC 3339 `timestamp` ends with. */
export function parseUtcOffset(timestamp: string): number {
  const wallClock = timestamp.replace(/[+-]\d\d:\d\d$/, 'Z');
  return (Date.parse(wallClock) - Date.parse(timestamp)) / millisecondsInMinute;
}

/** Returns what a clock at `utcOffsetMinutes` shows at `instant`, in epoch milliseconds. */
export function getLocalTime(instant: number, utcOffsetMinutes: number): LocalTime {
  const wallClock = new Date(instant + utcOffsetMinutes * millisecondsInMinute);
  return {
    time: wallClock.toISOString().slice(11, 16),
    weekday: wallClock.getUTCDay(),
    dayNumber: Math.floor(wallClock.getTime() / millisecondsInDay),
  };
}

/** Reports whether the device's clock is at `utcOffsetMinutes` at `instant`. */
export function isDeviceOffset(instant: number, utcOffsetMinutes: number): boolean {
  return new Date(instant).getTimezoneOffset() + utcOffsetMinutes === 0;
}

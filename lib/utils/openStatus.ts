import { millisecondsInHour } from 'date-fns/constants';

import type { Place } from '@/lib/api/schema';

export type OpeningHours = Pick<
  Place,
  'businessStatus' | 'openIntervals' | 'isAlwaysOpen' | 'hoursValidUntil'
>;

export interface OpenStatus {
  kind:
    | 'unknown'
    | 'alwaysOpen'
    | 'open'
    | 'closingSoon'
    | 'closed'
    | 'closedTemporarily'
    | 'closedPermanently';
  /** When the place next closes or opens, with its UTC offset. Absent when that is not known. */
  changesAt?: string;
}

/** Returns the status at `instant`, in epoch milliseconds. */
export function getOpenStatus(hours: OpeningHours, instant: number): OpenStatus {
  // The provider can keep listing the hours of a place that is out of business.
  if (hours.businessStatus === 'closed_temporarily') return { kind: 'closedTemporarily' };
  if (hours.businessStatus === 'closed_permanently') return { kind: 'closedPermanently' };
  if (hours.hoursValidUntil === null) return { kind: 'unknown' };
  const validUntil = Date.parse(hours.hoursValidUntil);
  if (instant >= validUntil) return { kind: 'unknown' };
  if (hours.isAlwaysOpen) return { kind: 'alwaysOpen' };

  const interval = hours.openIntervals.find(({ end }) => Date.parse(end) > instant);
  if (!interval || Date.parse(interval.start) > instant) {
    return { kind: 'closed', changesAt: interval?.start };
  }

  const end = Date.parse(interval.end);
  // The edge of the known hours is not a closing time.
  if (end >= validUntil) return { kind: 'open' };
  const isClosingSoon = end - instant <= millisecondsInHour;
  return { kind: isClosingSoon ? 'closingSoon' : 'open', changesAt: interval.end };
}

/** Reports whether the place is known to be open at `instant`. */
export function isOpenAt(hours: OpeningHours, instant: number): boolean {
  const { kind } = getOpenStatus(hours, instant);
  return kind === 'open' || kind === 'closingSoon' || kind === 'alwaysOpen';
}

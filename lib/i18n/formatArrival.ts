import { differenceInMinutes } from 'date-fns/differenceInMinutes';

import { getLocalTime, isDeviceOffset, parseUtcOffset } from '@/lib/utils/localTime';
import type { OpenStatus } from '@/lib/utils/openStatus';

import { i18n } from '.';
import { formatChangeTime } from './formatOpenStatus';

/** Formats `arrival` on the clock of a place whose UTC offset at `now` is `placeOffset` minutes. */
export function formatArrivalTime(
  arrival: number,
  placeOffset: number | null,
  now: number,
): string {
  if (placeOffset !== null && !isDeviceOffset(now, placeOffset)) {
    return i18n.t('directions.arrivalLocalTime', { time: getLocalTime(arrival, placeOffset).time });
  }
  // The device's zone also knows whether the clocks change on the way.
  const { time } = getLocalTime(arrival, -new Date(arrival).getTimezoneOffset());
  return i18n.t('directions.arrivalTime', { time });
}

/** Formats a place's `status` at `arrival`. */
export function formatArrivalStatus(status: OpenStatus, arrival: number): string {
  const { kind, changesAt } = status;
  if (kind === 'open' || kind === 'alwaysOpen') return i18n.t('directions.openOnArrival');

  if (kind === 'closingSoon' && changesAt) {
    const closingInstant = Date.parse(changesAt);
    return i18n.t('directions.closingOnArrival', {
      time: getLocalTime(closingInstant, parseUtcOffset(changesAt)).time,
      minutes: differenceInMinutes(closingInstant, arrival),
    });
  }

  if (kind !== 'closed') return i18n.t(`place.status.${kind}`);
  const time = formatChangeTime(status, arrival);
  return time
    ? i18n.t('directions.openingAfterArrival', { time })
    : i18n.t('directions.closedOnArrival');
}

import type { Day } from 'date-fns';
import { minutesInHour } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { formatDistance as formatTimeDistance } from 'date-fns/formatDistance';
import { enUS } from 'date-fns/locale/en-US';

import type { Diet, Units } from '@/lib/api/schema';
import { convertDistance } from '@/lib/utils/distance';
import { getTravelMinutes } from '@/lib/utils/route';

import { i18n } from '.';

export function formatDistance(distanceM: number, units: Units): string {
  const { value, unit } = convertDistance(distanceM, units);
  return i18n.t(`common.distance.${unit}`, { value });
}

export function formatDuration(durationSeconds: number): string {
  const totalMinutes = getTravelMinutes(durationSeconds);
  const hours = Math.floor(totalMinutes / minutesInHour);
  const minutes = totalMinutes % minutesInHour;
  if (hours === 0) return i18n.t('common.duration.minutes', { minutes });
  if (minutes === 0) return i18n.t('common.duration.hours', { hours });
  return i18n.t('common.duration.hoursAndMinutes', { hours, minutes });
}

export function formatRating(rating: number): string {
  return i18n.t('common.rating', { rating });
}

export function formatDietList(diets: Diet[]): string {
  return diets.map((diet) => i18n.t(`diets.${diet}`)).join(i18n.t('common.listSeparator'));
}

/** Formats the time from `instant` to `now`, such as "3 days ago". */
export function formatAge(instant: number, now: number): string {
  // `now` is rounded down to the minute, so a recent `instant` can be later than it.
  return formatTimeDistance(Math.min(instant, now), now, { addSuffix: true, locale: enUS });
}

/** Formats the device's local date at `instant`, such as "Jan 14, 2028". */
export function formatDate(instant: number): string {
  return format(instant, 'PP', { locale: enUS });
}

/** Formats `weekday`, where 0 is Sunday. */
export function formatWeekday(weekday: number, width: 'abbreviated' | 'wide'): string {
  return enUS.localize.day(weekday as Day, { width });
}

import type { Day } from 'date-fns';
import { minutesInHour } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { formatDistance as formatTimeDistance } from 'date-fns/formatDistance';

import type { Diet, Units } from '@/lib/api/schema';
import { isolateText } from '@/lib/utils/bidi';
import { convertDistance } from '@/lib/utils/distance';
import { getTravelMinutes } from '@/lib/utils/route';

import { getDirection, getLanguage, i18n } from '.';
import { DATE_FORMATS } from './dateFormats';
import { getNumberFormat } from './numberFormats';

/** Separates the facts on one line of a card. */
export const FACT_SEPARATOR = ' · ';

/** Joins the non-empty `facts`, which may be in any script, into one line. */
export function joinFacts(facts: (string | undefined)[]): string {
  return facts
    .flatMap((fact) => (fact ? isolateText(fact, getDirection()) : []))
    .join(FACT_SEPARATOR);
}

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
  return getNumberFormat(getLanguage(), 1).format(rating);
}

export function formatDietList(diets: Diet[]): string {
  return diets.map((diet) => i18n.t(`diets.${diet}`)).join(i18n.t('common.listSeparator'));
}

/** Formats the time from `instant` to `now`, such as "3 days ago". */
export function formatAge(instant: number, now: number): string {
  const { locale } = DATE_FORMATS[getLanguage()];
  // `now` is rounded down to the minute, so a recent `instant` can be later than it.
  return formatTimeDistance(Math.min(instant, now), now, { addSuffix: true, locale });
}

/** Formats the device's local date at `instant`, such as "Jan 14, 2028". */
export function formatDate(instant: number): string {
  const { locale } = DATE_FORMATS[getLanguage()];
  return format(instant, 'PP', { locale });
}

/** Formats the month of `date`, such as "January 2028". */
export function formatMonth(date: Date): string {
  const { locale, monthPattern } = DATE_FORMATS[getLanguage()];
  return format(date, monthPattern, { locale });
}

/** Formats `weekday`, where 0 is Sunday. */
export function formatWeekday(weekday: number, length: 'short' | 'long'): string {
  const { locale, shortWeekdayWidth } = DATE_FORMATS[getLanguage()];
  const width = length === 'short' ? shortWeekdayWidth : 'wide';
  return locale.localize.day(weekday as Day, { width });
}

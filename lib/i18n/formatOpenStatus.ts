import { millisecondsInDay } from 'date-fns/constants';

import { getLocalTime, isDeviceOffset, parseUtcOffset } from '@/lib/utils/localTime';
import type { OpenStatus } from '@/lib/utils/openStatus';
import { FACT_SEPARATOR } from '@/lib/utils/text';

import { i18n } from '.';
import { formatWeekday } from './format';

/** The status text in two parts: the emphasised `label`, and the `detail` that follows it. */
interface OpenStatusText {
  label: string;
  detail: string;
}

export function formatOpenStatus({ kind, changesAt }: OpenStatus, now: number): OpenStatusText {
  const label = i18n.t(`place.status.${kind}`);
  if (!changesAt) return { label, detail: '' };

  const instant = Date.parse(changesAt);
  const utcOffset = parseUtcOffset(changesAt);
  const change = getLocalTime(instant, utcOffset);
  // A place that is open past midnight closes "at 02:00", with no weekday.
  const needsWeekday =
    kind === 'closed'
      ? change.dayNumber !== getLocalTime(now, utcOffset).dayNumber
      : instant - now >= millisecondsInDay;
  const time = needsWeekday
    ? `${formatWeekday(change.weekday, 'abbreviated')} ${change.time}`
    : change.time;
  const zoneSuffix = isDeviceOffset(instant, utcOffset) ? '' : ` ${i18n.t('place.localTime')}`;

  if (kind === 'closingSoon') return { label: label + FACT_SEPARATOR + time, detail: zoneSuffix };
  if (kind === 'open')
    return { label, detail: ` ${i18n.t('place.openUntil', { time })}${zoneSuffix}` };
  return { label, detail: FACT_SEPARATOR + i18n.t('place.opensAt', { time }) + zoneSuffix };
}

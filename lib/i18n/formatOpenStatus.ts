import { millisecondsInDay } from 'date-fns/constants';

import { getLocalTime, isDeviceOffset, parseUtcOffset } from '@/lib/utils/localTime';
import type { OpenStatus } from '@/lib/utils/openStatus';

import { i18n } from '.';
import { formatWeekday } from './format';

interface OpenStatusText {
  /** The whole status, such as "Open until 22:00". */
  line: string;
  /** The part of `line` to emphasise, such as "Open". */
  label: string;
  /** Goes under `label` where that stands alone, such as "until 22:00". */
  caption: string;
}

export function formatOpenStatus(status: OpenStatus, now: number): OpenStatusText {
  const label = i18n.t(`place.status.${status.kind}`);
  const time = formatChangeTime(status, now);
  if (!time) return { line: label, label, caption: '' };

  if (status.kind === 'closingSoon') {
    const line = i18n.t('place.statusLine.closingSoon', { status: label, time });
    return { line, label: line, caption: '' };
  }
  const kind = status.kind === 'open' ? 'open' : 'closed';
  return {
    line: i18n.t(`place.statusLine.${kind}`, { status: label, time }),
    label,
    caption: i18n.t(`place.statusCaption.${kind}`, { time }),
  };
}

/** Formats when the place next opens or closes. Returns null if that is unknown. */
export function formatChangeTime({ kind, changesAt }: OpenStatus, now: number): string | null {
  if (!changesAt) return null;

  const instant = Date.parse(changesAt);
  const utcOffset = parseUtcOffset(changesAt);
  const change = getLocalTime(instant, utcOffset);
  // A place that is open past midnight closes "at 02:00", with no weekday.
  const needsWeekday =
    kind === 'closed'
      ? change.dayNumber !== getLocalTime(now, utcOffset).dayNumber
      : instant - now >= millisecondsInDay;
  const time = needsWeekday
    ? i18n.t('place.weekdayTime', {
        weekday: formatWeekday(change.weekday, 'short'),
        time: change.time,
      })
    : change.time;
  return isDeviceOffset(instant, utcOffset) ? time : i18n.t('place.localTime', { time });
}

import { Text, type TextColor } from '@/lib/components/ui';
import { useNow } from '@/lib/hooks/useNow';
import { formatOpenStatus } from '@/lib/i18n/formatOpenStatus';
import { getOpenStatus, type OpeningHours, type OpenStatus } from '@/lib/utils/openStatus';

export const OPEN_STATUS_COLORS: Record<OpenStatus['kind'], TextColor> = {
  unknown: 'muted',
  alwaysOpen: 'success',
  open: 'success',
  closingSoon: 'warning',
  closed: 'danger',
  closedTemporarily: 'danger',
  closedPermanently: 'danger',
};

/** Follows the clock, so a cached place stays right. Can be nested in other text. */
export function OpenStatusText({ hours }: { hours: OpeningHours }) {
  const now = useNow();
  const status = getOpenStatus(hours, now);
  const { line, label } = formatOpenStatus(status, now);
  const [prefix, suffix] = line.split(label);

  return (
    <Text variant="small" color="muted">
      {prefix}
      <Text
        variant={status.kind === 'unknown' ? 'small' : 'smallStrong'}
        color={OPEN_STATUS_COLORS[status.kind]}
      >
        {label}
      </Text>
      {suffix}
    </Text>
  );
}

import { Text } from '@/lib/components/ui';
import { useNow } from '@/lib/hooks/useNow';
import { formatOpenStatus } from '@/lib/i18n/formatOpenStatus';
import { getOpenStatus, type OpeningHours } from '@/lib/utils/openStatus';

import { OPEN_STATUS_COLORS } from './openStatusColors';

/** Re-renders each minute, so a cached place stays correct. Can be nested in other text. */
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

import type { TextColor } from '@/lib/components/ui';
import type { OpenStatus } from '@/lib/utils/openStatus';

export const OPEN_STATUS_COLORS: Record<OpenStatus['kind'], TextColor> = {
  unknown: 'muted',
  alwaysOpen: 'success',
  open: 'success',
  closingSoon: 'warning',
  closed: 'danger',
  closedTemporarily: 'danger',
  closedPermanently: 'danger',
};

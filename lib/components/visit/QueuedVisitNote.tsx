import { useTranslation } from 'react-i18next';

import { NoteCard } from '@/lib/components/ui';
import { useSyncStatus } from '@/lib/hooks/useSyncStatus';
import { useQueuedVisit } from '@/lib/stores/queuedVisits';

/** Says why the counts lack the user's answers. */
export function QueuedVisitNote({ placeId }: { placeId: string }) {
  const { t } = useTranslation();
  const isDelayed = ['queued', 'failed'].includes(useSyncStatus());
  if (!useQueuedVisit(placeId) || !isDelayed) return null;

  return <NoteCard icon="cloud-upload-outline" message={t('visit.pending')} />;
}

import { useTranslation } from 'react-i18next';

import type { Place } from '@/lib/api/schema';
import { Card } from '@/lib/components/ui';

import { StepRow } from './StepRow';

/** Stands for the steps on the free tier, where the server sends only their count. */
export function LockedSteps({ place, stepCount }: { place: Place; stepCount: number }) {
  const { t } = useTranslation();

  return (
    <Card>
      <StepRow
        icon="lock"
        title={t('directions.locked.title', { count: stepCount, name: place.name })}
        subtitle={t('directions.locked.message')}
      />
    </Card>
  );
}

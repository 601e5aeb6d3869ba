import { useTranslation } from 'react-i18next';

import type { Place } from '@/lib/api/schema';
import { Button, Card, Touchable } from '@/lib/components/ui';
import { openPaywall } from '@/lib/utils/navigation';

import { StepRow } from './StepRow';

/** Stands for the steps on the free tier, where the server sends only their count. */
export function LockedSteps({ place, stepCount }: { place: Place; stepCount: number }) {
  const { t } = useTranslation();

  return (
    <Card>
      <Touchable onPress={openPaywall}>
        <StepRow
          accessible={false}
          icon="lock"
          title={t('directions.locked.title', { count: stepCount, name: place.name })}
          subtitle={t('directions.locked.message')}
        />
      </Touchable>
      <Button
        size="medium"
        label={t('directions.locked.action')}
        className="mx-3.5 mb-3.5"
        onPress={openPaywall}
      />
    </Card>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '@/lib/components/ui';
import { useServices } from '@/lib/services/services';
import { type LocationFailure, requestLocation } from '@/lib/stores/locationStore';

interface LocationFailureStateProps {
  failure: LocationFailure;
  /** Says what the location is needed for. */
  message: string;
  children?: ReactNode;
}

export function LocationFailureState({ failure, message, children }: LocationFailureStateProps) {
  const { t } = useTranslation();
  const { location } = useServices();

  return (
    <EmptyState icon="map-marker-off-outline" title={t(`location.${failure}`)} message={message}>
      <Button
        label={t('location.turnOn')}
        icon="crosshairs-gps"
        onPress={() => location.openSettings()}
      />
      <Button
        variant="secondary"
        label={t('common.retry')}
        icon="refresh"
        onPress={() => requestLocation(location)}
      />
      {children}
    </EmptyState>
  );
}

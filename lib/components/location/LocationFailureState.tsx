import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, EmptyState } from '@/lib/components/ui';
import { useIsCompactScreen } from '@/lib/hooks/useIsCompactScreen';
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
  // On a short phone the buttons share a line, so that `children` stay in sight.
  const isCompact = useIsCompactScreen();
  const buttonProps = { size: isCompact ? 'medium' : 'large', className: 'grow' } as const;

  return (
    <EmptyState icon="map-marker-off-outline" title={t(`location.${failure}`)} message={message}>
      <View className={isCompact ? 'flex-row flex-wrap gap-2' : 'gap-3'}>
        <Button
          {...buttonProps}
          label={t('location.turnOn')}
          icon={isCompact ? undefined : 'crosshairs-gps'}
          onPress={() => location.openSettings()}
        />
        <Button
          {...buttonProps}
          variant="secondary"
          label={t('common.retry')}
          icon={isCompact ? undefined : 'refresh'}
          onPress={() => requestLocation(location)}
        />
      </View>
      {children}
    </EmptyState>
  );
}

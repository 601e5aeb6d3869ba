import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Place, Route, TravelMode } from '@/lib/api/schema';
import { BottomScrollView, Icon, Text } from '@/lib/components/ui';

import { LockedSteps } from './LockedSteps';
import { RouteSummary } from './RouteSummary';
import { StepList } from './StepList';

interface RouteDetailsProps {
  place: Place;
  mode: TravelMode;
  route: Route;
}

export function RouteDetails({ place, mode, route }: RouteDetailsProps) {
  const { t } = useTranslation();
  // Google requires this warning on every walking route, whether or not it sends the text.
  const needsWalkWarning = mode === 'walk' && route.warnings.length === 0;
  const warnings = needsWalkWarning ? [t('directions.walkWarning')] : route.warnings;
  const hasSteps = route.steps.length > 0;

  return (
    <BottomScrollView contentContainerClassName="gap-3.5 px-gutter pt-3">
      <RouteSummary place={place} route={route} />
      {!hasSteps && route.stepCount > 0 && (
        <LockedSteps place={place} stepCount={route.stepCount} />
      )}
      {warnings.map((warning) => (
        <View key={warning} className="flex-row gap-2">
          <Icon name="alert-outline" size={16} color="warning" />
          <Text variant="caption" color="muted" className="flex-1">
            {warning}
          </Text>
        </View>
      ))}
      {hasSteps && <StepList place={place} steps={route.steps} />}
    </BottomScrollView>
  );
}

import { useTranslation } from 'react-i18next';

import type { Place, RouteStep } from '@/lib/api/schema';
import { ListCard } from '@/lib/components/ui';
import { formatDistance } from '@/lib/i18n/format';
import { useUnits } from '@/lib/stores/preferencesStore';
import { getManeuverIcon } from '@/lib/theme/maneuverIcons';

import { StepRow } from './StepRow';

export function StepList({ place, steps }: { place: Place; steps: RouteStep[] }) {
  const { t } = useTranslation();
  const units = useUnits();

  return (
    <ListCard>
      {steps.map(({ maneuver, instruction, distanceM }, index) => (
        <StepRow
          key={index}
          icon={getManeuverIcon(maneuver)}
          title={instruction || t('directions.defaultInstruction')}
          subtitle={distanceM > 0 ? formatDistance(distanceM, units) : ''}
        />
      ))}
      <StepRow icon="map-marker" title={place.name} subtitle={place.address} />
    </ListCard>
  );
}

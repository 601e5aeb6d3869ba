import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type TravelMode, travelModeValues } from '@/lib/api/schema';
import { SegmentedControl } from '@/lib/components/ui';
import type { RouteState } from '@/lib/hooks/useRoute';
import { formatDuration, joinFacts } from '@/lib/i18n/format';
import { TRAVEL_MODE_ICONS } from '@/lib/theme/icons';

interface ModeToggleProps {
  routeStates: Record<TravelMode, RouteState>;
  value: TravelMode;
  onChange: (mode: TravelMode) => void;
}

export function ModeToggle({ routeStates, ...props }: ModeToggleProps) {
  const { t } = useTranslation();
  const segments = travelModeValues.map((mode) => {
    const { route } = routeStates[mode];
    const duration = route && formatDuration(route.durationSeconds);
    const label = joinFacts([t(`directions.modes.${mode}`), duration]);
    return { value: mode, label, icon: TRAVEL_MODE_ICONS[mode] };
  });

  return (
    <View className="px-gutter pb-1">
      <SegmentedControl label={t('directions.modeLabel')} segments={segments} {...props} />
    </View>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type TravelMode, travelModeValues } from '@/lib/api/schema';
import { SegmentedControl } from '@/lib/components/ui';
import type { RouteState } from '@/lib/hooks/useRoute';
import { formatDuration } from '@/lib/i18n/format';
import type { IconName } from '@/lib/theme/icons';
import { joinFacts } from '@/lib/utils/text';

const MODE_ICONS: Record<TravelMode, IconName> = { walk: 'walk', drive: 'car' };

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
    return { value: mode, label, icon: MODE_ICONS[mode] };
  });

  return (
    <View className="px-gutter pb-1">
      <SegmentedControl label={t('directions.modeLabel')} segments={segments} {...props} />
    </View>
  );
}

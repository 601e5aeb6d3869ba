import { clsx } from 'clsx';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DayHours } from '@/lib/api/schema';
import { Text } from '@/lib/components/ui';
import { formatWeekday } from '@/lib/i18n/format';

interface HoursRowProps {
  day: DayHours;
  isToday: boolean;
}

function formatPeriods({ isOpenAllDay, periods }: DayHours, t: TFunction): string[] {
  if (isOpenAllDay) return [t('place.status.alwaysOpen')];
  if (periods.length === 0) return [t('detail.hours.closed')];
  return periods.map((period) => t('detail.hours.period', period));
}

export function HoursRow({ day, isToday }: HoursRowProps) {
  const { t } = useTranslation();
  const weekday = formatWeekday(day.weekday, 'long');
  const variant = isToday ? 'smallStrong' : 'small';

  return (
    <View
      accessible
      testID="detail-hours-row"
      className={clsx(
        'flex-row flex-wrap justify-between gap-x-3 rounded-[10px] p-2',
        isToday ? 'bg-accent-tint' : 'bg-card',
      )}
    >
      <Text variant={variant} color={isToday ? 'accent' : 'muted'}>
        {isToday ? t('detail.hours.today', { weekday }) : weekday}
      </Text>
      <View className="items-end">
        {formatPeriods(day, t).map((period) => (
          <Text key={period} variant={variant} style={{ fontVariant: ['tabular-nums'] }}>
            {period}
          </Text>
        ))}
      </View>
    </View>
  );
}

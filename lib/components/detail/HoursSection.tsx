import { useTranslation } from 'react-i18next';

import type { PlaceDetail } from '@/lib/api/schema';
import { Card, NoteCard, Section, Text } from '@/lib/components/ui';
import { useNow } from '@/lib/hooks/useNow';
import { getLocalTime, isDeviceOffset } from '@/lib/utils/localTime';

import { HoursRow } from './HoursRow';

export function HoursSection({ detail }: { detail: PlaceDetail }) {
  const { t } = useTranslation();
  const now = useNow();
  const { weeklyHours, utcOffsetMinutes } = detail;
  const hasOffset = utcOffsetMinutes !== null;
  const currentWeekday = hasOffset ? getLocalTime(now, utcOffsetMinutes).weekday : undefined;
  const isOtherTimeZone = hasOffset && !isDeviceOffset(now, utcOffsetMinutes);

  return (
    <Section title={t('detail.hours.title')}>
      {weeklyHours.length === 0 ? (
        <NoteCard icon="clock-outline" message={t('detail.hours.empty')} />
      ) : (
        <>
          <Card className="p-1.5">
            {weeklyHours.map((day) => (
              <HoursRow key={day.weekday} day={day} isToday={day.weekday === currentWeekday} />
            ))}
          </Card>
          <Text variant="caption" color="muted" className="mt-2.5">
            {isOtherTimeZone ? t('detail.hours.localTimeNote') : t('detail.hours.note')}
          </Text>
        </>
      )}
    </Section>
  );
}

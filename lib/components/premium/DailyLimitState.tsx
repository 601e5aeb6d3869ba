import { addDays } from 'date-fns/addDays';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { startOfDay } from 'date-fns/startOfDay';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Button, EmptyState, NavigationBar, Screen } from '@/lib/components/ui';
import { useNow } from '@/lib/hooks/useNow';
import { formatDuration } from '@/lib/i18n/format';
import { goBack, openPaywall } from '@/lib/utils/navigation';
import { MAX_DAILY_DETAIL_OPENS } from '@/lib/utils/tiers';

/** Replaces Restaurant Detail once a free user has reached the day's fair-use cap. */
export function DailyLimitState() {
  const { t } = useTranslation();
  const now = useNow();
  const remainingSeconds = differenceInSeconds(startOfDay(addDays(now, 1)), now);

  return (
    <Screen>
      <NavigationBar />
      <EmptyState
        icon="weather-night"
        title={t('premium.dailyLimit.title', { placeCount: MAX_DAILY_DETAIL_OPENS })}
        message={t('premium.dailyLimit.message')}
      >
        <View className="mb-2 items-center">
          <Badge
            icon="clock-outline"
            tone="accent"
            label={t('premium.dailyLimit.reset', { duration: formatDuration(remainingSeconds) })}
          />
        </View>
        <Button icon="crown" label={t('premium.dailyLimit.upgrade')} onPress={openPaywall} />
        <Button variant="text" label={t('premium.dailyLimit.dismiss')} onPress={goBack} />
      </EmptyState>
    </Screen>
  );
}

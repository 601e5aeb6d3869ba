import { useTranslation } from 'react-i18next';

import type { Place } from '@/lib/api/schema';
import { Banner, BannerButton } from '@/lib/components/ui';
import { useIsOnline } from '@/lib/hooks/useIsOnline';
import { useUserDiets } from '@/lib/hooks/useUserDiets';
import { formatDietList } from '@/lib/i18n/format';
import { matchesDiet } from '@/lib/utils/diets';

export function ClosureBanner({ businessStatus }: Pick<Place, 'businessStatus'>) {
  const { t } = useTranslation();
  if (businessStatus === 'operational') return null;
  const kind = businessStatus === 'closed_temporarily' ? 'closedTemporarily' : 'closedPermanently';

  return (
    <Banner
      icon="store-off-outline"
      tone="danger"
      title={t(`place.status.${kind}`)}
      message={t(`detail.closure.${kind}`)}
    />
  );
}

/** A link or a favorite can open a place that the user's search would leave out. */
export function DietMismatchBanner({ place }: { place: Place }) {
  const { t } = useTranslation();
  const unmatchedDiets = useUserDiets().filter((diet) => !matchesDiet(place, diet));
  if (unmatchedDiets.length === 0) return null;

  return (
    <Banner
      icon="alert-outline"
      title={t('detail.diets.mismatchTitle')}
      message={t('detail.diets.mismatchMessage', { diets: formatDietList(unmatchedDiets) })}
    />
  );
}

export function OfflineBanner({ hasDetail }: { hasDetail: boolean }) {
  const { t } = useTranslation();
  if (useIsOnline()) return null;

  return (
    <Banner
      icon="wifi-off"
      title={t('common.offline')}
      message={hasDetail ? t('detail.offline.withDetail') : t('detail.offline.withoutDetail')}
    />
  );
}

export function PartialErrorBanner({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();

  return (
    <Banner
      icon="cloud-alert"
      title={t('detail.partialErrorTitle')}
      action={<BannerButton label={t('common.retry')} onPress={onRetry} />}
    />
  );
}

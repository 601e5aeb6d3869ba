import { useTranslation } from 'react-i18next';

import { Banner, BannerButton } from '@/lib/components/ui';
import { useIsOnline } from '@/lib/hooks/useIsOnline';
import { useNow } from '@/lib/hooks/useNow';
import type { PlaceSearch } from '@/lib/hooks/usePlaceSearch';
import { formatAge, formatDietList, joinFacts } from '@/lib/i18n/format';
import { listActiveFlags } from '@/lib/utils/searchFilter';

import { getAreaName } from './areaName';

export const BANNER_MARGIN_CLASSES = 'mx-gutter my-1';

/** Says why the results on screen may be old or incomplete. */
export function SearchBanner({ state: { status, search }, isFetching, refresh }: PlaceSearch) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const now = useNow();

  const renderRefreshButton = (label: string) => (
    <BannerButton label={label} isLoading={isFetching} onPress={refresh} />
  );

  if (status === 'cached') {
    return (
      <Banner
        icon="wifi-off"
        title={isOnline ? t('explore.cached.unreachableTitle') : t('common.offline')}
        message={t('explore.cached.message', {
          area: getAreaName(search.area, t),
          filters: joinFacts([
            formatDietList(search.filter.diets) || t('explore.cached.anyDiet'),
            ...listActiveFlags(search.filter).map((flag) => t(`explore.flags.${flag}.label`)),
          ]),
          age: formatAge(search.completedAt, now),
        })}
        action={isOnline && renderRefreshButton(t('common.retry'))}
        className={BANNER_MARGIN_CLASSES}
      />
    );
  }

  if (search?.isStale) {
    return (
      <Banner
        icon="history"
        title={t('explore.stale.title')}
        message={t('explore.stale.message')}
        action={renderRefreshButton(t('common.retry'))}
        className={BANNER_MARGIN_CLASSES}
      />
    );
  }

  if (search?.isPartial) {
    return (
      <Banner
        icon="magnify"
        tone="accent"
        title={t('explore.partial.message')}
        action={renderRefreshButton(t('explore.partial.action'))}
        className={BANNER_MARGIN_CLASSES}
      />
    );
  }

  return null;
}

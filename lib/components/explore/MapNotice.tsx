import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { WiderRadiusButton } from '@/lib/components/premium/searchUpsells';
import { Banner, BannerButton, Card, ChipRow, Text } from '@/lib/components/ui';
import { useAnnouncement } from '@/lib/hooks/useAnnouncement';
import type { PlaceSearch } from '@/lib/hooks/usePlaceSearch';
import type { CompletedSearch } from '@/lib/queries/searchQuery';
import { FLOATING_STYLE } from '@/lib/theme/mapStyles';

import { NearestMatchButton } from './NearestMatchButton';
import { RemoveFilterChips } from './RemoveFilterChips';
import { BANNER_MARGIN_CLASSES } from './SearchBanner';
import { useNearestMatchMessage } from './useNearestMatchMessage';

/** Says why the map has no pins, and leaves the map usable. */
export function MapNotice({ state, refresh }: Pick<PlaceSearch, 'state' | 'refresh'>) {
  const { t } = useTranslation();

  if (state.status === 'offline') {
    return (
      <Banner
        icon="wifi-off"
        title={t('common.offline')}
        message={t('explore.offlineMessage')}
        className={BANNER_MARGIN_CLASSES}
      />
    );
  }

  if (state.status === 'error') {
    return (
      <Banner
        icon="cloud-alert"
        tone="danger"
        title={t('explore.errorTitle')}
        action={<BannerButton label={t('common.retry')} onPress={refresh} />}
        className={BANNER_MARGIN_CLASSES}
      />
    );
  }

  return state.search?.places.length === 0 ? <NoMatchesCard search={state.search} /> : null;
}

function NoMatchesCard({ search }: { search: CompletedSearch }) {
  const { t } = useTranslation();
  const nearestMatchMessage = useNearestMatchMessage(search.nearestMatch);
  useAnnouncement(t('explore.empty.title'));

  return (
    <Card className={`${BANNER_MARGIN_CLASSES} py-2`} style={FLOATING_STYLE}>
      <View className="px-gutter py-1">
        <Text role="heading" variant="bodyStrong">
          {t('explore.empty.title')}
        </Text>
        <Text variant="small" color="muted">
          {nearestMatchMessage ?? t('explore.map.emptyMessage')}
        </Text>
      </View>
      {search.nearestMatch && (
        <View className="mx-gutter mt-1.5">
          <NearestMatchButton match={search.nearestMatch} />
        </View>
      )}
      <WiderRadiusButton search={search} className="mx-gutter my-1.5" />
      <ChipRow fadeColor="card">
        <RemoveFilterChips filter={search.filter} />
      </ChipRow>
    </Card>
  );
}

import { useTranslation } from 'react-i18next';

import { LocationFallback } from '@/lib/components/explore/LocationFallback';
import { NameResults, NameResultsSkeleton } from '@/lib/components/find/NameResults';
import { EmptyState, SearchScreen } from '@/lib/components/ui';
import { useSearchCenter } from '@/lib/hooks/useSearchCenter';
import { useTextQuery } from '@/lib/hooks/useTextQuery';

export default function FindScreen() {
  const { t } = useTranslation();
  const { query, isDebounced, fieldProps } = useTextQuery();
  const { area, center, failure } = useSearchCenter();

  function renderContent() {
    if (!center && failure) return <LocationFallback failure={failure} />;
    if (query === null) {
      return (
        <EmptyState
          icon="store-search-outline"
          title={t('find.intro.title')}
          message={t('find.intro.message')}
        />
      );
    }
    if (!center) return <NameResultsSkeleton />;
    return <NameResults query={query} center={center} isDebounced={isDebounced} />;
  }

  return (
    <SearchScreen
      title={t('find.title')}
      label={t('find.fieldLabel')}
      placeholder={
        area.kind === 'city'
          ? t('find.placeholder.city', { city: area.name })
          : t(area.kind === 'device' ? 'find.placeholder.device' : 'find.placeholder.map')
      }
      {...fieldProps}
    >
      {renderContent()}
    </SearchScreen>
  );
}

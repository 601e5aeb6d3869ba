import type { TFunction } from 'i18next';

import type { SearchArea } from '@/lib/stores/exploreStore';

export function getAreaName(area: SearchArea, t: TFunction): string {
  if (area.kind === 'city') return area.name;
  if (area.kind === 'match') return area.locality || t('explore.area.mapName');
  return t(`explore.area.${area.kind}Name`);
}

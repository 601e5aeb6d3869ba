import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DietTag } from '@/lib/api/schema';
import { Badge } from '@/lib/components/ui';
import { formatDietList } from '@/lib/i18n/format';
import { useActiveDiets } from '@/lib/stores/exploreStore';
import { DIET_ICONS } from '@/lib/theme/icons';
import { moveToFront } from '@/lib/utils/arrays';

interface DietBadgesProps {
  tags: DietTag[];
  /** Shows two badges instead of three, and omits the count of the rest if it would be a third. */
  isCompact?: boolean;
}

/** The diets that a place matches: all those being searched for, and then the verified ones. */
export function DietBadges({ tags, isCompact = false }: DietBadgesProps) {
  const { t } = useTranslation();
  const activeDiets = useActiveDiets();
  const isActive = (tag: DietTag) => activeDiets.includes(tag.diet);
  const verifiedFirstTags = moveToFront(tags, (tag) => tag.state === 'verified');
  const matchingTags = moveToFront(verifiedFirstTags, isActive).filter((tag) => tag.isMatch);
  if (matchingTags.length === 0) return null;

  const maxCount = isCompact ? 2 : 3;
  const fittingCount = matchingTags.length > maxCount ? maxCount - 1 : maxCount;
  const visibleCount = Math.max(fittingCount, matchingTags.filter(isActive).length);
  const hiddenDiets = matchingTags.slice(visibleCount).map((tag) => tag.diet);

  return (
    <View className="mt-1 flex-row flex-wrap gap-1.5">
      {matchingTags.slice(0, visibleCount).map((tag) => (
        <DietBadge key={tag.diet} tag={tag} />
      ))}
      {hiddenDiets.length > 0 && (!isCompact || visibleCount < maxCount) && (
        <Badge
          label={t('place.hiddenDiets', { dietCount: hiddenDiets.length })}
          spokenLabel={formatDietList(hiddenDiets)}
        />
      )}
    </View>
  );
}

function DietBadge({ tag }: { tag: DietTag }) {
  const { t } = useTranslation();
  const dietName = t(`diets.${tag.diet}`);
  const label = tag.isDedicated ? t('place.dedicatedTag', { diet: dietName }) : dietName;
  if (tag.state !== 'verified') {
    const tone = tag.isDedicated ? 'accent' : 'neutral';
    return <Badge label={label} icon={DIET_ICONS[tag.diet]} tone={tone} />;
  }

  return (
    <Badge
      label={label}
      spokenLabel={t('place.spokenVerifiedTag', { diet: label })}
      icon="check-decagram"
      tone="success"
    />
  );
}

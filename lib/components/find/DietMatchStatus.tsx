import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Diet, Place } from '@/lib/api/schema';
import { Icon, Text, TONES } from '@/lib/components/ui';
import { useUserDiets } from '@/lib/hooks/useUserDiets';
import { formatDietList } from '@/lib/i18n/format';
import { matchesDiet } from '@/lib/utils/diets';

const STATUS_STYLES = {
  disputed: { tone: 'danger', icon: 'alert' },
  unconfirmed: { tone: 'warning', icon: 'help-circle' },
  match: { tone: 'neutral', icon: 'check' },
} as const;

/** Says which of the user's diets `place` is disputed or unconfirmed for, or that it fits them all. */
export function DietMatchStatus({ place }: { place: Place }) {
  const { t } = useTranslation();
  const userDiets = useUserDiets();
  const unmatchedDiets = userDiets.filter((diet) => !matchesDiet(place, diet));
  const disputedDiets = unmatchedDiets.filter((diet) =>
    place.dietTags.some((tag) => tag.diet === diet && tag.state === 'disputed'),
  );
  const lines: [keyof typeof STATUS_STYLES, Diet[]][] = [
    ['disputed', disputedDiets],
    ['unconfirmed', unmatchedDiets.filter((diet) => !disputedDiets.includes(diet))],
    ['match', unmatchedDiets.length === 0 ? userDiets : []],
  ];

  return lines.map(([status, diets]) => {
    if (diets.length === 0) return null;
    const { background, color } = TONES[STATUS_STYLES[status].tone];
    return (
      <View key={status} className={`flex-row items-center gap-2 px-3 py-2 ${background}`}>
        <Icon name={STATUS_STYLES[status].icon} size={16} color={color} />
        <Text variant="smallStrong" color={color} className="flex-1">
          {t(`find.matchStatus.${status}`, { diets: formatDietList(diets) })}
        </Text>
      </View>
    );
  });
}

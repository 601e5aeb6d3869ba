import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { FILTER_FLAGS } from '@/lib/api/search';
import { setFilterFlag, useExploreStore } from '@/lib/stores/exploreStore';
import { usePreferencesStore } from '@/lib/stores/preferencesStore';
import { CUISINE_STYLES } from '@/lib/theme/cuisineStyles';

import { type ChipProps, PinnedChipRow } from './PinnedChipRow';

export function FilterChips({ disabled }: { disabled: boolean }) {
  const { t } = useTranslation();
  const cuisine = usePreferencesStore((state) => state.cuisineFilter);
  const flags = useExploreStore((state) => state.flags);

  const findChip: ChipProps = {
    label: t('find.spokenChip'),
    icon: 'magnify',
    // A label would push Verified and Dedicated off the screen.
    isIconOnly: true,
    disabled,
    onPress: () => router.navigate('/find'),
  };
  const cuisineChip: ChipProps = {
    label: cuisine ? t(`cuisines.${cuisine}`) : t('explore.cuisine.all'),
    icon: cuisine ? CUISINE_STYLES[cuisine].icon : 'earth',
    trailingIcon: 'chevron-down',
    isSelected: cuisine !== null,
    disabled,
    onPress: () => router.navigate('/cuisine'),
  };
  const flagChips = FILTER_FLAGS.map<ChipProps>((flag) => ({
    role: 'checkbox',
    label: t(`explore.flags.${flag}.label`),
    isSelected: flags[flag],
    // Open now could otherwise hide every cached place until the device reconnects.
    disabled: disabled && !flags[flag],
    onPress: () => setFilterFlag(flag, !flags[flag]),
  }));
  const chips = [findChip, cuisineChip, ...flagChips];

  return <PinnedChipRow chips={chips.map((chip) => ({ ...chip, variant: 'outlined' }))} />;
}

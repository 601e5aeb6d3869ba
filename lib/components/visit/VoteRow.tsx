import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Diet, DietVote } from '@/lib/api/schema';
import { Icon, SegmentedControl, Text } from '@/lib/components/ui';
import { DIET_ICONS } from '@/lib/theme/icons';

import { WholeMenuQuestion } from './WholeMenuQuestion';

const CHOICES = [
  { value: 'confirm', icon: 'check', tone: 'positive' },
  { value: 'reject', icon: 'close', tone: 'negative' },
  { value: 'skip', icon: 'minus' },
] as const;

interface VoteRowProps {
  diet: Diet;
  /** Null stands for Skip. */
  vote: DietVote | null;
  earlierVote: DietVote | null;
  onChange: (vote: DietVote | null) => void;
}

export function VoteRow({ diet, vote, earlierVote, onChange }: VoteRowProps) {
  const { t } = useTranslation();
  const dietName = t(`diets.${diet}`);

  function handleChoice(choice: DietVote['vote'] | 'skip') {
    if (choice === 'skip') onChange(null);
    // A second tap on Confirm keeps the answer about the whole menu.
    else onChange(choice === vote?.vote ? vote : { diet, vote: choice });
  }

  return (
    <View testID="visit-row" className="gap-1.5">
      <View className="flex-row items-center gap-2">
        <Icon name={DIET_ICONS[diet]} color="accent" />
        <Text testID="visit-diet" variant="bodyStrong" className="shrink">
          {dietName}
        </Text>
      </View>
      <SegmentedControl
        canWrap
        label={dietName}
        segments={CHOICES.map((choice) => ({
          ...choice,
          label: t(`visit.choice.${choice.value}`),
          spokenLabel: t(`visit.spokenChoice.${choice.value}`, { diet: dietName }),
        }))}
        value={vote?.vote ?? 'skip'}
        onChange={handleChoice}
      />
      {vote?.vote === 'confirm' && <WholeMenuQuestion vote={vote} onChange={onChange} />}
      {!vote && earlierVote && (
        <Text variant="caption" color="muted">
          {t(`visit.earlierVoteStays.${earlierVote.vote}`)}
        </Text>
      )}
    </View>
  );
}

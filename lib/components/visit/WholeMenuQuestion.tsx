import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DietVote } from '@/lib/api/schema';
import { Chip, Text } from '@/lib/components/ui';

interface WholeMenuQuestionProps {
  vote: DietVote;
  onChange: (vote: DietVote) => void;
}

/** The question is optional, so a second tap on an answer clears it. */
export function WholeMenuQuestion({ vote, onChange }: WholeMenuQuestionProps) {
  const { t } = useTranslation();
  const question = t(`visit.wholeMenu.question.${vote.diet}`);

  function renderAnswer(answer: string, isWholeMenu: boolean) {
    const isSelected = vote.isWholeMenu === isWholeMenu;
    return (
      <Chip
        role="checkbox"
        variant="outlined"
        label={answer}
        aria-label={t('visit.wholeMenu.spokenAnswer', { question, answer })}
        isSelected={isSelected}
        onPress={() => onChange({ ...vote, isWholeMenu: isSelected ? undefined : isWholeMenu })}
      />
    );
  }

  return (
    <View className="-mb-1 flex-row flex-wrap items-center gap-x-2">
      <View className="grow basis-36">
        <Text variant="small">{question}</Text>
        <Text variant="caption" color="muted">
          {t('visit.wholeMenu.optional')}
        </Text>
      </View>
      <View className="flex-row gap-2">
        {renderAnswer(t('visit.wholeMenu.yes'), true)}
        {renderAnswer(t('visit.wholeMenu.no'), false)}
      </View>
    </View>
  );
}

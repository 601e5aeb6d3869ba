import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Diet, DietTag } from '@/lib/api/schema';
import { Icon, ListCard, Text, Touchable } from '@/lib/components/ui';
import { useNow } from '@/lib/hooks/useNow';
import { formatDietList } from '@/lib/i18n/format';
import { partitionTags } from '@/lib/utils/tagEvidence';

import { DietTagRow } from './DietTagRow';

interface DietTagListProps {
  tags: DietTag[];
  userDiets: Diet[];
}

export function DietTagList({ tags, userDiets }: DietTagListProps) {
  const { t } = useTranslation();
  const now = useNow();
  const [isExpanded, setIsExpanded] = useState(false);
  const { visibleTags, collapsedTags } = partitionTags(tags, userDiets, now);

  return (
    <ListCard>
      {[...visibleTags, ...(isExpanded ? collapsedTags : [])].map((tag) => (
        <DietTagRow key={tag.diet} tag={tag} now={now} />
      ))}
      {collapsedTags.length > 0 && (
        <Touchable
          aria-expanded={isExpanded}
          className="min-h-11 flex-row items-center gap-3 px-3.5 py-2.5"
          onPress={() => setIsExpanded(!isExpanded)}
        >
          <View className="flex-1">
            <Text variant="smallStrong" color="accent">
              {isExpanded
                ? t('detail.diets.collapse')
                : t('detail.diets.expand', { count: collapsedTags.length })}
            </Text>
            {!isExpanded && (
              <Text variant="caption" color="muted">
                {formatDietList(collapsedTags.map(({ diet }) => diet))}
              </Text>
            )}
          </View>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="accent" />
        </Touchable>
      )}
    </ListCard>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DietTag } from '@/lib/api/schema';
import { Badge, IconTile, Text } from '@/lib/components/ui';
import { DIET_ICONS } from '@/lib/theme/icons';
import { getTagStatus } from '@/lib/utils/dietTags';
import { joinFacts } from '@/lib/utils/text';

const BADGE_PROPS = {
  verified: { tone: 'success', icon: 'check-decagram' },
  unverified: { tone: 'neutral' },
  disputed: { tone: 'danger', icon: 'alert' },
  noEvidence: { tone: 'warning', icon: 'help-circle' },
} as const;

export function DietTagRow({ tag }: { tag: DietTag }) {
  const { t } = useTranslation();
  const status = getTagStatus(tag);
  const badgeProps = BADGE_PROPS[status];
  const source = joinFacts([
    tag.providerSignal ? t('detail.diets.providerSource') : '',
    tag.confirmCount > 0 ? t('detail.diets.confirmCount', { count: tag.confirmCount }) : '',
    tag.rejectCount > 0 ? t('detail.diets.rejectCount', { count: tag.rejectCount }) : '',
  ]);

  return (
    <View accessible testID="detail-diet-tag" className="flex-row items-center gap-3 px-3.5 py-3">
      <IconTile icon={DIET_ICONS[tag.diet]} tone={tag.isMatch ? 'accent' : badgeProps.tone} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="bodyStrong">{t(`diets.${tag.diet}`)}</Text>
          <Badge label={t(`detail.diets.state.${status}`)} {...badgeProps} />
        </View>
        <Text variant="caption" color="muted">
          {source || t('detail.diets.noSource')}
        </Text>
      </View>
    </View>
  );
}

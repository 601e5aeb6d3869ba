import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { DietTag } from '@/lib/api/schema';
import { Badge, Icon, IconTile, Text } from '@/lib/components/ui';
import { formatTagEvidence } from '@/lib/i18n/formatTagEvidence';
import { DIET_ICONS } from '@/lib/theme/icons';
import { getTagStatus } from '@/lib/utils/dietTags';
import { listTagNotes } from '@/lib/utils/tagEvidence';

const BADGE_PROPS = {
  verified: { tone: 'success', icon: 'check-decagram' },
  unverified: { tone: 'neutral' },
  disputed: { tone: 'danger', icon: 'alert' },
  noEvidence: { tone: 'warning', icon: 'help-circle' },
} as const;

const NOTE_PROPS = {
  dedicated: { icon: 'circle-slice-8', color: 'accent' },
  hasOptions: { icon: 'circle-slice-3', color: 'muted' },
  mixed: { icon: 'alert-outline', color: 'warning' },
  outdated: { icon: 'history', color: 'warning' },
} as const;

export function DietTagRow({ tag, now }: { tag: DietTag; now: number }) {
  const { t } = useTranslation();
  const status = getTagStatus(tag);
  const badgeProps = BADGE_PROPS[status];
  const notes = listTagNotes(tag, now);

  return (
    <View accessible testID="detail-diet-tag" className="flex-row items-center gap-3 px-3.5 py-3">
      <IconTile icon={DIET_ICONS[tag.diet]} tone={tag.isMatch ? 'accent' : badgeProps.tone} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text testID="detail-diet-name" variant="bodyStrong">
            {t(`diets.${tag.diet}`)}
          </Text>
          <Badge label={t(`detail.diets.state.${status}`)} {...badgeProps} />
        </View>
        <Text variant="caption" color="muted">
          {formatTagEvidence(tag, now)}
        </Text>
        <View className="flex-row flex-wrap gap-x-3">
          {notes.map((note) => (
            <View key={note} className="mt-0.5 max-w-full flex-row items-center gap-1">
              <Icon name={NOTE_PROPS[note].icon} size={14} color={NOTE_PROPS[note].color} />
              <Text variant="captionStrong" color={NOTE_PROPS[note].color} className="shrink">
                {t(`detail.diets.note.${note}`)}
              </Text>
            </View>
          ))}
        </View>
      </View>
    </View>
  );
}

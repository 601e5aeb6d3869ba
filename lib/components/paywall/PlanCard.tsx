import { clsx } from 'clsx';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge, Icon, Text, Touchable } from '@/lib/components/ui';
import type { Plan } from '@/lib/services/billing';

interface PlanCardProps {
  plan: Plan;
  savingPercent: number;
  isSelected: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function PlanCard({ plan, savingPercent, isSelected, disabled, onPress }: PlanCardProps) {
  const { t } = useTranslation();

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={disabled}
      className={clsx(
        'min-h-[60px] flex-row items-center gap-2.5 rounded-2xl border-2 bg-card px-3.5 py-2',
        isSelected ? 'border-accent' : 'border-border',
      )}
      onPress={onPress}
    >
      <Icon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        size={22}
        color={isSelected ? 'accent' : 'muted'}
      />
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
        <View className="shrink flex-row flex-wrap items-center gap-x-2">
          <Text variant="bodyStrong">{t(`paywall.plans.${plan.period}.name`)}</Text>
          {savingPercent > 0 && (
            <Badge tone="success" label={t('paywall.plans.saving', { percent: savingPercent })} />
          )}
        </View>
        <View className="items-end">
          <Text variant="subheading">{plan.displayPrice}</Text>
          <Text variant="caption" color="muted">
            {t(`paywall.plans.${plan.period}.period`)}
          </Text>
        </View>
      </View>
    </Touchable>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner, Skeleton, SkeletonBlock } from '@/lib/components/ui';
import type { PlanSelection } from '@/lib/hooks/usePlans';
import { getSavingPercent } from '@/lib/utils/plans';

import { PlanCard } from './PlanCard';

interface PlanPickerProps {
  planSelection: PlanSelection;
  disabled: boolean;
}

export function PlanPicker({ planSelection, disabled }: PlanPickerProps) {
  const { t } = useTranslation();
  const { status, plans, selectedPlan, selectPlan } = planSelection;

  switch (status) {
    case 'offline':
      return null;
    case 'loading':
      return (
        <Skeleton>
          <SkeletonBlock className="h-[60px] rounded-2xl" />
          <SkeletonBlock className="mt-2.5 h-[60px] rounded-2xl" />
        </Skeleton>
      );
    case 'error':
      return (
        <Banner
          icon="cloud-alert"
          tone="danger"
          title={t('paywall.plans.errorTitle')}
          message={t('common.requestFailed')}
        />
      );
    case 'empty':
      return (
        <Banner
          icon="store-clock-outline"
          tone="neutral"
          title={t('paywall.plans.emptyTitle')}
          message={t('paywall.plans.emptyMessage')}
        />
      );
    case 'ready':
      return (
        <View role="radiogroup" aria-label={t('paywall.plans.label')} className="gap-2.5">
          {plans.map((plan) => (
            <PlanCard
              key={plan.id}
              plan={plan}
              savingPercent={getSavingPercent(plan, plans)}
              isSelected={plan === selectedPlan}
              disabled={disabled}
              onPress={() => selectPlan(plan.id)}
            />
          ))}
        </View>
      );
  }
}

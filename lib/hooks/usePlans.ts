import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { convertToWesternDigits } from '@/lib/i18n/numberFormats';
import type { Plan } from '@/lib/services/billing';
import { useServices } from '@/lib/services/services';
import { sortPlans } from '@/lib/utils/plans';

import { useIsOnline } from './useIsOnline';

export interface PlanSelection {
  status: 'loading' | 'offline' | 'error' | 'empty' | 'ready';
  plans: Plan[];
  /** The longest plan until the user picks another. Undefined unless `status` is `ready`. */
  selectedPlan: Plan | undefined;
  selectPlan: (planId: string) => void;
  retry: () => void;
}

function preparePlans(plans: Plan[]): Plan[] {
  return sortPlans(plans).map((plan) => ({
    ...plan,
    displayPrice: convertToWesternDigits(plan.displayPrice),
  }));
}

export function usePlans(): PlanSelection {
  const { billing } = useServices();
  const isOnline = useIsOnline();
  const [selectedPlanId, selectPlan] = useState<string>();
  const { data, isError, refetch } = useQuery({
    queryKey: ['plans'],
    queryFn: () => billing.getPlans(),
    select: preparePlans,
  });

  function getStatus(): PlanSelection['status'] {
    if (data) return data.length > 0 ? 'ready' : 'empty';
    if (!isOnline) return 'offline';
    return isError ? 'error' : 'loading';
  }

  const plans = data ?? [];
  return {
    status: getStatus(),
    plans,
    selectedPlan: plans.find(({ id }) => id === selectedPlanId) ?? plans[0],
    selectPlan,
    retry: () => void refetch(),
  };
}

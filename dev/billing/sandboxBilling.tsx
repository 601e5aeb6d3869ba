import AsyncStorage from '@react-native-async-storage/async-storage';
import { addMonths } from 'date-fns/addMonths';
import { randomUUID } from 'expo-crypto';

import { Button, Text } from '@/lib/components/ui';
import { getLanguage } from '@/lib/i18n';
import type { Billing, Plan, StorePurchase } from '@/lib/services/billing';

import { showPrompt } from '../prompts/PromptHost';

const PURCHASE_KEY = 'dev.sandboxPurchase';
/** The screenshot tests set this key to `empty`, `error` or `loading`. */
const PLANS_STATUS_KEY = 'dev.sandboxPlansStatus';

const PRICE_FORMAT = new Intl.NumberFormat(getLanguage(), { style: 'currency', currency: 'USD' });

/** The ids are the plan names in the receipts that the dev server's verifier accepts. */
const PLANS: Plan[] = [
  {
    id: 'monthly',
    period: 'month',
    priceMicros: 2_990_000,
    displayPrice: PRICE_FORMAT.format(2.99),
  },
  {
    id: 'yearly',
    period: 'year',
    priceMicros: 19_990_000,
    displayPrice: PRICE_FORMAT.format(19.99),
  },
];

interface SandboxPurchase extends StorePurchase {
  /** Epoch milliseconds. A sandbox subscription does not renew. */
  expiresAt: number;
}

async function getPlans(): Promise<Plan[]> {
  const status = await AsyncStorage.getItem(PLANS_STATUS_KEY);
  if (status === 'error') throw new Error(`${PLANS_STATUS_KEY} is "error"`);
  if (status === 'loading') return new Promise(() => {});
  return status === 'empty' ? [] : PLANS;
}

async function createPurchase({ id, period }: Plan): Promise<SandboxPurchase> {
  const subscriptionId = randomUUID();
  const expiresAt = addMonths(Date.now(), period === 'year' ? 12 : 1).getTime();
  const purchase = { subscriptionId, receipt: `sandbox:${id}:${subscriptionId}`, expiresAt };
  await AsyncStorage.setItem(PURCHASE_KEY, JSON.stringify(purchase));
  return purchase;
}

async function findActivePurchase(): Promise<SandboxPurchase | null> {
  const json = await AsyncStorage.getItem(PURCHASE_KEY);
  const purchase: SandboxPurchase | null = json ? JSON.parse(json) : null;
  return purchase && purchase.expiresAt > Date.now() ? purchase : null;
}

/** A store that charges nothing, and asks the developer how each request should end. */
export const sandboxBilling: Billing = {
  getPlans,
  currentEntitlement: findActivePurchase,

  async purchase(planId) {
    const plan = PLANS.find(({ id }) => id === planId);
    if (!plan) throw new Error(`The sandbox has no plan with planId "${planId}"`);
    const answer = await showPrompt<'confirm'>({
      title: 'Sandbox purchase',
      cancelLabel: 'Cancel purchase',
      renderChoices: (onAnswer) => (
        <>
          <Text color="muted">
            {plan.displayPrice} a {plan.period}. Nothing is charged.
          </Text>
          <Button label="Confirm purchase" onPress={() => onAnswer('confirm')} />
        </>
      ),
    });
    return answer && createPurchase(plan);
  },

  async restore() {
    const answer = await showPrompt<'confirm' | 'erase'>({
      title: 'Sandbox restore',
      cancelLabel: 'Return no purchase',
      renderChoices: (onAnswer) => (
        <>
          <Button label="Confirm restore" onPress={() => onAnswer('confirm')} />
          <Button
            variant="secondary"
            label="Erase purchase history"
            onPress={() => onAnswer('erase')}
          />
        </>
      ),
    });
    if (answer === 'erase') await AsyncStorage.removeItem(PURCHASE_KEY);
    return answer && findActivePurchase();
  },
};

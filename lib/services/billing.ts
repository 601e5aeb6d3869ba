export interface Plan {
  id: string;
  period: 'month' | 'year';
  /** The price of one period, in millionths of the store's currency. */
  priceMicros: number;
  /** The same price as the store formats it, such as "$2.99". */
  displayPrice: string;
}

export interface StorePurchase {
  /** Stays the same when the subscription renews. */
  subscriptionId: string;
  /** Proves the latest period to the server's verifier. */
  receipt: string;
}

/** The device's store. It supplies receipts, and only the server grants Premium. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  /** Shows the store's payment sheet. Resolves to null when the user cancels. */
  purchase(planId: string): Promise<StorePurchase | null>;
  /** Asks the store for the active subscription, which may prompt for the store's password. */
  restore(): Promise<StorePurchase | null>;
  /** Returns the active subscription that the device knows of. It never prompts. */
  currentEntitlement(): Promise<StorePurchase | null>;
}

/** The `Billing` of a build that is connected to no store. */
export const unavailableBilling: Billing = {
  getPlans: async () => [],
  purchase: (planId) => Promise.reject(new Error(`No store sells the plan "${planId}"`)),
  restore: async () => null,
  currentEntitlement: async () => null,
};

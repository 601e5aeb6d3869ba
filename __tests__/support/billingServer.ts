// The billing routes of server/openapi.yaml, in memory.

export const EXPIRES_AT = Date.parse('2027-02-14T18:00:30Z');
export const GRACE_ENDS_AT = Date.parse('2027-02-17T18:00:30Z');

/** The end of the period that each valid receipt proves. */
const PERIOD_ENDS = {
  'expired-receipt': Date.parse('2027-01-01T00:00:00Z'),
  'first-receipt': EXPIRES_AT,
  'renewal-receipt': Date.parse('2027-03-14T18:00:30Z'),
};

/** The subject of the account that holds each receipt. */
export const receiptOwners = new Map();

beforeEach(() => receiptOwners.clear());

export function handleEntitlement(account) {
  const periodEnds = [...receiptOwners]
    .filter(([, subject]) => subject === account.subject)
    .map(([receipt]) => PERIOD_ENDS[receipt]);
  const expiresAt = Math.max(...periodEnds);
  if (expiresAt <= Date.now()) return [200, { entitlement: 'free', entitlementExpiresAt: null }];
  return [200, { entitlement: 'premium', entitlementExpiresAt: new Date(expiresAt).toISOString() }];
}

export function handlePurchase(account, { data }) {
  const { receipt, keepOwner } = JSON.parse(data);
  const owner = receiptOwners.get(receipt) ?? account.subject;
  if (!(receipt in PERIOD_ENDS)) return [400, { code: 'invalid_receipt' }];
  if (keepOwner && owner !== account.subject) return [409, { code: 'receipt_in_use' }];
  receiptOwners.set(receipt, account.subject);
  return handleEntitlement(account);
}

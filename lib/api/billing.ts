import { apiClient } from './client';
import type { Entitlement, operations } from './schema';

export type ReceiptUpload =
  operations['redeemReceipt']['requestBody']['content']['application/json'];

export async function getEntitlement(signal?: AbortSignal): Promise<Entitlement> {
  const response = await apiClient.get<Entitlement>('/me/entitlement', { signal });
  return response.data;
}

export async function redeemReceipt(
  upload: ReceiptUpload,
  signal?: AbortSignal,
): Promise<Entitlement> {
  const response = await apiClient.post<Entitlement>('/me/purchases', upload, { signal });
  return response.data;
}

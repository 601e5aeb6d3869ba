import { apiClient } from './client';
import type { Report } from './schema';

export const MAX_REPORT_NOTE_LENGTH = 500;

export async function submitReport(report: Report): Promise<void> {
  await apiClient.post('/reports', report);
}

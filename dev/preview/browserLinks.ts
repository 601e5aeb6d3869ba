import type { LinkService } from '@/lib/services/links';
import { showToast } from '@/lib/stores/toastStore';

export const browserLinks: LinkService = {
  openUrl: async (url) => window.open(url, '_blank', 'noopener'),

  // A toast stands in for the share sheet.
  shareLink: async ({ url }) =>
    showToast({
      message: url,
      action: { label: 'Copy link', onPress: () => void navigator.clipboard.writeText(url) },
    }),

  shareText: async ({ title, message }) =>
    showToast({
      message: title,
      action: { label: 'Copy text', onPress: () => void navigator.clipboard.writeText(message) },
    }),
};

import { useTranslation } from 'react-i18next';

import { useServices } from '@/lib/services/services';
import { showToast } from '@/lib/stores/toastStore';

/** Returns a function that opens `url` outside the app, or shows `failureMessage` if it cannot. */
export function useOpenUrl(): (url: string, failureMessage?: string) => void {
  const { t } = useTranslation();
  const { links } = useServices();

  return (url, failureMessage = t('links.openFailed')) => {
    links.openUrl(url).catch(() => showToast({ message: failureMessage }));
  };
}

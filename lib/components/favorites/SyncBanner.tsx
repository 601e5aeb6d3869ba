import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Banner, BannerButton } from '@/lib/components/ui';
import { useSyncStatus } from '@/lib/hooks/useSyncStatus';
import { requestFullSync } from '@/lib/stores/syncStore';
import { MAX_FAVORITE_COUNT } from '@/lib/utils/favoriteVersions';

/** Says why some changes have not reached the account, and what to do about it. */
export function SyncBanner({ favoriteCount }: { favoriteCount: number }) {
  const { t } = useTranslation();
  const status = useSyncStatus();
  if (status !== 'expired' && status !== 'failed' && status !== 'refused') return null;

  const excessCount = favoriteCount - MAX_FAVORITE_COUNT;
  if (status === 'refused' && excessCount > 0) {
    return (
      <Banner
        icon="cloud-alert"
        title={t('account.overLimit.title', { limit: MAX_FAVORITE_COUNT })}
        message={t('account.overLimit.message', { count: excessCount })}
        className="mx-gutter mb-2.5"
      />
    );
  }

  return (
    <Banner
      icon="cloud-alert"
      title={t(`account.problem.${status}`)}
      message={t('account.problem.message')}
      action={
        <BannerButton
          label={status === 'expired' ? t('account.signIn') : t('common.retry')}
          onPress={status === 'expired' ? () => router.navigate('/profile') : requestFullSync}
        />
      }
      className="mx-gutter mb-2.5"
    />
  );
}

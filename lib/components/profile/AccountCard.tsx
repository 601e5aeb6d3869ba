import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProviderLogo } from '@/lib/components/account/ProviderLogo';
import { SignInButtons } from '@/lib/components/account/SignInButtons';
import { SyncStatusLabel } from '@/lib/components/account/SyncStatusLabel';
import { Card, IconTile, Text } from '@/lib/components/ui';
import { useAccountStore } from '@/lib/stores/accountStore';
import { showToast } from '@/lib/stores/toastStore';
import { useColors } from '@/lib/theme/useColors';

export function AccountCard() {
  const { t } = useTranslation();
  const colors = useColors();
  const { user, status } = useAccountStore();
  const provider = user && t(`account.provider.${user.authProvider}`);

  if (user && status === 'signedIn') {
    return (
      <Card testID="profile-account" className="flex-row items-center gap-3 p-3.5">
        <View className="h-12 w-12 items-center justify-center rounded-full bg-raised">
          <ProviderLogo provider={user.authProvider} color={colors.foreground} />
        </View>
        <View className="flex-1">
          <Text variant="bodyStrong">{t('profile.signedIn', { provider })}</Text>
          <SyncStatusLabel />
        </View>
      </Card>
    );
  }

  const isExpired = status === 'expired';
  return (
    <Card className="gap-4 p-3.5">
      <View className="flex-row gap-3">
        <IconTile
          icon={isExpired ? 'account-clock-outline' : 'cloud-sync-outline'}
          tone={isExpired ? 'warning' : 'accent'}
        />
        <View className="flex-1">
          <Text role="heading" variant="bodyStrong">
            {isExpired ? t('account.problem.expired') : t('profile.signedOut.title')}
          </Text>
          <Text variant="small" color="muted">
            {isExpired ? t('profile.expiredMessage', { provider }) : t('profile.signedOut.message')}
          </Text>
        </View>
      </View>
      <SignInButtons onSignedIn={() => showToast({ message: t('profile.signedInToast') })} />
    </Card>
  );
}

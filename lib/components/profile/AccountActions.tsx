import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BillingWarning } from '@/lib/components/premium/BillingWarning';
import { Dialog, IconTile, ListCard, ListRow, Section } from '@/lib/components/ui';
import { useServices } from '@/lib/services/services';
import { useAccountStore } from '@/lib/stores/accountStore';
import { getActiveEntries } from '@/lib/stores/queueStore';
import { showToast } from '@/lib/stores/toastStore';
import { deleteAccount, signOut } from '@/lib/sync/session';

export function AccountActions() {
  const { t } = useTranslation();
  const { tokenStorage } = useServices();
  const status = useAccountStore((state) => state.status);
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const deletion = useMutation({
    mutationFn: () => deleteAccount(tokenStorage),
    // The default would pause offline, and delete the account whenever the device reconnects.
    networkMode: 'always',
    onSuccess: () => showToast({ message: t('profile.deletion.done') }),
    onError: () => showToast({ message: t('profile.deletion.failed') }),
    onSettled: () => setIsDialogVisible(false),
  });
  if (status === 'signedOut') return null;

  function handleSignOut() {
    const hasUnsentChanges = getActiveEntries().length > 0;
    signOut(tokenStorage);
    showToast({ message: t(hasUnsentChanges ? 'profile.signOut.unsent' : 'profile.signOut.done') });
  }

  return (
    <Section title={t('profile.accountTitle')}>
      <ListCard>
        <ListRow
          title={t('profile.signOut.action')}
          leading={<IconTile icon="logout" tone="neutral" />}
          onPress={handleSignOut}
        />
        <ListRow
          title={t('profile.deletion.action')}
          titleColor="danger"
          subtitle={status === 'expired' ? t('profile.deletion.needsSignIn') : undefined}
          leading={<IconTile icon="trash-can-outline" tone="danger" />}
          disabled={status === 'expired'}
          onPress={() => setIsDialogVisible(true)}
        />
      </ListCard>
      <Dialog
        isVisible={isDialogVisible}
        title={t('profile.deletion.title')}
        message={t('profile.deletion.message')}
        confirmLabel={t('profile.deletion.confirm')}
        isConfirming={deletion.isPending}
        onConfirm={() => deletion.mutate()}
        // A request that is on its way cannot be cancelled.
        onCancel={() => !deletion.isPending && setIsDialogVisible(false)}
      >
        <BillingWarning />
      </Dialog>
    </Section>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Text, type TextColor } from '@/lib/components/ui';
import { type SyncStatus, useSyncStatus } from '@/lib/hooks/useSyncStatus';
import type { IconName } from '@/lib/theme/icons';

const STATUS_STYLES: Record<SyncStatus, { icon: IconName; color: TextColor }> = {
  signedOut: { icon: 'cellphone', color: 'muted' },
  expired: { icon: 'cloud-off-outline', color: 'warning' },
  offline: { icon: 'cloud-off-outline', color: 'muted' },
  queued: { icon: 'cloud-clock-outline', color: 'muted' },
  failed: { icon: 'cloud-off-outline', color: 'warning' },
  refused: { icon: 'cloud-off-outline', color: 'warning' },
  syncing: { icon: 'cloud-sync-outline', color: 'muted' },
  synced: { icon: 'cloud-check-outline', color: 'muted' },
};

export function SyncStatusLabel() {
  const { t } = useTranslation();
  const status = useSyncStatus();
  const { icon, color } = STATUS_STYLES[status];

  return (
    <View className="max-w-full flex-row items-center gap-1">
      <Icon name={icon} size={16} color={color} />
      <Text variant="small" color={color} className="shrink">
        {t(`account.syncStatus.${status}`)}
      </Text>
    </View>
  );
}

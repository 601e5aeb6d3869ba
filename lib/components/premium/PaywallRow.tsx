import { Icon, IconTile, ListCard, ListRow } from '@/lib/components/ui';
import type { IconName } from '@/lib/theme/icons';
import { openPaywall } from '@/lib/utils/navigation';

interface PaywallRowProps {
  icon?: IconName;
  title: string;
  subtitle?: string;
}

/** A card of one row that opens the Paywall. */
export function PaywallRow({ icon = 'lock', title, subtitle }: PaywallRowProps) {
  return (
    <ListCard>
      <ListRow
        title={title}
        subtitle={subtitle}
        leading={<IconTile icon={icon} />}
        trailing={<Icon name="chevron-right" color="muted" />}
        onPress={openPaywall}
      />
    </ListCard>
  );
}

import { Icon, Spinner, Text, Touchable } from '@/lib/components/ui';
import type { IconName } from '@/lib/theme/icons';
import { FLOATING_STYLE } from '@/lib/theme/mapStyles';

interface MapButtonProps {
  icon: IconName;
  label: string;
  /** Replaces `label` for screen readers, where it does not name the action. */
  spokenLabel?: string;
  isLoading?: boolean;
  onPress?: () => void;
}

/** A pill that floats above the map. */
export function MapButton({
  icon,
  label,
  spokenLabel,
  isLoading = false,
  onPress,
}: MapButtonProps) {
  return (
    <Touchable
      aria-label={spokenLabel ?? label}
      aria-busy={isLoading}
      disabled={isLoading}
      className="mx-gutter my-1 min-h-11 flex-row items-center gap-2 self-center rounded-full border border-border bg-card px-4 py-1"
      style={FLOATING_STYLE}
      onPress={onPress}
    >
      {isLoading ? <Spinner /> : <Icon name={icon} size={18} color="accent" />}
      <Text variant="smallStrong" className="shrink">
        {label}
      </Text>
    </Touchable>
  );
}

import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import type { ColorToken } from '@/lib/theme/colors';
import type { IconName } from '@/lib/theme/icons';
import { useColors } from '@/lib/theme/useColors';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** A decorative icon. Screen readers skip it, so the control around it carries the label. */
export function Icon({ name, size = 20, color = 'foreground' }: IconProps) {
  const colors = useColors();
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={colors[color]} />;
}

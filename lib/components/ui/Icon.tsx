import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { StyleSheet } from 'react-native';

import { getDirection } from '@/lib/i18n';
import type { ColorToken } from '@/lib/theme/colors';
import { DIRECTIONAL_ICONS, type IconName } from '@/lib/theme/icons';
import { useColors } from '@/lib/theme/useColors';

import { UNSPOKEN_TEXT_PROPS } from './Text';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** A decorative icon. Screen readers skip it, so the control around it carries the label. */
export function Icon({ name, size = 20, color = 'foreground' }: IconProps) {
  const colors = useColors();
  const isMirrored = getDirection() === 'rtl' && DIRECTIONAL_ICONS.has(name);

  return (
    <MaterialCommunityIcons
      {...UNSPOKEN_TEXT_PROPS}
      name={name}
      size={size}
      color={colors[color]}
      style={isMirrored && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});

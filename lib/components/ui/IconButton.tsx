import { clsx } from 'clsx';
import { View } from 'react-native';

import type { ColorToken } from '@/lib/theme/colors';
import type { IconName } from '@/lib/theme/icons';

import { Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** Spoken by screen readers. */
  label: string;
  /** `overlay` is for use on a photo or a map. */
  variant?: 'plain' | 'overlay';
  color?: ColorToken;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  color = variant === 'overlay' ? 'white' : 'foreground',
  className,
  ...props
}: IconButtonProps) {
  return (
    <Touchable aria-label={label} className={clsx('h-11 w-11 p-0.5', className)} {...props}>
      <View
        className={clsx(
          'flex-1 items-center justify-center rounded-full',
          variant === 'overlay' && 'bg-scrim',
        )}
      >
        <Icon name={icon} size={23} color={color} />
      </View>
    </Touchable>
  );
}

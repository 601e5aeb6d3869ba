import { cva } from 'class-variance-authority';

import type { IconName } from '@/lib/theme/icons';

import { GradientFill } from './GradientFill';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const getButtonClasses = cva('flex-row items-center justify-center gap-2 overflow-hidden py-2', {
  variants: {
    variant: {
      primary: 'bg-primary',
      secondary: 'bg-raised',
      text: '',
      destructive: 'bg-negative',
    },
    size: { medium: 'min-h-11 rounded-xl px-3', large: 'min-h-[52px] rounded-[14px] px-4' },
    disabled: { true: 'opacity-50' },
  },
});

const LABEL_COLORS = {
  primary: 'white',
  secondary: 'foreground',
  text: 'accent',
  destructive: 'white',
} as const;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  variant?: keyof typeof LABEL_COLORS;
  size?: 'medium' | 'large';
  isLoading?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'large',
  isLoading = false,
  disabled,
  className,
  ...props
}: ButtonProps) {
  const color = LABEL_COLORS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      className={getButtonClasses({ variant, size, disabled, className })}
      {...props}
    >
      {variant === 'primary' && <GradientFill />}
      {isLoading ? <Spinner color={color} /> : icon && <Icon name={icon} color={color} />}
      <Text
        variant={size === 'large' ? 'bodyStrong' : 'smallStrong'}
        color={color}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Touchable>
  );
}

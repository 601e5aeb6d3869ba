import { cva } from 'class-variance-authority';
import { View } from 'react-native';

import type { IconName } from '@/lib/theme/icons';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const getChipClasses = cva(
  'min-h-8 flex-row items-center justify-center gap-1.5 rounded-full border',
  {
    variants: {
      variant: { filled: 'px-3.5 py-2', outlined: 'px-3 py-[5px]' },
      isSelected: { true: 'border-primary bg-primary' },
      disabled: { true: 'opacity-60' },
    },
    compoundVariants: [
      { variant: 'filled', isSelected: false, className: 'border-border bg-card' },
      { variant: 'outlined', isSelected: false, className: 'border-outline' },
    ],
  },
);

interface ChipProps extends Omit<TouchableProps, 'children' | 'className'> {
  label: string;
  icon?: IconName;
  trailingIcon?: IconName;
  variant?: 'filled' | 'outlined';
  isSelected?: boolean;
  /** Leaves `label` to screen readers. */
  isIconOnly?: boolean;
}

/** A pill inside a 44-point target. Pass `role="checkbox"` for one that toggles. */
export function Chip({
  label,
  icon,
  trailingIcon,
  variant = 'filled',
  isSelected = false,
  isIconOnly = false,
  ...props
}: ChipProps) {
  const color = isSelected ? 'white' : 'foreground';

  return (
    <Touchable
      aria-label={label}
      aria-checked={props.role ? isSelected : undefined}
      className="min-h-11 min-w-11 max-w-full justify-center py-0.5"
      {...props}
    >
      <View className={getChipClasses({ variant, isSelected, disabled: props.disabled })}>
        {icon && <Icon name={icon} size={16} color={color} />}
        {!isIconOnly && (
          <Text variant="smallStrong" color={color} className="shrink">
            {label}
          </Text>
        )}
        {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
      </View>
    </Touchable>
  );
}

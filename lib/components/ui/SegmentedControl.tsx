import { clsx } from 'clsx';
import { View } from 'react-native';

import type { IconName } from '@/lib/theme/icons';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Segment<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface SegmentedControlProps<Value> {
  /** Names the choice for screen readers. */
  label: string;
  segments: Segment<Value>[];
  value: Value;
  /** Leaves the segments' labels to screen readers. */
  isIconOnly?: boolean;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  segments,
  value,
  isIconOnly = false,
  onChange,
}: SegmentedControlProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-xl bg-raised px-[3px]">
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        const color = isSelected ? 'foreground' : 'muted';
        return (
          <Touchable
            key={segment.value}
            role="radio"
            aria-label={segment.label}
            aria-checked={isSelected}
            className="min-h-11 min-w-11 shrink grow py-[3px]"
            onPress={() => onChange(segment.value)}
          >
            <View
              className={clsx(
                'grow flex-row items-center justify-center gap-1.5 rounded-[9px] px-2.5 py-1',
                isSelected ? 'bg-selected' : 'bg-raised',
              )}
            >
              {segment.icon && (
                <Icon name={segment.icon} size={isIconOnly ? 20 : 16} color={color} />
              )}
              {!isIconOnly && (
                <Text variant="smallStrong" color={color} className="shrink text-center">
                  {segment.label}
                </Text>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

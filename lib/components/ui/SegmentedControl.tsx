import { clsx } from 'clsx';
import { View } from 'react-native';

import type { IconName } from '@/lib/theme/icons';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TONE_CLASSES = { positive: 'bg-positive', negative: 'bg-negative' };

interface Segment<Value> {
  value: Value;
  label: string;
  /** Replaces `label` for screen readers, where a screen repeats the control. */
  spokenLabel?: string;
  icon?: IconName;
  /** Colours the segment while it is selected. */
  tone?: keyof typeof TONE_CLASSES;
}

interface SegmentedControlProps<Value> {
  /** Names the choice for screen readers. */
  label: string;
  segments: Segment<Value>[];
  value: Value;
  /** Reduces the padding, so that many segments fit a narrow phone. */
  isDense?: boolean;
  /** Leaves the segments' labels to screen readers. */
  isIconOnly?: boolean;
  /** Moves segments to another line, where large text would otherwise break their words. */
  canWrap?: boolean;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  segments,
  value,
  isDense = false,
  isIconOnly = false,
  canWrap = false,
  onChange,
}: SegmentedControlProps<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className={clsx('flex-row rounded-xl bg-raised px-[3px]', canWrap && 'flex-wrap')}
    >
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        const selectedClass = segment.tone ? TONE_CLASSES[segment.tone] : 'bg-selected';
        const selectedColor = segment.tone ? 'white' : 'foreground';
        const color = isSelected ? selectedColor : 'muted';
        return (
          <Touchable
            key={segment.value}
            role="radio"
            aria-label={segment.spokenLabel ?? segment.label}
            aria-checked={isSelected}
            className="min-h-11 min-w-11 shrink grow py-[3px]"
            onPress={() => onChange(segment.value)}
          >
            <View
              className={clsx(
                'grow flex-row items-center justify-center gap-1.5 rounded-[9px] py-1',
                isDense ? 'px-1' : 'px-2.5',
                isSelected ? selectedClass : 'bg-raised',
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

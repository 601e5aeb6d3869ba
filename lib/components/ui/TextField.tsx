import { clsx } from 'clsx';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps, View } from 'react-native';

import { getDirection, getLanguage } from '@/lib/i18n';
import type { IconName } from '@/lib/theme/icons';
import { getFontStyle, getMaxFontScale } from '@/lib/theme/typography';
import { useColors } from '@/lib/theme/useColors';

import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur' | 'className'> {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  icon?: IconName;
  error?: string;
}

export function TextField({ label, icon, error, ...props }: TextFieldProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const validBorder = isFocused ? 'border-accent' : 'border-outline';

  return (
    <View className="gap-1.5">
      <Text aria-hidden variant="smallStrong" color="muted">
        {label}
      </Text>
      <View
        className={clsx(
          'flex-row items-center gap-2.5 rounded-[14px] border bg-card px-3.5',
          error ? 'border-danger' : validBorder,
        )}
      >
        {icon && <Icon name={icon} color="muted" />}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={getMaxFontScale('body')}
          placeholderTextColor={colors.muted}
          cursorColor={colors.accent}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          textAlignVertical={props.multiline ? 'top' : 'center'}
          className={clsx(
            'min-w-0 flex-1 py-3 text-foreground',
            props.multiline ? 'max-h-40 min-h-24' : 'min-h-[50px]',
          )}
          // Unlike `Text`, a `TextInput` does not mirror its alignment.
          style={[
            getFontStyle('body', getLanguage()),
            { textAlign: getDirection() === 'rtl' ? 'right' : 'left' },
          ]}
          {...props}
        />
        {props.value !== '' && !props.multiline && (
          <IconButton
            icon="close-circle"
            color="muted"
            label={t('common.clearText')}
            className="-mx-2.5"
            onPress={() => props.onChangeText('')}
          />
        )}
      </View>
      {error ? <FieldError message={error} /> : null}
    </View>
  );
}

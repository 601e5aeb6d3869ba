import { cva, type VariantProps } from 'class-variance-authority';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

const getTextClasses = cva('', {
  variants: {
    variant: {
      display: 'font-extrabold text-[34px] leading-[42px]',
      title: 'font-extrabold text-[30px] leading-[38px]',
      heading: 'font-extrabold text-[24px] leading-[32px]',
      statement: 'font-bold text-[22px] leading-[30px]',
      subheading: 'font-bold text-[18px] leading-[24px]',
      bodyLarge: 'font-regular text-[18px] leading-[28px]',
      body: 'font-regular text-[16px] leading-[24px]',
      bodyStrong: 'font-semibold text-[16px] leading-[24px]',
      small: 'font-regular text-[14px] leading-[20px]',
      smallStrong: 'font-semibold text-[14px] leading-[20px]',
      caption: 'font-regular text-[12px] leading-[16px]',
      captionStrong: 'font-semibold text-[12px] leading-[16px]',
    },
    color: {
      foreground: 'text-foreground',
      muted: 'text-muted',
      accent: 'text-accent',
      success: 'text-success',
      warning: 'text-warning',
      danger: 'text-danger',
      white: 'text-white',
    },
  },
  defaultVariants: { variant: 'body', color: 'foreground' },
});

export type TextProps = NativeTextProps & VariantProps<typeof getTextClasses>;
export type TextColor = NonNullable<TextProps['color']>;

export const MAX_FONT_SCALE = 2;

export function Text({ variant, color, className, ...props }: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={getTextClasses({ variant, color, className })}
      {...props}
    />
  );
}

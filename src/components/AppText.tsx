import {clsx} from 'clsx';
import {createContext, type ReactElement, useContext} from 'react';
import {Text, type TextProps} from 'react-native';

const WEIGHT_CLASSES = {
  regular: 'font-regular',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
};
type TextWeight = keyof typeof WEIGHT_CLASSES;

const VARIANTS = {
  hero: {sizeClass: 'text-[64px] leading-[80px]', weight: 'bold', maxScale: 1.2},
  display: {sizeClass: 'text-[36px] leading-[44px]', weight: 'bold', maxScale: 1.4},
  title: {sizeClass: 'text-[24px] leading-[32px]', weight: 'bold', maxScale: 1.6},
  subtitle: {sizeClass: 'text-[20px] leading-[28px]', weight: 'bold', maxScale: 1.8},
  heading: {sizeClass: 'text-[16px] leading-[24px]', weight: 'semibold', maxScale: 2},
  lead: {sizeClass: 'text-[18px] leading-[27px]', weight: 'medium', maxScale: 2},
  reading: {sizeClass: 'text-[16px] leading-[24px]', weight: 'regular', maxScale: 2},
  label: {sizeClass: 'text-[14px] leading-[20px]', weight: 'semibold', maxScale: 2},
  body: {sizeClass: 'text-[14px] leading-[20px]', weight: 'regular', maxScale: 2},
  caption: {sizeClass: 'text-[12px] leading-[18px]', weight: 'regular', maxScale: 2},
} as const;

const TONE_CLASSES = {
  text: 'text-text',
  secondary: 'text-secondary',
  accent: 'text-accent',
  success: 'text-success',
  warning: 'text-warning',
  error: 'text-error',
  onPrimary: 'text-on-primary',
  ink: 'text-ink',
};

/** Lowers the largest font scale of the text inside artwork that has a fixed size. */
export const FontScaleLimitContext = createContext(Infinity);

export type TextVariant = keyof typeof VARIANTS;
export type TextTone = keyof typeof TONE_CLASSES;

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: TextTone;
  weight?: TextWeight;
  isHeading?: boolean;
}

/** All text in the app. `className` is for layout and alignment; size and color come from props. */
export function AppText({
  variant = 'body',
  tone = 'text',
  weight,
  isHeading = false,
  className,
  ...textProps
}: AppTextProps): ReactElement {
  const {sizeClass, weight: defaultWeight, maxScale} = VARIANTS[variant];
  const scaleLimit = useContext(FontScaleLimitContext);
  return (
    <Text
      role={isHeading ? 'heading' : undefined}
      maxFontSizeMultiplier={Math.min(maxScale, scaleLimit)}
      className={clsx(
        sizeClass,
        WEIGHT_CLASSES[weight ?? defaultWeight],
        TONE_CLASSES[tone],
        className,
      )}
      {...textProps}
    />
  );
}

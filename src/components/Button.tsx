import {clsx} from 'clsx';
import type {ReactElement} from 'react';
import {ActivityIndicator, Pressable, View} from 'react-native';
import {useTheme} from '../theme/useTheme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

const VARIANTS = {
  primary: {containerClass: 'border-transparent bg-primary', tone: 'onPrimary'},
  secondary: {containerClass: 'border-control', tone: 'text'},
  text: {containerClass: 'border-transparent', tone: 'accent'},
  danger: {containerClass: 'border-error bg-error-soft', tone: 'error'},
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers where the label alone is ambiguous. */
  'aria-label'?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  'aria-label': ariaLabel,
  className,
}: ButtonProps): ReactElement {
  const {colors} = useTheme();
  const {containerClass, tone} = VARIANTS[variant];
  return (
    <Pressable
      role="button"
      aria-label={ariaLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={onPress}
      className={clsx(
        'flex-row items-center justify-center gap-2 rounded-full border py-2 active:opacity-70',
        isCompact ? 'min-h-11 px-4' : 'min-h-12 px-5',
        containerClass,
        isDisabled && 'opacity-30',
        className,
      )}>
      {isLoading && (
        <View aria-hidden>
          <ActivityIndicator color={colors[tone]} />
        </View>
      )}
      {icon && !isLoading && <Icon name={icon} size={18} color={tone} />}
      <AppText variant="label" tone={tone} className="shrink text-center">
        {label}
      </AppText>
    </Pressable>
  );
}

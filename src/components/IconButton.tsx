import {clsx} from 'clsx';
import type {ReactElement} from 'react';
import {Pressable} from 'react-native';
import type {ColorName} from '../theme/colors';
import {Icon, type IconName} from './Icon';

const VARIANT_CLASSES = {
  plain: '',
  outline: 'border border-control',
  tonal: 'bg-track',
  primary: 'bg-primary',
};

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_CLASSES;
  color?: ColorName;
  size?: number;
  isFilled?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = variant === 'primary' ? 'onPrimary' : 'text',
  size = 44,
  isFilled,
  isDisabled = false,
  className,
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={{width: size, height: size}}
      className={clsx(
        'items-center justify-center rounded-full active:opacity-60',
        VARIANT_CLASSES[variant],
        isDisabled && 'opacity-30',
        className,
      )}>
      <Icon name={icon} color={color} size={Math.round(size * 0.45)} isFilled={isFilled} />
    </Pressable>
  );
}

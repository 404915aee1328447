import {clsx} from 'clsx';
import type {ReactElement} from 'react';
import {Pressable} from 'react-native';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  isSelected?: boolean;
  isDisabled?: boolean;
  /** Defaults to `checkbox` when `isSelected` is given, and to `button` otherwise. */
  role?: 'button' | 'checkbox' | 'radio';
  'aria-label'?: string;
}

export function Chip({
  label,
  onPress,
  icon,
  isSelected,
  isDisabled = false,
  role = isSelected === undefined ? 'button' : 'checkbox',
  'aria-label': ariaLabel,
}: ChipProps): ReactElement {
  const tone = isSelected ? 'onPrimary' : 'text';
  return (
    <Pressable
      role={role}
      aria-label={ariaLabel ?? label}
      aria-checked={role === 'button' ? undefined : Boolean(isSelected)}
      disabled={isDisabled}
      onPress={onPress}
      className={clsx(
        'min-h-11 min-w-11 max-w-full flex-row items-center justify-center gap-1.5 rounded-[22px] border px-4 py-2 active:opacity-70',
        isSelected ? 'border-primary bg-primary' : 'border-divider bg-surface',
        isDisabled && 'opacity-40',
      )}>
      {icon && <Icon name={icon} size={16} color={tone} />}
      <AppText weight="medium" tone={tone} className="shrink">
        {label}
      </AppText>
    </Pressable>
  );
}

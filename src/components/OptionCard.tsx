import {clsx} from 'clsx';
import type {ReactElement, ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import type {FillName} from '../theme/colors';
import {AppText} from './AppText';
import {CheckMark} from './CheckMark';
import type {IconName} from './Icon';
import {IconTile} from './IconTile';

interface OptionCardProps {
  title: string;
  description?: string;
  icon?: IconName;
  iconColor?: FillName;
  /** Takes the place of the icon, such as an Illustration. */
  leading?: ReactNode;
  /** Extra content under the description. */
  children?: ReactNode;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

/** A radio button as a card. Put the options in a View with the `radiogroup` role. */
export function OptionCard({
  title,
  description,
  icon,
  iconColor,
  leading,
  children,
  isSelected,
  isDisabled = false,
  onPress,
}: OptionCardProps): ReactElement {
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      className={clsx(
        'flex-row items-center gap-3 rounded-3xl border-2 bg-card p-4 active:opacity-70',
        isSelected ? 'border-accent' : 'border-card-border',
        isDisabled && 'opacity-40',
      )}>
      {icon ? <IconTile icon={icon} color={iconColor} size={44} /> : leading}
      <View className="flex-1">
        <AppText variant="heading">{title}</AppText>
        {description ? <AppText tone="secondary">{description}</AppText> : null}
        {children}
      </View>
      <CheckMark isChecked={isSelected} />
    </Pressable>
  );
}

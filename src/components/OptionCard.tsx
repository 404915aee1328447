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
  /** Extra content under the description. */
  children?: ReactNode;
  isSelected: boolean;
  onPress: () => void;
}

/** A radio button as a card. Put the options in a View with the `radiogroup` role. */
export function OptionCard({
  title,
  description,
  icon,
  iconColor,
  children,
  isSelected,
  onPress,
}: OptionCardProps): ReactElement {
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className={clsx(
        'flex-row items-center gap-3 rounded-3xl border-2 bg-card p-4 active:opacity-70',
        isSelected ? 'border-accent' : 'border-card-border',
      )}>
      {icon && <IconTile icon={icon} color={iconColor} size={44} />}
      <View className="flex-1">
        <AppText variant="heading">{title}</AppText>
        {description ? <AppText tone="secondary">{description}</AppText> : null}
        {children}
      </View>
      <CheckMark isChecked={isSelected} />
    </Pressable>
  );
}

import {clsx} from 'clsx';
import type {ReactElement, ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import {useTheme} from '../theme/useTheme';
import {RadialWash} from './RadialWash';

interface CardProps {
  children: ReactNode;
  isHighlighted?: boolean;
  /** Makes the whole card one button, so it must hold no other control. */
  onPress?: () => void;
  'aria-label'?: string;
  /** Use `rows` for a card of ListRow, Checkbox or SwitchRow, which bring their own spacing. */
  spacing?: keyof typeof SPACING_CLASSES;
  className?: string;
  testID?: string;
}

const SPACING_CLASSES = {regular: 'gap-3 p-4', rows: 'px-4 py-2', none: ''};

export function Card({
  children,
  isHighlighted = false,
  onPress,
  spacing = 'regular',
  className,
  ...viewProps
}: CardProps): ReactElement {
  const {colors} = useTheme();
  const style = {boxShadow: `2px 4px 10px ${colors.shadow}`};
  const classes = clsx(
    'rounded-3xl border bg-card',
    isHighlighted ? 'border-accent-border' : 'border-card-border',
    SPACING_CLASSES[spacing],
    className,
  );
  const highlight = isHighlighted && (
    <View className="absolute inset-0 overflow-hidden rounded-[23px]">
      <RadialWash
        spots={[
          {color: colors.violet, opacity: 0.24, x: 12, y: 108, radius: 80},
          {color: colors.lime, opacity: 0.2, x: 92, y: 108, radius: 68},
        ]}
      />
    </View>
  );

  if (onPress) {
    return (
      <Pressable
        role="button"
        onPress={onPress}
        style={style}
        className={clsx(classes, 'active:opacity-70')}
        {...viewProps}>
        {highlight}
        {children}
      </Pressable>
    );
  }
  return (
    <View
      role={viewProps['aria-label'] ? 'group' : undefined}
      style={style}
      className={classes}
      {...viewProps}>
      {highlight}
      {children}
    </View>
  );
}

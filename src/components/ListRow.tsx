import type {ReactElement, ReactNode} from 'react';
import {Pressable, View} from 'react-native';
import type {FillName} from '../theme/colors';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {IconTile} from './IconTile';
import {RowText} from './RowText';

interface ListRowProps {
  title: string;
  subtitle?: ReactNode;
  icon?: IconName;
  iconColor?: FillName;
  /** Takes the place of the icon, such as an Avatar. */
  leading?: ReactNode;
  value?: string;
  /** Takes the place of the chevron. In a pressable row it must not be a control. */
  trailing?: ReactNode;
  onPress?: () => void;
  hasChevron?: boolean;
  isDestructive?: boolean;
  'aria-label'?: string;
}

const ROW_CLASSES = 'min-h-14 flex-row items-center gap-3 py-2';

export function ListRow({
  title,
  subtitle,
  icon,
  iconColor,
  leading,
  value,
  trailing,
  onPress,
  hasChevron = Boolean(onPress) && !trailing,
  isDestructive = false,
  'aria-label': ariaLabel,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon ? <IconTile icon={icon} color={iconColor} /> : leading}
      <RowText
        title={title}
        subtitle={subtitle}
        weight="semibold"
        tone={isDestructive ? 'error' : 'text'}
      />
      {value ? (
        <AppText tone="secondary" className="max-w-[45%] text-right">
          {value}
        </AppText>
      ) : null}
      {trailing}
      {hasChevron && <Icon name="chevronRight" size={16} color="secondary" />}
    </>
  );
  if (!onPress) {
    return <View className={ROW_CLASSES}>{content}</View>;
  }
  return (
    <Pressable
      role="button"
      aria-label={ariaLabel}
      onPress={onPress}
      className={`${ROW_CLASSES} active:opacity-60`}>
      {content}
    </Pressable>
  );
}

import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import type {FillName} from '../theme/colors';
import {AppText} from './AppText';
import type {IconName} from './Icon';
import {IconTile} from './IconTile';

interface CardHeaderProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  iconColor?: FillName;
  /** Short secondary text at the end, such as "4 of 5". */
  detail?: string;
  trailing?: ReactNode;
}

export function CardHeader({
  title,
  subtitle,
  icon,
  iconColor,
  detail,
  trailing,
}: CardHeaderProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      {icon && <IconTile icon={icon} color={iconColor} />}
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <AppText variant="heading" isHeading className="shrink">
            {title}
          </AppText>
          {detail ? (
            <AppText tone="secondary" className="shrink">
              {detail}
            </AppText>
          ) : null}
        </View>
        {subtitle ? <AppText tone="secondary">{subtitle}</AppText> : null}
      </View>
      {trailing}
    </View>
  );
}

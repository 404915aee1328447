import type {ReactElement} from 'react';
import {View} from 'react-native';
import type {FillName} from '../theme/colors';
import {useTheme} from '../theme/useTheme';
import {Icon, type IconName} from './Icon';

interface IconTileProps {
  icon: IconName;
  color?: FillName;
  size?: number;
}

export function IconTile({icon, color = 'lavender', size = 36}: IconTileProps): ReactElement {
  const {colors} = useTheme();
  return (
    <View
      className="items-center justify-center"
      style={{width: size, height: size, borderRadius: size / 3, backgroundColor: colors[color]}}>
      <Icon name={icon} size={Math.round(size * 0.56)} color="ink" isFilled />
    </View>
  );
}

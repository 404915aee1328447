import type {ReactElement} from 'react';
import {View} from 'react-native';
import {AppText, type TextTone} from '../../components/AppText';
import {Icon, type IconName} from '../../components/Icon';
import type {ColorName} from '../../theme/colors';

interface StatusLineProps {
  icon: IconName;
  iconColor: ColorName;
  text: string;
  tone?: TextTone;
}

export function StatusLine({
  icon,
  iconColor,
  text,
  tone = 'secondary',
}: StatusLineProps): ReactElement {
  return (
    <View className="max-w-full flex-row gap-1">
      <View className="pt-0.5">
        <Icon name={icon} size={14} color={iconColor} isFilled />
      </View>
      <AppText variant="caption" tone={tone} className="shrink">
        {text}
      </AppText>
    </View>
  );
}

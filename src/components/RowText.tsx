import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {AppText, type TextTone} from './AppText';

interface RowTextProps {
  title: string;
  /** A string is shown as secondary text. */
  subtitle?: ReactNode;
  tone?: TextTone;
  weight?: 'medium' | 'semibold';
}

/** The flexible middle of a row. */
export function RowText({title, subtitle, tone, weight = 'medium'}: RowTextProps): ReactElement {
  return (
    <View className="flex-1">
      <AppText weight={weight} tone={tone}>
        {title}
      </AppText>
      {typeof subtitle === 'string' ? <AppText tone="secondary">{subtitle}</AppText> : subtitle}
    </View>
  );
}

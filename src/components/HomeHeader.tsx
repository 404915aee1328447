import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import type {LocalDate} from '../models/calendar';
import {AppText} from './AppText';

interface HomeHeaderProps {
  title: string;
  date?: LocalDate;
  /** The line above the title when there is no `date`. */
  eyebrow?: string;
  trailing?: ReactNode;
}

export function HomeHeader({title, date, eyebrow, trailing}: HomeHeaderProps): ReactElement {
  const topLine = date ? format(parseISO(date), 'EEEE, MMMM d') : eyebrow;
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        {topLine ? <AppText tone="secondary">{topLine}</AppText> : null}
        <AppText variant="title" isHeading>
          {title}
        </AppText>
      </View>
      {trailing}
    </View>
  );
}

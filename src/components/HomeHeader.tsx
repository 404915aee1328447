import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {formatDate} from '../domain/dateFormats';
import type {LocalDate} from '../models/calendar';
import {useIsNarrow, useScaledWidth} from '../theme/useScaledWidth';
import {AppText} from './AppText';

/** The scaled width below which `trailing` goes above the title. */
const MIN_INLINE_WIDTH = 280;

interface HomeHeaderProps {
  title: string;
  date?: LocalDate;
  /** The line above the title when there is no `date`. */
  eyebrow?: string;
  trailing?: ReactNode;
}

export function HomeHeader({title, date, eyebrow, trailing}: HomeHeaderProps): ReactElement {
  const topLine = date ? formatDate(date, 'longWithWeekday') : eyebrow;
  const isStacked = useScaledWidth() < MIN_INLINE_WIDTH;
  const isCompact = useIsNarrow() && !isStacked;
  return (
    <View className={isStacked ? 'flex-col-reverse' : 'flex-row items-center gap-2'}>
      <View className={isStacked ? 'w-full' : 'flex-1'}>
        {topLine ? <AppText tone="secondary">{topLine}</AppText> : null}
        <AppText variant={isCompact ? 'subtitle' : 'title'} isHeading>
          {title}
        </AppText>
      </View>
      <View className="flex-row items-center justify-end gap-2">{trailing}</View>
    </View>
  );
}

import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/Icon';
import {ProgressBar} from '../../../components/ProgressBar';
import {RATING_RANGE} from '../../../domain/limits';
import type {DailyScore} from '../../../domain/score';
import {useToday} from '../../../hooks/clock/useClock';
import {useRecord} from '../../../hooks/records/useRecords';
import type {LocalDate} from '../../../models/calendar';
import {type Area, AREAS, type CheckIn} from '../../../models/records';
import {useAreaNames} from '../../shared/useAreaNames';
import {PointsCard} from './PointsCard';

function AreaRating({area, checkIn}: {area: Area; checkIn: CheckIn}): ReactElement {
  const {t} = useTranslation();
  const name = useAreaNames()[area];
  const rating = checkIn[area];
  const note = checkIn.notes[area];
  return (
    <View className="gap-1">
      <View className="flex-row items-center gap-2">
        <Icon name={area} size={18} color={area} isFilled />
        <AppText weight="medium" className="flex-1">
          {name}
        </AppText>
        <View className="w-[38%]">
          <ProgressBar
            label={t('progress.day.checkIn.rating', {name, rating})}
            progress={rating / RATING_RANGE.max}
            color={area}
          />
        </View>
        <AppText variant="label" className="min-w-4 text-right">
          {rating}
        </AppText>
      </View>
      {note ? (
        <View className="ml-[26px] rounded-xl bg-track px-3 py-2">
          <AppText>{note}</AppText>
        </View>
      ) : null}
    </View>
  );
}

export function CheckInPoints({
  date,
  part,
}: {
  date: LocalDate;
  part: DailyScore['checkIn'];
}): ReactElement {
  const {t} = useTranslation();
  const isToday = useToday() === date;
  const checkIn = useRecord('checkIns', date);
  const explanation = checkIn
    ? t('progress.day.checkIn.done', {total: part.ratingTotal})
    : t(`progress.day.checkIn.${isToday ? 'pending' : 'none'}`);
  return (
    <PointsCard part="checkIn" points={part.points} explanation={explanation}>
      {checkIn && AREAS.map(area => <AreaRating key={area} area={area} checkIn={checkIn} />)}
    </PointsCard>
  );
}

import {useIsFocused} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../components/Card';
import {CardHeader} from '../../components/CardHeader';
import {Icon} from '../../components/Icon';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {useToday} from '../../hooks/clock/useClock';
import {useHasGratitude} from '../../hooks/journal/useGratitude';
import {useStoredValue} from '../../hooks/preferences/useStoredValue';
import {useDailyContent} from '../../hooks/today/useDailyContent';
import type {LocalDate} from '../../models/calendar';
import {GratitudeField} from '../journal/GratitudeField';
import {MorningReading} from './MorningReading';

/** Follows `hasGratitude`, but turns true only off screen, so that the saved entry stays in view. */
function useIsFinished(hasGratitude: boolean): boolean {
  const isFocused = useIsFocused();
  const [isFinished, setIsFinished] = useState(hasGratitude);
  if (isFinished !== hasGratitude && !(isFocused && hasGratitude)) {
    setIsFinished(hasGratitude);
  }
  return isFinished;
}

/** Folds once the gratitude is written, unless the athlete has opened or folded it by hand today. */
export function MorningStartCard(): ReactElement {
  const {t} = useTranslation();
  const today = useToday();
  const query = useDailyContent();
  const hasGratitude = useHasGratitude(today);
  const [choice, setChoice] = useStoredValue<{date: LocalDate; isFolded: boolean}>('morningStart');
  const isFinished = useIsFinished(hasGratitude);
  const isFolded = choice?.date === today ? choice.isFolded : isFinished;
  const title = t('today.morningStart.title');

  return (
    <Card aria-label={title} spacing={isFolded ? 'rows' : 'regular'}>
      {isFolded ? (
        <ListRow
          icon={hasGratitude ? 'check' : 'sun'}
          iconColor={hasGratitude ? 'lime' : 'yellow'}
          title={title}
          subtitle={query.data?.verseRef}
          aria-label={t('today.morningStart.expand')}
          trailing={<Icon name="chevronDown" size={18} color="secondary" />}
          onPress={() => setChoice({date: today, isFolded: false})}
        />
      ) : (
        <CardHeader
          icon="sun"
          iconColor="yellow"
          title={title}
          trailing={
            <IconButton
              icon="chevronUp"
              color="secondary"
              label={t('today.morningStart.fold')}
              onPress={() => setChoice({date: today, isFolded: true})}
              className="-my-1 -mr-3"
            />
          }
        />
      )}
      {/* Hidden instead of unmounted, so that folding keeps a gratitude in progress. */}
      <View className="gap-3" style={{display: isFolded ? 'none' : 'flex'}}>
        <MorningReading query={query} />
        <GratitudeField date={today} />
      </View>
    </Card>
  );
}

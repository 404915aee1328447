import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {ScoreRing} from '../../components/ScoreRing';
import {tallyCheckIns} from '../../domain/roster';
import {NO_VALUE_TEXT} from '../../domain/score';
import {useToday} from '../../hooks/clock/useClock';
import type {RosterAthlete} from '../../models/reports';
import {describeReportDay} from './athleteText';
import {StatusLine} from './StatusLine';

export function CheckInSummary({athletes}: {athletes: RosterAthlete[]}): ReactElement {
  const {t} = useTranslation();
  const today = useToday();
  const {checkedInCount, expectedCount, awayCount} = tallyCheckIns(athletes);
  const percentage = expectedCount > 0 ? Math.round((100 * checkedInCount) / expectedCount) : null;
  const reportDates = athletes.map(({summary}) => summary.today).sort();
  const tally = t('roster.summary.tally', {checkedInCount, expectedCount});
  const caption = t('roster.summary.caption', {
    day: describeReportDay(reportDates.pop() ?? today, today),
  });

  return (
    <Card isHighlighted aria-label={`${tally} ${caption}`}>
      <View className="flex-row items-center gap-4">
        <ScoreRing score={percentage} size={88}>
          <AppText variant="subtitle">
            {percentage === null ? NO_VALUE_TEXT : t('roster.summary.percentage', {percentage})}
          </AppText>
        </ScoreRing>
        <View className="flex-1">
          <AppText variant="subtitle">{tally}</AppText>
          <AppText tone="secondary">{caption}</AppText>
          {awayCount > 0 && (
            <StatusLine
              icon="away"
              iconColor="accent"
              text={t('roster.summary.away', {count: awayCount})}
            />
          )}
        </View>
      </View>
    </Card>
  );
}

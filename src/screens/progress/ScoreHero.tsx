import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {listWeekDates} from '../../domain/calendar';
import {formatScore} from '../../domain/score';
import {useToday} from '../../hooks/clock/useClock';
import {useDailyScore, useDaySummaries} from '../../hooks/progress/useScores';
import {AwayBanner} from '../seasons/AwayBanner';
import {describeScoreParts, ScoreDial} from './ScoreDial';
import {WeekStrip} from './WeekStrip';

export function ScoreHero(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const dailyScore = useDailyScore(today);
  const days = useDaySummaries(listWeekDates(today));

  return (
    <>
      <AwayBanner />
      <View>
        <Card
          isHighlighted
          onPress={() => navigation.navigate('Progress')}
          aria-label={t('progress.hero.label', {
            score: formatScore(dailyScore.score),
            parts: describeScoreParts(t, dailyScore),
          })}>
          <ScoreDial dailyScore={dailyScore} caption={t('progress.hero.today')} />
          <WeekStrip days={days} />
        </Card>
        {/* Rotated, because the icon is an exclamation mark and would read as a warning. */}
        <View className="absolute right-1 top-0" style={{transform: [{rotate: '180deg'}]}}>
          <IconButton
            icon="info"
            color="secondary"
            label={t('progress.hero.explain')}
            onPress={() => navigation.navigate('DayDetail', {date: today})}
          />
        </View>
      </View>
    </>
  );
}

import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';
import {TrialBanner} from '../billing/TrialBanner';
import {ConnectCard} from '../connections/ConnectCard';
import {ConsentBanner} from '../families/ConsentBanner';
import {FuelCard} from '../fuel/FuelCard';
import {WeekGoalCard} from '../goals/WeekGoalCard';
import {SupportCard} from '../mindset/SupportCard';
import {UnreadNotes} from '../notes/UnreadNotes';
import {ScoreHero} from '../progress/ScoreHero';
import {RoutineCards} from '../routines/RoutineCards';
import {DayStatusCard} from '../seasons/DayStatusCard';
import {WeeklyReviewCard} from '../seasons/WeeklyReviewCard';
import {TrainingCard} from '../training/TrainingCard';

export function TodayScreen(): ReactElement {
  return (
    <Screen>
      <ConsentBanner />
      <ScoreHero />
      <UnreadNotes />
      <SupportCard />
      <WeeklyReviewCard />
      <RoutineCards />
      <TrainingCard />
      <FuelCard />
      <DayStatusCard />
      <WeekGoalCard />
      <ConnectCard />
      <TrialBanner />
    </Screen>
  );
}

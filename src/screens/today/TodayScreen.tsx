import type {ReactElement} from 'react';
import {Screen} from '../../components/Screen';
import {usePullToRefresh} from '../../hooks/sync/usePullToRefresh';
import {TrialBanner} from '../billing/TrialBanner';
import {DailyStandard} from '../checkIn/DailyStandard';
import {FinishYesterdayCard} from '../checkIn/FinishYesterdayCard';
import {ConnectCard} from '../connections/ConnectCard';
import {LinkNotices} from '../connections/LinkNotices';
import {ConsentBanner} from '../families/ConsentBanner';
import {FuelCard} from '../fuel/FuelCard';
import {WeekGoalCard} from '../goals/WeekGoalCard';
import {SupportCard} from '../mindset/SupportCard';
import {UnreadNotes} from '../notes/UnreadNotes';
import {ScoreHero} from '../progress/ScoreHero';
import {NotificationsOffBanner} from '../reminders/NotificationsOffBanner';
import {RoutineCards} from '../routines/RoutineCards';
import {DayStatusCard} from '../seasons/DayStatusCard';
import {WeeklyReviewCard} from '../seasons/WeeklyReviewCard';
import {TrainingCard} from '../training/TrainingCard';
import {SyncStatus} from './SyncStatus';
import {TimeZoneBanner} from './TimeZoneBanner';
import {TodayHeader} from './TodayHeader';
import {WithMorningStart} from './WithMorningStart';

/** Each card reads its own data, so that a change in one re-renders no other. */
export function TodayScreen(): ReactElement {
  return (
    <Screen {...usePullToRefresh()}>
      <TodayHeader />
      <SyncStatus />
      <TimeZoneBanner />
      <ConsentBanner />
      <ScoreHero />
      <LinkNotices />
      <UnreadNotes />
      <FinishYesterdayCard visibleWhen="missed" />
      <WithMorningStart>
        <DailyStandard />
        <SupportCard />
        <NotificationsOffBanner isDismissible />
        <WeeklyReviewCard />
        <RoutineCards />
      </WithMorningStart>
      <TrainingCard />
      <FuelCard />
      <WeekGoalCard />
      <DayStatusCard />
      <FinishYesterdayCard visibleWhen="settled" />
      <ConnectCard />
      <TrialBanner />
    </Screen>
  );
}

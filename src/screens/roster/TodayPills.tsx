import type {ReactElement} from 'react';
import {DayStatusPill} from '../../components/DayStatusPill';
import {Pill} from '../../components/Pill';
import {isAway} from '../../domain/roster';
import {useToday} from '../../hooks/clock/useClock';
import type {RosterAthlete} from '../../models/reports';
import {describeCheckIn} from './athleteText';

function CheckInPill({athlete}: {athlete: RosterAthlete}): ReactElement {
  const label = describeCheckIn(athlete, useToday());
  if (athlete.summary.checkedInToday) {
    return <Pill label={label} icon="success" tone="success" className="max-w-full" />;
  }
  return isAway(athlete) ? (
    <Pill label={label} icon="away" tone="accent" className="max-w-full" />
  ) : (
    <Pill label={label} icon="clock" className="max-w-full" />
  );
}

/** The athlete's check-in state and day status. The parent View lays the pills out. */
export function TodayPills({athlete}: {athlete: RosterAthlete}): ReactElement {
  const {dayStatus, awayUntil, checkedInToday} = athlete.summary;
  return (
    <>
      <CheckInPill athlete={athlete} />
      {dayStatus && <DayStatusPill status={dayStatus} />}
      {awayUntil && checkedInToday && <DayStatusPill status="away" />}
    </>
  );
}

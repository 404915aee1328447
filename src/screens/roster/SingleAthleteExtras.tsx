import type {ReactElement} from 'react';
import {useAthleteDetail} from '../../hooks/roster/useAthleteDetail';
import {AthleteNoteCard} from '../athleteDetail/AthleteNoteCard';
import {PromptCard} from '../athleteDetail/PromptCard';

/** Brings tonight's prompt and the composer to the home of a parent with one athlete. */
export function SingleAthleteExtras({athleteId}: {athleteId: string}): ReactElement | null {
  const {data: athlete} = useAthleteDetail(athleteId);
  if (!athlete) {
    return null;
  }
  return (
    <>
      <PromptCard prompt={athlete.prompt} />
      <AthleteNoteCard athlete={athlete} />
    </>
  );
}

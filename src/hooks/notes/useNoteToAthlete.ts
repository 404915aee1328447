import {sendNote} from '../../services/api/notes';
import {ATHLETE_DRAFT_PREFIX, type NoteDraft, useNoteDraft} from './useNoteDraft';

export function useNoteToAthlete(athleteId: string, onSent: () => void): NoteDraft {
  return useNoteDraft(
    ATHLETE_DRAFT_PREFIX + athleteId,
    (client, note) => sendNote(client, {...note, athleteId}),
    onSent,
  );
}

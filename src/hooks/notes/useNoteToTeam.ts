import type {Schemas} from '../../models/api';
import {sendTeamNote} from '../../services/api/teams';
import {type NoteDraft, TEAM_DRAFT_PREFIX, useNoteDraft} from './useNoteDraft';

export function useNoteToTeam(
  teamId: string,
  onSent: (result: Schemas['TeamNoteResult']) => void,
): NoteDraft {
  return useNoteDraft(
    TEAM_DRAFT_PREFIX + teamId,
    (client, note) => sendTeamNote(client, teamId, note),
    onSent,
  );
}

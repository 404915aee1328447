import {useMutation} from '@tanstack/react-query';
import type {AxiosInstance} from 'axios';
import {t} from 'i18next';
import {useState} from 'react';
import {createTextSchema} from '../../domain/fields';
import {MAX_NOTE_LENGTH} from '../../domain/limits';
import type {NoteContent} from '../../models/links';
import {hasErrorCode} from '../../services/api/client';
import {createRecordId} from '../../services/recordId';
import {getErrorMessage} from '../errors/getErrorMessage';
import {useStoredValue} from '../preferences/useStoredValue';
import {useUserScope} from '../session/useUserScope';

export const ATHLETE_DRAFT_PREFIX = 'noteDraft/athlete/';
export const TEAM_DRAFT_PREFIX = 'noteDraft/team/';

const bodySchema = createTextSchema({maxLength: MAX_NOTE_LENGTH, isOptional: true});

export interface NoteDraft {
  body: string;
  /** Why the draft cannot be sent, or why the last attempt failed. */
  error: string | undefined;
  isSending: boolean;
  setBody(body: string): void;
  send(): void;
}

function describeFailure(error: Error): string {
  return getErrorMessage(error, {
    unreachable: t('roster.composer.unconfirmed'),
    note_id_conflict: t('roster.composer.earlierVersionSent'),
    notes_stopped: t('roster.composer.stopped'),
    entitlement_required: t('billing.readOnly.notes'),
  });
}

/**
 * A draft stored under `draftName` together with its note id. The server ignores a repeated id, so
 * a retry never sends twice, even after a restart.
 */
export function useNoteDraft<Result>(
  draftName: string,
  request: (client: AxiosInstance, note: NoteContent) => Promise<Result>,
  onSent: (result: Result) => void,
): NoteDraft {
  const {apiClient, queryClient, valueStore} = useUserScope();
  const [draft, setDraft] = useStoredValue<NoteContent>(draftName);
  const [isEmptyErrorShown, setIsEmptyErrorShown] = useState(false);
  const body = draft?.body ?? '';
  const validation = bodySchema.safeParse(body);

  /** Clears the draft if it is still `sentBody`. Any other text is kept, under a new id. */
  function releaseNoteId(sentBody: string | null): void {
    const latest = valueStore.getState().values[draftName] as NoteContent | undefined;
    const hasUnsentText = latest && latest.body.trim() !== sentBody;
    setDraft(hasUnsentText ? {id: createRecordId(), body: latest.body} : undefined);
  }

  const sending = useMutation({
    mutationFn: (note: NoteContent) => request(apiClient, note),
    onSuccess(result, note) {
      releaseNoteId(note.body);
      void queryClient.invalidateQueries({queryKey: ['notes']});
      onSent(result);
    },
    onError(error) {
      if (hasErrorCode(error, 'note_id_conflict')) {
        releaseNoteId(null);
      } else if (hasErrorCode(error, 'entitlement_required')) {
        void queryClient.invalidateQueries({queryKey: ['entitlement']});
      }
    },
  });

  function getError(): string | undefined {
    if (isEmptyErrorShown) {
      return t('roster.composer.empty');
    }
    return sending.error ? describeFailure(sending.error) : validation.error?.issues[0]?.message;
  }

  return {
    body,
    error: getError(),
    isSending: sending.isPending,
    setBody(newBody) {
      setDraft(newBody ? {id: draft?.id ?? createRecordId(), body: newBody} : undefined);
      setIsEmptyErrorShown(false);
      if (sending.isError) {
        sending.reset();
      }
    },
    send() {
      setIsEmptyErrorShown(validation.data === '');
      if (draft && validation.data) {
        sending.mutate({id: draft.id, body: validation.data});
      }
    },
  };
}

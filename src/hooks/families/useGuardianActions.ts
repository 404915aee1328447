import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {t} from 'i18next';
import type {Schemas} from '../../models/api';
import type {ChildCode, OtherAdult} from '../../models/families';
import type {InviteCode} from '../../models/links';
import {
  confirmChildEmail,
  createChildCode,
  createChildInvite,
  deleteChild,
  handOverChild,
  requestChildEmailCode,
  revokeChildSession,
} from '../../services/api/families';
import {useApiMutation} from '../session/useApiMutation';
import {useUserScope} from '../session/useUserScope';

export function useCreateChildCode(athleteId: string): UseMutationResult<ChildCode, Error, void> {
  return useApiMutation({request: client => createChildCode(client, athleteId), topics: []});
}

export function useCreateChildInvite(
  athleteId: string,
): UseMutationResult<InviteCode, Error, void> {
  return useApiMutation({
    request: client => createChildInvite(client, athleteId),
    topics: [],
    errorMessages: {limit_reached: t('connections.invite.limitReached')},
  });
}

/** Takes the id of the phone's session. */
export function useSignOutChildPhone(athleteId: string): UseMutationResult<void, Error, string> {
  return useApiMutation({
    request: (client, sessionId) => revokeChildSession(client, athleteId, sessionId),
    topics: ['links'],
  });
}

export function useHandOverChild(
  athleteId: string,
  onHandedOver: (newGuardian: OtherAdult) => void,
): UseMutationResult<void, Error, OtherAdult> {
  return useApiMutation({
    request: (client, parent) => handOverChild(client, athleteId, parent.linkId),
    topics: ['links'],
    onSuccess: (_result, parent) => onHandedOver(parent),
  });
}

export function useDeleteChild(
  athleteId: string,
  onDeleted: () => void,
): UseMutationResult<void, Error, void> {
  return useApiMutation({
    request: client => deleteChild(client, athleteId),
    topics: ['reports', 'links', 'entitlement'],
    onSuccess: onDeleted,
  });
}

export function useRequestChildEmailCode(
  athleteId: string,
): UseMutationResult<void, Error, string> {
  const {apiClient} = useUserScope();
  return useMutation({mutationFn: email => requestChildEmailCode(apiClient, athleteId, email)});
}

export function useConfirmChildEmail(
  athleteId: string,
  onConfirmed: () => void,
): UseMutationResult<void, Error, Schemas['ChildEmailConfirmation']> {
  const {apiClient, queryClient} = useUserScope();
  return useMutation({
    mutationFn: confirmation => confirmChildEmail(apiClient, athleteId, confirmation),
    onSuccess() {
      onConfirmed();
      void queryClient.invalidateQueries({queryKey: ['links']});
    },
  });
}

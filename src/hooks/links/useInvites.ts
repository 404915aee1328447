import {useQuery, type UseMutationResult} from '@tanstack/react-query';
import {t} from 'i18next';
import type {InviteCode} from '../../models/links';
import {cancelInvite, createInvite, fetchInvites} from '../../services/api/links';
import {useCurrentMinute} from '../clock/useClock';
import {useApiMutation} from '../session/useApiMutation';
import {useUserScope} from '../session/useUserScope';

/** Returns the athlete's unused codes. A cached code is dropped when it expires. */
export function useOpenInvites(): InviteCode[] {
  const {apiClient} = useUserScope();
  const {now} = useCurrentMinute();
  const {data = []} = useQuery({
    queryKey: ['links', 'invites'],
    queryFn: () => fetchInvites(apiClient),
  });
  return data.filter(invite => Date.parse(invite.expiresAt) > now.getTime());
}

export function useCreateInvite(): UseMutationResult<InviteCode, Error, void> {
  return useApiMutation({
    request: createInvite,
    topics: ['links'],
    errorMessages: {
      limit_reached: t('connections.invite.limitReached'),
      pro_cannot_link: t('connections.pro.message'),
    },
  });
}

export function useCancelInvite(): UseMutationResult<void, Error, string> {
  return useApiMutation({request: cancelInvite, topics: ['links']});
}

import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import type {InvitePreview} from '../../models/links';
import {previewInvite, redeemInvite} from '../../services/api/links';
import {useUserScope} from '../session/useUserScope';

/** Links to the athlete who made the code. With `requiresConsent`, the code is left unused. */
export function useEnterInviteCode(): UseMutationResult<InvitePreview, Error, string> {
  const {apiClient, queryClient} = useUserScope();
  return useMutation({
    async mutationFn(code) {
      const preview = await previewInvite(apiClient, code);
      if (!preview.requiresConsent) {
        await redeemInvite(apiClient, {code});
        void queryClient.invalidateQueries();
      }
      return preview;
    },
  });
}

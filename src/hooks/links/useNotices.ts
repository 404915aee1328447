import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import type {LinkNotice} from '../../models/links';
import {acknowledgeNotice, fetchNotices} from '../../services/api/links';
import {showErrorToast} from '../errors/showErrorToast';
import {useUserScope} from '../session/useUserScope';

const NOTICES_QUERY_KEY = ['links', 'notices'];

interface Notices {
  /** New links for an athlete, and removed links for a parent. */
  notices: LinkNotice[];
  dismissNotice(noticeId: string): void;
}

export function useNotices(): Notices {
  const {apiClient} = useUserScope();
  const queryClient = useQueryClient();
  const {data = []} = useQuery({
    queryKey: NOTICES_QUERY_KEY,
    queryFn: () => fetchNotices(apiClient),
  });
  const dismissal = useMutation({
    mutationFn: (noticeId: string) => acknowledgeNotice(apiClient, noticeId),
    onMutate: noticeId =>
      queryClient.setQueryData<LinkNotice[]>(NOTICES_QUERY_KEY, notices =>
        notices?.filter(notice => notice.id !== noticeId),
      ),
    onError: error => showErrorToast(error),
    onSettled: () => queryClient.invalidateQueries({queryKey: NOTICES_QUERY_KEY}),
  });
  return {notices: data, dismissNotice: dismissal.mutate};
}

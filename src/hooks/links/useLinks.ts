import {useQuery, type UseMutationResult, type UseQueryResult} from '@tanstack/react-query';
import type {Link} from '../../models/links';
import {fetchLinks, removeLink} from '../../services/api/links';
import {useApiMutation} from '../session/useApiMutation';
import {useUserScope} from '../session/useUserScope';

/** Returns the athlete's linked parents and coaches. */
export function useLinks(): UseQueryResult<Link[]> {
  const {apiClient} = useUserScope();
  return useQuery({queryKey: ['links', 'adults'], queryFn: () => fetchLinks(apiClient)});
}

/** For an athlete, or for a parent who removes a child's coach. Takes the link's id. */
export function useRemoveLink(): UseMutationResult<void, Error, string> {
  return useApiMutation({request: removeLink, topics: ['links', 'teams']});
}

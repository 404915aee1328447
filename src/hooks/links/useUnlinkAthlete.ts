import {type UseMutationResult, useQueryClient} from '@tanstack/react-query';
import {t} from 'i18next';
import type {RosterAthlete} from '../../models/reports';
import {removeLink} from '../../services/api/links';
import {ROSTER_QUERY_KEY} from '../roster/useRoster';
import {useApiMutation} from '../session/useApiMutation';

export function useUnlinkAthlete(
  {linkId, displayName}: RosterAthlete,
  onUnlinked: () => void,
): UseMutationResult<void, Error, void> {
  const queryClient = useQueryClient();
  return useApiMutation({
    request: client => removeLink(client, linkId),
    topics: ['reports', 'teams', 'entitlement'],
    errorMessages: {child_depends_on_parent: t('roster.link.childDepends', {name: displayName})},
    onSuccess() {
      onUnlinked();
      // Evicts the athlete's cache even if the refetch fails.
      queryClient.setQueryData<RosterAthlete[]>(ROSTER_QUERY_KEY, athletes =>
        athletes?.filter(athlete => athlete.linkId !== linkId),
      );
    },
  });
}

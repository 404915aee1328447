import type {UseMutationResult} from '@tanstack/react-query';
import {t} from 'i18next';
import {showToast} from '../../components/showToast';
import type {Schemas} from '../../models/api';
import type {Team} from '../../models/teams';
import {
  approveJoinRequests,
  closeSeason,
  deleteJoinRequest,
  removeTeamMember,
  rotateJoinCode,
} from '../../services/api/teams';
import {TEAM_DRAFT_PREFIX} from '../notes/useNoteDraft';
import {useStoredValue} from '../preferences/useStoredValue';
import {useApiMutation} from '../session/useApiMutation';

type ApprovalResult = Schemas['ApprovalResult'];

export function useRotateJoinCode(teamId: string): UseMutationResult<Team, Error, void> {
  return useApiMutation({request: client => rotateJoinCode(client, teamId), topics: ['teams']});
}

function describeApproval({approvedCount, refused}: ApprovalResult): string {
  const [refusal] = refused;
  if (!refusal) {
    return t('teams.requests.approved', {count: approvedCount});
  }
  const reason = refusal.error.code === 'parent_required' ? 'parentRequired' : 'refused';
  return t(`teams.requests.${reason}`, {count: refused.length});
}

/** Approves join requests by id. A request that the linking rules refuse stays pending. */
export function useApproveRequests(
  teamId: string,
): UseMutationResult<ApprovalResult, Error, string[]> {
  return useApiMutation({
    request: (client, requestIds: string[]) => approveJoinRequests(client, teamId, requestIds),
    topics: ['teams', 'reports', 'entitlement'],
    onSuccess: result =>
      showToast({
        message: describeApproval(result),
        tone: result.refused.length > 0 ? 'error' : 'success',
      }),
  });
}

export function useDeclineRequest(requestId: string): UseMutationResult<void, Error, void> {
  return useApiMutation({
    request: client => deleteJoinRequest(client, requestId),
    topics: ['teams'],
  });
}

export function useRemoveMember(
  teamId: string,
  athleteId: string,
): UseMutationResult<void, Error, void> {
  return useApiMutation({
    request: client => removeTeamMember(client, teamId, athleteId),
    topics: ['teams', 'reports', 'entitlement'],
  });
}

export function useCloseSeason(
  teamId: string,
  onClosed: (result: Schemas['ClosedSeason']) => void,
): UseMutationResult<Schemas['ClosedSeason'], Error, void> {
  const [, setNoteDraft] = useStoredValue(TEAM_DRAFT_PREFIX + teamId);
  return useApiMutation({
    request: client => closeSeason(client, teamId),
    topics: ['teams', 'reports', 'entitlement'],
    onSuccess(result) {
      setNoteDraft(undefined);
      onClosed(result);
    },
  });
}

import type {AxiosInstance} from 'axios';
import type {Schemas} from '../../models/api';
import type {NoteContent} from '../../models/links';
import type {Membership, Team, TeamPreview} from '../../models/teams';

export async function fetchTeams(client: AxiosInstance): Promise<Team[]> {
  return (await client.get<Schemas['TeamList']>('/teams')).data.teams;
}

export async function createTeam(client: AxiosInstance, name: string): Promise<Team> {
  return (await client.post<Team>('/teams', {name})).data;
}

export async function renameTeam(
  client: AxiosInstance,
  teamId: string,
  name: string,
): Promise<Team> {
  return (await client.patch<Team>(`/teams/${teamId}`, {name})).data;
}

export async function rotateJoinCode(client: AxiosInstance, teamId: string): Promise<Team> {
  return (await client.post<Team>(`/teams/${teamId}/rotate-code`)).data;
}

export async function approveJoinRequests(
  client: AxiosInstance,
  teamId: string,
  requestIds: string[],
): Promise<Schemas['ApprovalResult']> {
  const path = `/teams/${teamId}/approve`;
  return (await client.post<Schemas['ApprovalResult']>(path, {requestIds})).data;
}

/** Repeating a request with the same `id` and `body` sends nothing new. */
export async function sendTeamNote(
  client: AxiosInstance,
  teamId: string,
  note: NoteContent,
): Promise<Schemas['TeamNoteResult']> {
  return (await client.post<Schemas['TeamNoteResult']>(`/teams/${teamId}/notes`, note)).data;
}

export async function closeSeason(
  client: AxiosInstance,
  teamId: string,
): Promise<Schemas['ClosedSeason']> {
  return (await client.post<Schemas['ClosedSeason']>(`/teams/${teamId}/close`)).data;
}

/** The coach removes a member, or the member leaves. */
export async function removeTeamMember(
  client: AxiosInstance,
  teamId: string,
  athleteId: string,
): Promise<void> {
  await client.delete(`/teams/${teamId}/members/${athleteId}`);
}

export async function fetchMemberships(client: AxiosInstance): Promise<Membership[]> {
  return (await client.get<Schemas['MembershipList']>('/memberships')).data.memberships;
}

export async function previewTeam(client: AxiosInstance, code: string): Promise<TeamPreview> {
  return (await client.post<TeamPreview>('/join-requests/preview', {code})).data;
}

export async function createJoinRequest(client: AxiosInstance, code: string): Promise<Membership> {
  return (await client.post<Membership>('/join-requests', {code})).data;
}

/** The coach declines, or the athlete withdraws. */
export async function deleteJoinRequest(client: AxiosInstance, requestId: string): Promise<void> {
  await client.delete(`/join-requests/${requestId}`);
}

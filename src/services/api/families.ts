import type {AxiosInstance} from 'axios';
import type {Schemas} from '../../models/api';
import type {AgeCorrection, ChildCode, Family, NewChild} from '../../models/families';
import type {InviteCode} from '../../models/links';

export async function fetchFamily(client: AxiosInstance, athleteId: string): Promise<Family> {
  return (await client.get<Family>(`/athletes/${athleteId}/family`)).data;
}

export async function giveConsent(client: AxiosInstance, athleteId: string): Promise<void> {
  await client.post(`/athletes/${athleteId}/consent`);
}

export async function correctAge(
  client: AxiosInstance,
  athleteId: string,
  correction: AgeCorrection,
): Promise<void> {
  await client.put(`/athletes/${athleteId}/age`, correction);
}

export async function updateCoachNotes(
  client: AxiosInstance,
  athleteId: string,
  linkId: string,
  setting: Schemas['NotesSetting'],
): Promise<void> {
  await client.put(`/athletes/${athleteId}/links/${linkId}/notes`, setting);
}

export async function fetchChildren(client: AxiosInstance): Promise<Family[]> {
  return (await client.get<Schemas['FamilyList']>('/children')).data.children;
}

export async function createChild(client: AxiosInstance, child: NewChild): Promise<Family> {
  return (await client.post<Family>('/children', child)).data;
}

export async function deleteChild(client: AxiosInstance, athleteId: string): Promise<void> {
  await client.delete(`/children/${athleteId}`);
}

export async function createChildCode(
  client: AxiosInstance,
  athleteId: string,
): Promise<ChildCode> {
  return (await client.post<ChildCode>(`/children/${athleteId}/sign-in-code`)).data;
}

export async function revokeChildSession(
  client: AxiosInstance,
  athleteId: string,
  sessionId: string,
): Promise<void> {
  await client.delete(`/children/${athleteId}/sessions/${sessionId}`);
}

export async function createChildInvite(
  client: AxiosInstance,
  athleteId: string,
): Promise<InviteCode> {
  return (await client.post<InviteCode>(`/children/${athleteId}/invites`)).data;
}

/** Makes the parent of `linkId` the child's guardian. */
export async function handOverChild(
  client: AxiosInstance,
  athleteId: string,
  linkId: string,
): Promise<void> {
  await client.post(`/children/${athleteId}/hand-over`, {linkId});
}

export async function requestChildEmailCode(
  client: AxiosInstance,
  athleteId: string,
  email: string,
): Promise<void> {
  await client.post(`/children/${athleteId}/email-code`, {email});
}

export async function confirmChildEmail(
  client: AxiosInstance,
  athleteId: string,
  confirmation: Schemas['ChildEmailConfirmation'],
): Promise<void> {
  await client.put(`/children/${athleteId}/email`, confirmation);
}

import type {AxiosInstance} from 'axios';
import type {Schemas} from '../../models/api';
import type {InviteCode, InvitePreview, Link, LinkNotice} from '../../models/links';

export async function fetchInvites(client: AxiosInstance): Promise<InviteCode[]> {
  return (await client.get<Schemas['InviteList']>('/invites')).data.invites;
}

export async function createInvite(client: AxiosInstance): Promise<InviteCode> {
  return (await client.post<InviteCode>('/invites')).data;
}

export async function cancelInvite(client: AxiosInstance, inviteId: string): Promise<void> {
  await client.delete(`/invites/${inviteId}`);
}

/** Describes the athlete who made `code`, and leaves the code unused. */
export async function previewInvite(client: AxiosInstance, code: string): Promise<InvitePreview> {
  return (await client.post<InvitePreview>('/invites/preview', {code})).data;
}

export async function redeemInvite(
  client: AxiosInstance,
  request: Schemas['RedeemInviteRequest'],
): Promise<Link> {
  return (await client.post<Link>('/links', request)).data;
}

export async function fetchLinks(client: AxiosInstance): Promise<Link[]> {
  return (await client.get<Schemas['LinkList']>('/links')).data.links;
}

export async function updateLink(
  client: AxiosInstance,
  linkId: string,
  update: Schemas['LinkUpdate'],
): Promise<Link> {
  return (await client.patch<Link>(`/links/${linkId}`, update)).data;
}

export async function removeLink(client: AxiosInstance, linkId: string): Promise<void> {
  await client.delete(`/links/${linkId}`);
}

export async function fetchNotices(client: AxiosInstance): Promise<LinkNotice[]> {
  return (await client.get<Schemas['NoticeList']>('/notices')).data.notices;
}

export async function acknowledgeNotice(client: AxiosInstance, noticeId: string): Promise<void> {
  await client.delete(`/notices/${noticeId}`);
}

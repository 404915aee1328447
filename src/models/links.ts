import type {Schemas} from './api';

export type InviteCode = Schemas['InviteCode'];
export type InvitePreview = Schemas['InvitePreview'];
export type Link = Schemas['LinkDetails'];
export type LinkNotice = Schemas['LinkNotice'];
export type Note = Schemas['NoteDetails'];
export type NoteContent = Schemas['NoteContent'];
export type NotePage = Schemas['NotePage'];

import type {LocalDate} from '../models/calendar';
import {type Area, AREAS, type CheckIn} from '../models/records';
import {createTextSchema} from './fields';
import {MAX_AREA_NOTE_LENGTH} from './limits';

export const RATINGS = [1, 2, 3, 4, 5] as const;
export type Rating = (typeof RATINGS)[number];

export interface CheckInDraft {
  ratings: Partial<Record<Area, Rating>>;
  notes: Partial<Record<Area, string>>;
}

export const EMPTY_DRAFT: CheckInDraft = {ratings: {}, notes: {}};

const areaNoteSchema = createTextSchema({maxLength: MAX_AREA_NOTE_LENGTH, isOptional: true});

export function getAreaNoteError(note = ''): string | undefined {
  return areaNoteSchema.safeParse(note).error?.issues[0]?.message;
}

export function listUnratedAreas(draft: CheckInDraft): Area[] {
  return AREAS.filter(area => draft.ratings[area] === undefined);
}

export function canSaveDraft(draft: CheckInDraft): boolean {
  return (
    listUnratedAreas(draft).length === 0 && !AREAS.some(area => getAreaNoteError(draft.notes[area]))
  );
}

function trimNotes(notes: CheckIn['notes']): CheckInDraft['notes'] {
  return Object.fromEntries(
    AREAS.map(area => [area, notes[area]?.trim()]).filter(([, note]) => note),
  );
}

export function convertToDraft(checkIn: CheckIn): CheckInDraft {
  return {
    ratings: Object.fromEntries(AREAS.map(area => [area, checkIn[area]])),
    notes: trimNotes(checkIn.notes),
  };
}

export function hasDraftChanges(draft: CheckInDraft, checkIn: CheckIn): boolean {
  return AREAS.some(
    area =>
      draft.ratings[area] !== checkIn[area] ||
      (draft.notes[area] ?? '') !== (checkIn.notes[area] ?? ''),
  );
}

/** `draft` must satisfy `canSaveDraft`. */
export function convertToCheckIn(
  draft: CheckInDraft,
  date: LocalDate,
  completedAt: string,
): CheckIn {
  const ratings = draft.ratings as Record<Area, Rating>;
  return {date, ...ratings, notes: trimNotes(draft.notes), completedAt};
}

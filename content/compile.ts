import type {z} from 'zod';
import {findPassage} from './bible';
import {findMissingMonthDays} from './calendar';
import {findDuplicateErrors, type Occurrence} from './duplicates';
import {expandReference} from './reference';
import {
  type AreaPrompts,
  areaPromptsSchema,
  type Content,
  type ContentDay,
  daySchema,
  verseSchema,
  weekSchema,
} from './schema';
import type {SourceFile, Sources} from './sources';
import {balanceQuotationMarks} from './verseText';

interface LocatedDay {
  location: string;
  day: ContentDay;
}

const UNIQUE_FIELDS = ['monthDay', 'message', 'prayer', 'quote', 'prompt'] as const;

/** Returns the parsed value, or null after appending each validation issue to errors. */
function parseValue<T>(
  schema: z.ZodType<T>,
  value: unknown,
  location: string,
  errors: string[],
): T | null {
  const result = schema.safeParse(value);
  if (result.success) {
    return result.data;
  }
  for (const issue of result.error.issues) {
    errors.push([location, issue.path.join('.'), issue.message].filter(Boolean).join(': '));
  }
  return null;
}

function resolveVerse(verseRef: string, location: string, errors: string[]): string | null {
  const passage = findPassage(verseRef);
  if (passage === null) {
    errors.push(`${location}: verseRef: unknown reference "${verseRef}"`);
    return null;
  }
  const verse = balanceQuotationMarks(passage);
  return parseValue(verseSchema, verse, `${location}: verse ${verseRef}`, errors);
}

function compileWeek(file: SourceFile, errors: string[]): LocatedDay[] {
  const week = parseValue(weekSchema, file.json, file.name, errors);
  if (!week) {
    return [];
  }
  return week.days.flatMap(dayJson => {
    const location = `${file.name}, day ${dayJson.monthDay}`;
    const day = parseValue(daySchema, dayJson, location, errors);
    const verse = day && resolveVerse(day.verseRef, location, errors);
    if (!day || !verse) {
      return [];
    }
    return [{location, day: {...day, theme: week.theme, verse, quoteAuthor: null}}];
  });
}

function listDayOccurrences({location, day}: LocatedDay): Occurrence[] {
  return [
    ...expandReference(day.verseRef).map(value => ({location, field: 'verseRef', value})),
    ...UNIQUE_FIELDS.map(field => ({location, field, value: day[field]})),
  ];
}

function listAreaPromptOccurrences(areaPrompts: AreaPrompts, fileName: string): Occurrence[] {
  return Object.entries(areaPrompts).flatMap(([area, prompts]) =>
    prompts.map(value => ({location: `${fileName}, ${area}`, field: 'prompt', value})),
  );
}

/** Validates sources and joins the verse text. Throws one Error that lists a problem per line. */
export function compileContent({weekFiles, areaPromptsFile}: Sources): Content {
  const errors: string[] = [];
  const locatedDays = weekFiles.flatMap(file => compileWeek(file, errors));
  const {name, json} = areaPromptsFile;
  const areaPrompts = parseValue(areaPromptsSchema, json, name, errors);
  errors.push(
    ...findDuplicateErrors([
      ...locatedDays.flatMap(listDayOccurrences),
      ...(areaPrompts ? listAreaPromptOccurrences(areaPrompts, name) : []),
    ]),
  );
  if (!areaPrompts || errors.length > 0) {
    throw new Error(errors.join('\n'));
  }
  const days = locatedDays.map(({day}) => day);
  // Checked last, because an invalid day would also be reported as missing.
  const missingMonthDays = findMissingMonthDays(days.map(day => day.monthDay));
  if (missingMonthDays.length > 0) {
    throw new Error(`days/: no entry for monthDay ${missingMonthDays.join(', ')}`);
  }
  return {days, areaPrompts};
}

import {z} from 'zod';
import {MONTH_DAYS} from './calendar';
import {isWholeSentences} from './verseText';

/** Limits in code points. They keep Morning Start short enough for a small phone. */
const MAX_LENGTHS = {
  theme: 30,
  verse: 280,
  message: 320,
  prayer: 160,
  quote: 100,
  prompt: 140,
};

const MIN_AREA_PROMPT_COUNT = 6;

function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(1)
    .refine(text => [...text].length <= maxLength, `text exceeds ${maxLength} code points`);
}

export const verseSchema = createTextSchema(MAX_LENGTHS.verse).refine(
  isWholeSentences,
  'text must start with a capital letter and end with ".", "!" or "?"',
);

const promptSchema = createTextSchema(MAX_LENGTHS.prompt);

export const weekSchema = z.strictObject({
  theme: createTextSchema(MAX_LENGTHS.theme),
  // Days are parsed one at a time so that each error can name its monthDay.
  days: z
    .array(z.looseObject({monthDay: z.string()}))
    .min(1)
    .max(7),
});

export const daySchema = z.strictObject({
  monthDay: z.enum(MONTH_DAYS, 'expected a calendar day as MM-DD'),
  verseRef: z.string(),
  message: createTextSchema(MAX_LENGTHS.message),
  prayer: createTextSchema(MAX_LENGTHS.prayer),
  quote: createTextSchema(MAX_LENGTHS.quote),
  prompt: promptSchema,
});

export const areaPromptsSchema = z.record(
  z.enum(['physical', 'mental', 'spiritual', 'emotional', 'future']),
  z.array(promptSchema).min(MIN_AREA_PROMPT_COUNT),
);

export type AreaPrompts = z.infer<typeof areaPromptsSchema>;

export type ContentDay = z.infer<typeof daySchema> & {
  theme: string;
  verse: string;
  quoteAuthor: null;
};

export interface Content {
  days: ContentDay[];
  areaPrompts: AreaPrompts;
}

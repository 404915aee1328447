import {foldText} from './input';

/** The sports that onboarding offers and that have training suggestions. */
export const SPORTS = [
  'soccer',
  'basketball',
  'football',
  'volleyball',
  'baseball',
  'softball',
  'track',
  'crossCountry',
  'swimming',
  'tennis',
  'wrestling',
  'lacrosse',
  'hockey',
  'golf',
  'gymnastics',
  'cheer',
] as const;

export type Sport = (typeof SPORTS)[number];

/** Each pattern matches from the start of a word, in lower-case text without punctuation. */
const SPORT_PATTERNS: Record<Sport, RegExp> = {
  soccer: /\b(socc?[eo]r|fut(e?bol|sal)|association football)/,
  basketball: /\b(basket|b ?ball|hoops)/,
  football: /\b(foot ?ball|gridiron)/,
  volleyball: /\b(voll?ey|v ?ball)/,
  baseball: /\b(base ?ball|t(ee)? ?ball|little league)/,
  softball: /\b(soft ?ball|fast ?pitch)/,
  track: /\b(track|athletics|sprint|hurdl|t ?f\b)/,
  crossCountry: /\b(cross ?country|x ?country|xc\b|run(ning|ner)?$)/,
  swimming: /\bswim/,
  tennis: /\btenn?is/,
  wrestling: /\bwrestl/,
  lacrosse: /\b(lacross|lax\b)/,
  hockey: /\bhockey/,
  golf: /\bgolf/,
  gymnastics: /\b(gymnast|tumbling)/,
  cheer: /\b(cheer|danc)/,
};

/** Finds the sport in a profile's free text, such as "JV B-ball". Of several, the first named wins. */
export function matchSport(text: string): Sport | null {
  const words = foldText(text)
    .replace(/[^a-z]+/g, ' ')
    .trim();
  const matches = SPORTS.map(sport => ({sport, index: words.search(SPORT_PATTERNS[sport])}))
    .filter(match => match.index >= 0)
    .sort((first, second) => first.index - second.index);
  return matches[0]?.sport ?? null;
}

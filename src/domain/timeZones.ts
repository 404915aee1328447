import REGIONS_BY_ZONE from '../assets/timeZones.json';
import {foldText} from './input';

export interface TimeZone {
  /** The IANA name, such as America/New_York. */
  name: string;
  city: string;
  /** The country, and the part of it where it has several zones. Empty for an unlisted name. */
  region: string;
}

const regionsByZone: Record<string, string> = REGIONS_BY_ZONE;

/** Also accepts a name outside the list, such as an older alias that a phone reports. */
export function describeTimeZone(name: string): TimeZone {
  const city = name.slice(name.lastIndexOf('/') + 1).replaceAll('_', ' ');
  return {name, city, region: regionsByZone[name] ?? ''};
}

/** Splits `text` into lower-case words without accents or punctuation. */
function splitWords(text: string): string[] {
  return foldText(text)
    .split(/[\s/_,.()-]+/)
    .filter(Boolean);
}

/**
 * Lists the zones in which each word of `query` begins a word of the name or region. Those of
 * `firstNames` come first, and the rest are in order of city.
 */
export function searchTimeZones(query: string, firstNames: string[]): TimeZone[] {
  const queryWords = splitWords(query);
  const otherZones = Object.keys(regionsByZone)
    .filter(name => !firstNames.includes(name))
    .map(describeTimeZone)
    .sort((first, second) => (first.city < second.city ? -1 : 1));
  return [...[...new Set(firstNames)].map(describeTimeZone), ...otherZones].filter(zone => {
    const zoneWords = splitWords(`${zone.name} ${zone.region}`);
    return queryWords.every(queryWord => zoneWords.some(word => word.startsWith(queryWord)));
  });
}

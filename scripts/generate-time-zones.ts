// Writes the zones that Settings offers from the system's IANA database, which is in the public
// domain. The app needs its own list because Hermes has no `Intl.supportedValuesOf`.
// Run: npx tsx scripts/generate-time-zones.ts
import {readFileSync, writeFileSync} from 'node:fs';

const ZONE_DIRECTORY = '/usr/share/zoneinfo';
const OUTPUT_PATH = 'src/assets/timeZones.json';

function readTable(fileName: string): string[][] {
  return readFileSync(`${ZONE_DIRECTORY}/${fileName}`, 'utf8')
    .split('\n')
    .filter(line => line !== '' && !line.startsWith('#'))
    .map(line => line.split('\t'));
}

const countryNames = Object.fromEntries(readTable('iso3166.tab'));
const regionsByZone = Object.fromEntries(
  readTable('zone.tab').map(([countryCode = '', , zoneName, comment = '']) => {
    const country: string = countryNames[countryCode];
    const parts = comment.includes(country) ? [comment] : [country, comment];
    return [zoneName, parts.filter(Boolean).join(', ')];
  }),
);
writeFileSync(OUTPUT_PATH, `${JSON.stringify(regionsByZone, null, 2)}\n`);

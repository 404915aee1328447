export interface Occurrence {
  location: string;
  field: string;
  value: string;
}

function normalizeText(text: string): string {
  return text.toLowerCase().replace(/[^\p{L}\p{N}:]/gu, '');
}

/** Returns one error per repeated value of a field, ignoring case, spacing and punctuation. */
export function findDuplicateErrors(occurrences: Occurrence[]): string[] {
  const firstLocations = new Map<string, string>();
  const errors: string[] = [];
  for (const {location, field, value} of occurrences) {
    const key = `${field}:${normalizeText(value)}`;
    const firstLocation = firstLocations.get(key);
    if (firstLocation) {
      errors.push(`${location}: ${field}: "${value}" duplicates ${firstLocation}`);
    } else {
      firstLocations.set(key, location);
    }
  }
  return errors;
}

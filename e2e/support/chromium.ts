import {existsSync} from 'node:fs';
import path from 'node:path';

/** Returns the browser named by CHROMIUM_PATH, or else `chromium` on PATH. Exits without one. */
export function findChromium(): string {
  const candidates = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : (process.env.PATH ?? '')
        .split(path.delimiter)
        .map(directory => path.join(directory, 'chromium'));
  const executablePath = candidates.find(existsSync);
  if (!executablePath) {
    console.error('Chromium was not found. Install it, or set CHROMIUM_PATH to its executable.');
    process.exit(1);
  }
  return executablePath;
}

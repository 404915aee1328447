import {mkdirSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {compileContent} from './compile';
import {readSources} from './sources';

const OUTPUT_PATH = path.join(__dirname, 'build', 'content.json');

try {
  const content = compileContent(readSources(__dirname));
  mkdirSync(path.dirname(OUTPUT_PATH), {recursive: true});
  writeFileSync(OUTPUT_PATH, `${JSON.stringify(content, null, 2)}\n`);
  console.log(`Wrote ${content.days.length} days to ${path.relative('.', OUTPUT_PATH)}`);
} catch (error) {
  console.error(`Content build failed:\n${error instanceof Error ? error.message : error}`);
  process.exitCode = 1;
}

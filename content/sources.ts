import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';

export interface SourceFile {
  /** Path relative to the content directory, for error messages. */
  name: string;
  json: unknown;
}

export interface Sources {
  weekFiles: SourceFile[];
  areaPromptsFile: SourceFile;
}

function readSourceFile(contentDirectory: string, name: string): SourceFile {
  const text = readFileSync(path.join(contentDirectory, name), 'utf8');
  try {
    return {name, json: JSON.parse(text)};
  } catch (error) {
    throw new Error(`${name}: ${String(error)}`);
  }
}

export function readSources(contentDirectory: string): Sources {
  return {
    weekFiles: readdirSync(path.join(contentDirectory, 'days'))
      .filter(fileName => fileName.endsWith('.json'))
      .sort()
      .map(fileName => readSourceFile(contentDirectory, `days/${fileName}`)),
    areaPromptsFile: readSourceFile(contentDirectory, 'area-prompts.json'),
  };
}

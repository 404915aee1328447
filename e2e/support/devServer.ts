import {spawn} from 'node:child_process';
import {once} from 'node:events';
import path from 'node:path';
import {setTimeout as sleep} from 'node:timers/promises';
import type {AxiosInstance} from 'axios';
import {createApiClient} from '../../src/services/api/client';

export const RUN_PYTHON = path.resolve(__dirname, '../../scripts/run-python.sh');
const POLL_INTERVAL_MS = 200;

export interface DevServer {
  url: string;
  databaseName: string;
  /** An anonymous client, for the functions of dev/devApi.ts. */
  client: AxiosInstance;
  /** Returns everything that the server has printed so far. */
  getLog(): string;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

interface DevServerOptions {
  hasDemoData?: boolean;
  /** A database to use as it is. */
  databaseUrl?: string;
  /** The Python module to run. Another one must take the dev entry's options. */
  moduleName?: string;
}

/** Starts the server's dev entry, by default on a new, empty database of its own. */
export async function startDevServer(
  port: number,
  {hasDemoData = false, databaseUrl, moduleName = 'dev'}: DevServerOptions = {},
): Promise<DevServer> {
  const url = `http://127.0.0.1:${port}`;
  const databaseName = `fivefold_e2e_${port}`;
  const options = [
    '--port',
    String(port),
    ...(databaseUrl ? [] : ['--database', databaseName, '--reset']),
    ...(hasDemoData ? [] : ['--no-demo']),
  ];
  const env = {...process.env, DATABASE_URL: databaseUrl ?? process.env.DATABASE_URL};
  const child = spawn('bash', [RUN_PYTHON, '-m', moduleName, ...options], {env});
  // A test that times out during the start never gets to call `stop`.
  process.once('exit', () => child.kill('SIGKILL'));
  const exited = once(child, 'exit');
  let log = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', chunk => (log += chunk));
  }

  const client = createApiClient({apiUrl: url});
  const isHealthy = (): Promise<boolean> => client.get('/health').then(Boolean, () => false);
  while (!(await isHealthy())) {
    if (child.exitCode !== null) {
      throw new Error(`The server exited with code ${child.exitCode}:\n${log}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }

  return {
    url,
    databaseName,
    client,
    getLog: () => log,
    async stop(signal) {
      child.kill(signal);
      await exited;
    },
  };
}

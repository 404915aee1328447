import {execFile, execFileSync} from 'node:child_process';
import {chown, mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';

const runProgram = promisify(execFile);

function readOutput(program: string, ...args: string[]): string {
  return execFileSync(program, args, {encoding: 'utf8'}).trim();
}

/** PostgreSQL refuses to run as root, so root runs it as the `postgres` user. */
function findUnprivilegedUser(): {uid: number; gid: number} | undefined {
  const readId = (option: string): number => Number(readOutput('id', option, 'postgres'));
  return process.getuid?.() === 0 ? {uid: readId('-u'), gid: readId('-g')} : undefined;
}

/** A PostgreSQL cluster in a temporary directory. It listens only on a socket in that directory. */
export class TemporaryCluster {
  private readonly binDirectory = readOutput('pg_config', '--bindir');
  private readonly user = findUnprivilegedUser();

  private constructor(private readonly directory: string) {}

  static async start(): Promise<TemporaryCluster> {
    const directory = await mkdtemp(path.join(tmpdir(), 'fivefold-cluster-'));
    const cluster = new TemporaryCluster(directory);
    if (cluster.user) {
      await chown(directory, cluster.user.uid, cluster.user.gid);
    }
    await cluster.run('initdb', '--username=postgres', '--encoding=UTF8', '--no-sync');
    await cluster.startServer();
    return cluster;
  }

  /** Runs one of PostgreSQL's programs in the cluster's directory, with this cluster as default. */
  async run(program: string, ...args: string[]): Promise<void> {
    const {binDirectory, directory, user} = this;
    await runProgram(path.join(binDirectory, program), args, {
      ...user,
      cwd: directory,
      // Nothing is inherited, so that no PG* variable can name another cluster.
      env: {LC_ALL: 'C', PGDATA: `${directory}/data`, PGHOST: directory, PGUSER: 'postgres'},
    });
  }

  /** Returns the URL of a new, empty database. */
  async createDatabase(name: string): Promise<string> {
    await this.run('createdb', name);
    return `postgresql://postgres@/${name}?host=${this.directory}&port=5432`;
  }

  startServer(): Promise<void> {
    const options = `-c listen_addresses= -k ${this.directory}`;
    return this.run('pg_ctl', 'start', '--log=server.log', `--options=${options}`);
  }

  /** Stops without a checkpoint, so that the next start has to replay the write-ahead log. */
  crashServer(): Promise<void> {
    return this.run('pg_ctl', 'stop', '--mode=immediate');
  }

  async remove(): Promise<void> {
    try {
      await this.crashServer();
    } finally {
      await rm(this.directory, {recursive: true});
    }
  }
}

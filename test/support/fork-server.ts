import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import type { TestServer } from './server';

export interface ServerProcess {
  url: string;
  /** The largest resident set size so far, in bytes. */
  readPeakMemory(): Promise<number>;
  kill(): Promise<unknown>;
}

/** Starts another process of the same server, on the same database and files. */
export async function forkServer({ ports, blobDirectory }: TestServer): Promise<ServerProcess> {
  const argument = JSON.stringify({ settings: ports.settings, blobDirectory });
  const child = fork(join(__dirname, 'server-entry.ts'), [argument], { execArgv: ['--import', 'tsx'] });
  const [url] = (await once(child, 'message')) as [string];
  return {
    url,
    async readPeakMemory() {
      child.send('peak-memory');
      return ((await once(child, 'message')) as [number])[0];
    },
    kill() {
      child.kill('SIGKILL');
      return once(child, 'exit');
    },
  };
}

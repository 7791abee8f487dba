import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

/** Gives a jest file the real server. It has its own process, since jest-expo replaces globals that it needs. */
export function setUpServer(): { url: string } {
  const server = { url: '' };
  let child: ChildProcess;
  beforeAll(async () => {
    child = fork(join(__dirname, 'server-process.ts'), { execArgv: ['--import', 'tsx'] });
    [server.url] = await once(child, 'message');
  });
  afterAll(async () => {
    child.disconnect();
    await once(child, 'exit');
  });
  return server;
}

import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream';
import { dropDatabase, ensureDatabase } from '../../../dev/server/local-database';

const SERVER_PATH = join(__dirname, '../../../deploy/dist/server.mjs');
const HOST = '127.0.0.1';

async function startServerProcess(settings: Record<string, string>) {
  // Only PostgreSQL's own variables are inherited, so that a developer's shell cannot set up a real service.
  const postgresVariables = Object.entries(process.env).filter(([name]) => name.startsWith('PG'));
  const child = spawn(process.execPath, [SERVER_PATH], {
    env: { ...Object.fromEntries(postgresVariables), ...settings, HOST, PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitCode = once(child, 'close').then(([code]) => code);
  const logEntries = [];
  const port = await new Promise<number>((resolve, reject) => {
    exitCode.then((code) => reject(new Error(`The server exited with code ${code} before it listened`)));
    createInterface(child.stdout).on('line', (line) => {
      logEntries.push(JSON.parse(line));
      const match = line.match(/Server listening at http:\/\/[\d.]+:(\d+)/);
      if (match) resolve(Number(match[1]));
    });
  });
  return {
    port,
    logEntries,
    /** Resolves to the exit code. */
    stop(): Promise<number> {
      child.kill('SIGTERM');
      return exitCode;
    },
  };
}

/** Two built server processes on one new database, behind a load balancer that alternates connections. */
export async function startProductionCluster() {
  const databaseName = `family_vault_test_${randomBytes(8).toString('hex')}`;
  let connectionCount = 0;
  const balancer = createServer((socket) => {
    const { port } = processes[connectionCount++ % processes.length];
    pipeline(socket, connect(port, HOST), socket, () => undefined);
  });
  await once(balancer.listen(0, HOST), 'listening');
  const url = `http://localhost:${balancer.address().port}`;
  const settings = {
    PUBLIC_URL: url,
    DATABASE_URL: await ensureDatabase(databaseName),
    SERVER_SECRET: randomBytes(32).toString('base64'),
  };
  const processes = await Promise.all([startServerProcess(settings), startServerProcess(settings)]);
  return {
    url,
    processes,
    async close(): Promise<void> {
      balancer.close();
      await Promise.all(processes.map(({ stop }) => stop()));
      await dropDatabase(databaseName);
    },
  };
}

import { DAY_MS, noteKind } from '@vault/core';
import { confirmLegacyRelease } from '@vault/core/legacy';
import { createServer } from '@vault/server';
import { createDevicePool } from '../support/device';
import { setUpPlan } from '../support/legacy';
import { startTestServer } from '../support/server';
import { waitUntil } from '../support/wait';

// The server's clock stands still between steps, so that "a second before" is exact.
const START_TIME = Date.UTC(2027, 0, 1);
const clock = { time: START_TIME, getTime: () => clock.time };
const pool = createDevicePool(() => ({ url: server.url, getClockOffset: () => clock.time - Date.now() }));
let server;
let restartedServer;

beforeAll(async () => {
  server = await startTestServer({ ports: { clock } });
});

afterAll(async () => {
  await pool.closeDevices();
  await restartedServer?.fastify.close();
  await server.close();
});

async function restartServer() {
  await server.fastify.close();
  restartedServer = await createServer(server.ports);
  await restartedServer.fastify.listen({ host: 'localhost', port: Number(new URL(server.url).port) });
}

async function listNoteTextsAt(time, device) {
  clock.time = time;
  await restartedServer.runDueTasks();
  // The first request may reuse a connection to the stopped server.
  await waitUntil(() => device.sync());
  return device.session.records.list(noteKind).map(({ data }) => data.text);
}

test('with the owner gone and the server restarted on day 33, only the chosen records open, on day 37', async () => {
  const { ada, ben, plan } = await setUpPlan(pool);
  await ada.client.close();
  clock.time = START_TIME + 30 * DAY_MS;
  await confirmLegacyRelease(ben.session, plan.id);
  clock.time = START_TIME + 33 * DAY_MS;
  await restartServer();

  expect(await listNoteTextsAt(START_TIME + 37 * DAY_MS - 1_000, ben)).toEqual([]);
  expect(await listNoteTextsAt(START_TIME + 37 * DAY_MS, ben)).toEqual(['The will is in the desk']);
});

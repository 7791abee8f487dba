import { createDevicePool } from './device';
import { startTestServer, type TestServer, type TestServerOptions } from './server';

/** Gives a jest file one server, and closes each test's devices after it. */
export function setUpHarness(options?: TestServerOptions) {
  let server: TestServer;
  const pool = createDevicePool(() => server);
  beforeAll(async () => {
    server = await startTestServer(options);
  });
  afterEach(async () => {
    await pool.closeDevices();
    const PINO_ERROR_LEVEL = 50;
    expect(server.logLines.splice(0).filter((line) => JSON.parse(line).level >= PINO_ERROR_LEVEL)).toEqual([]);
  });
  afterAll(() => server.close());
  return {
    ...pool,
    get server() {
      return server;
    },
  };
}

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
    expect(server.takeErrorLogLines()).toEqual([]);
  });
  afterAll(() => server.close());
  return {
    ...pool,
    get server() {
      return server;
    },
  };
}

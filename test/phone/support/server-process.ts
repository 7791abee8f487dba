import { startTestServer } from '../../support/server';

void startTestServer().then((server) => {
  process.once('disconnect', () => void server.close());
  process.send(server.url);
});

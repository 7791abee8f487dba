import { fileURLToPath } from 'node:url';
import closeWithGrace from 'close-with-grace';
import { SettingsError } from './environment';
import { startProductionServer } from './production-server';
import { readSettings } from './settings';

const SHUTDOWN_TIMEOUT_MS = 25_000;
/** The build puts the web app beside the bundle of this file. */
const WEB_DIRECTORY = fileURLToPath(new URL('web', import.meta.url));

try {
  const server = await startProductionServer(readSettings(process.env), WEB_DIRECTORY);
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: server.log }, async ({ err, signal }) => {
    if (err) server.log.error({ err }, 'Shutting down after an uncaught error');
    else server.log.info({ signal }, 'Shutting down');
    await server.close();
  });
} catch (error) {
  console.error(error instanceof SettingsError ? error.message : error);
  process.exit(1);
}

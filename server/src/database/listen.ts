import pg from 'pg';
import type { ServerContext } from '../context';

const RECONNECT_DELAY_MS = 1_000;

interface ChannelListener {
  onNotification(payload: string): void;
  /** PostgreSQL does not queue notifications for a disconnected listener. */
  onReconnect(): void;
}

/** Keeps one connection listening to `channel`. Returns the function that closes it. */
export async function listenToChannel(
  { settings, log }: ServerContext,
  channel: string,
  listener: ChannelListener,
): Promise<() => Promise<void>> {
  let client: pg.Client;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let isStopped = false;

  async function connect(): Promise<void> {
    client = new pg.Client({ connectionString: settings.databaseUrl, keepAlive: true });
    client.on('notification', ({ payload = '' }) => listener.onNotification(payload));
    client.on('error', (error) => log.warn({ err: error }, 'The LISTEN connection failed'));
    await client.connect();
    await client.query(`listen ${pg.escapeIdentifier(channel)}`);
    client.once('end', scheduleReconnect);
  }

  function scheduleReconnect(): void {
    if (isStopped) return;
    reconnectTimer = setTimeout(() => {
      connect().then(() => listener.onReconnect(), scheduleReconnect);
    }, RECONNECT_DELAY_MS);
  }

  await connect();
  return async () => {
    isStopped = true;
    clearTimeout(reconnectTimer);
    await client.end();
  };
}

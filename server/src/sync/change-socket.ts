import { CHANGES_SOCKET_PATH } from '@vault/protocol';
import type { FastifyInstance } from 'fastify';
import type { WebSocket } from 'ws';
import type { ServerContext } from '../context';
import { CHANGE_CHANNEL } from '../family/change';
import { authenticateCaller } from '../http/caller';
import { listenToChannel } from '../database/listen';

const AUTHENTICATION_TIMEOUT_MS = 10_000;
/** Below the idle timeout of common reverse proxies. */
const HEARTBEAT_INTERVAL_MS = 30_000;
const POLICY_VIOLATION_CLOSE_CODE = 1008;

/** Tells each connected device that its family has changed, and nothing more. */
export async function registerChangeSocket(fastify: FastifyInstance, context: ServerContext): Promise<void> {
  const socketsByFamily = new Map<string, Set<WebSocket>>();

  function signalFamily(familyId: string): void {
    for (const socket of socketsByFamily.get(familyId) ?? []) socket.send('changed');
  }

  async function subscribeSocket(socket: WebSocket, token: string): Promise<void> {
    const authenticate = () => authenticateCaller(context, token, { auth: 'session' });
    const { familyId } = await authenticate();
    if (socket.readyState !== socket.OPEN) return;
    const sockets = socketsByFamily.get(familyId) ?? new Set();
    socketsByFamily.set(familyId, sockets.add(socket));
    // Each heartbeat authenticates again, so a revoked device stops learning when the family is active.
    const heartbeat = setInterval(() => {
      authenticate().then(
        () => socket.ping(),
        () => socket.close(POLICY_VIOLATION_CLOSE_CODE),
      );
    }, HEARTBEAT_INTERVAL_MS);
    socket.once('close', () => {
      clearInterval(heartbeat);
      sockets.delete(socket);
      if (sockets.size === 0) socketsByFamily.delete(familyId);
    });
    // Covers any change between the device's last pull and this subscription.
    socket.send('changed');
  }

  fastify.get(CHANGES_SOCKET_PATH, { websocket: true }, (socket) => {
    const rejectSocket = () => socket.close(POLICY_VIOLATION_CLOSE_CODE);
    const timeout = setTimeout(rejectSocket, AUTHENTICATION_TIMEOUT_MS);
    socket.once('close', () => clearTimeout(timeout));
    // The token is the first message because a browser cannot set WebSocket headers, and URLs are logged.
    socket.once('message', (token: Buffer) => {
      clearTimeout(timeout);
      subscribeSocket(socket, token.toString()).catch(rejectSocket);
    });
  });

  const stopListening = await listenToChannel(context, CHANGE_CHANNEL, {
    onNotification: signalFamily,
    onReconnect: () => [...socketsByFamily.keys()].forEach(signalFamily),
  });
  fastify.addHook('onClose', stopListening);
}

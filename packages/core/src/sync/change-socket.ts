import { CHANGES_SOCKET_PATH } from '@vault/protocol';
import type { Network } from '../ports';
import type { Session } from '../session';

interface SocketListener {
  onChange(): void;
  onClose(): void;
}

/** The connection over which the server says that something has changed. */
export class ChangeSocket {
  private socket?: ReturnType<Network['openSocket']>;

  constructor(
    private readonly session: Session,
    private readonly listener: SocketListener,
  ) {}

  /** Does nothing when the socket is already open. */
  connect(): void {
    if (this.socket) return;
    const { api, ports } = this.session;
    const socket = ports.network.openSocket(ports.network.serverUrl.replace(/^http/, 'ws') + CHANGES_SOCKET_PATH);
    this.socket = socket;
    const handleEnd = () => {
      if (this.socket !== socket) return;
      this.socket = undefined;
      this.listener.onClose();
    };
    socket.addEventListener('open', () => socket.send(api.token ?? ''));
    socket.addEventListener('message', () => this.listener.onChange());
    socket.addEventListener('error', handleEnd);
    socket.addEventListener('close', handleEnd);
  }

  disconnect(): void {
    const { socket } = this;
    this.socket = undefined;
    socket?.close();
  }
}

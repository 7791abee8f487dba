import type { MailSender, MessageSender, PushSender } from './notifications/senders';

/** Stores encrypted file chunks. A key has the form `familyId/blobId/index`. */
export interface BlobStore {
  /** Replaces an existing value. The value is durable when the promise resolves. */
  putChunk(key: string, bytes: Uint8Array): Promise<void>;
  getChunk(key: string): Promise<Uint8Array | undefined>;
  /** Ignores keys that do not exist. */
  deleteChunks(keys: readonly string[]): Promise<void>;
}

export interface ServerClock {
  getTime(): number;
}

export interface ServerSettings {
  databaseUrl: string;
  /** At least 32 random bytes. Every key of the server is derived from it; none of them opens content. */
  secret: Uint8Array;
  /** The WebAuthn relying party id: the app's domain. */
  relyingPartyId: string;
  /** The web origin, and the `android:apk-key-hash:` origin of each Android build. */
  origins: string[];
  signUp: 'first-family' | 'open';
  /** Per server process: anonymous requests by client address, authenticated requests by device. */
  requestsPerMinute: { anonymous: number; authenticated: number };
  /** The number of reverse proxies in front of the server. */
  proxyCount: number;
  /** Stored bytes per family, files and records together. */
  quotaBytes: number;
  /** Receives content reports. */
  operatorEmail?: string;
}

export interface ServerPorts {
  settings: ServerSettings;
  clock: ServerClock;
  blobStore: BlobStore;
  /** A channel without a sender shows as unavailable. */
  pushSender?: PushSender;
  mailSender?: MailSender;
  messageSender?: MessageSender;
  logStream: { write(line: string): void };
}

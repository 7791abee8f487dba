import type { Bytes, WebCrypto } from '@vault/crypto';
import type { Assertion, Registration } from '@vault/protocol';

export type Unsubscribe = () => void;

export interface Clock {
  /** Milliseconds since the Unix epoch. The user can change it. */
  getTime(): number;
  /** Milliseconds since an arbitrary start. It never goes back, but may pause while the device sleeps. */
  getMonotonicTime(): number;
  /** An IANA name. */
  getTimeZone(): string;
  setTimer(callback: () => void, delayMs: number): Unsubscribe;
}

export type StoreTable = 'account' | 'records' | 'outbox' | 'pairKeys' | 'cacheInvalidations' | 'settings' | 'blobs';

/** A null `value` deletes the row. */
export interface StoreWrite {
  table: StoreTable;
  key: string;
  value: string | null;
}

/** The local database. It only ever receives ciphertext, and what the server also knows. */
export interface DeviceStore {
  readRows(table: StoreTable, keys: readonly string[]): Promise<Map<string, string>>;
  readTable(table: StoreTable): Promise<Map<string, string>>;
  /** Atomic, and durable when the promise resolves. Each key appears at most once. */
  writeRows(writes: readonly StoreWrite[]): Promise<void>;
  deleteAll(): Promise<void>;
}

/** Holds encrypted file chunks and cache pages. Names are made of letters, digits and dashes. */
export interface FileStore {
  readFile(directory: string, name: string): Promise<Bytes | undefined>;
  /** Atomic, and durable when the promise resolves. */
  writeFile(directory: string, name: string, bytes: Bytes): Promise<void>;
  deleteDirectory(directory: string): Promise<void>;
  deleteAll(): Promise<void>;
}

export interface HttpRequest {
  method: 'GET' | 'POST' | 'PUT';
  headers: Record<string, string>;
  body?: string | Bytes;
  signal: AbortSignal;
}

export interface Network {
  /** An origin, without a trailing slash. */
  serverUrl: string;
  fetch(url: string, request: HttpRequest): Promise<Pick<Response, 'ok' | 'status' | 'text' | 'arrayBuffer'>>;
  openSocket(url: string): Pick<WebSocket, 'send' | 'close' | 'addEventListener'>;
  /** Reports the current state soon after subscribing, then every change. */
  watchConnectivity(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface PrfValues {
  first: string;
  second?: string;
}

/** The WebAuthn Level 3 JSON forms, narrowed to what the app uses. Binary values are base64url. */
export interface PasskeyCreationOptions {
  challenge: string;
  rp: { id: string; name: string };
  user: { id: string; name: string; displayName: string };
  pubKeyCredParams: { type: 'public-key'; alg: number }[];
  authenticatorSelection: { residentKey: 'required'; requireResidentKey: true; userVerification: 'required' };
  extensions: { prf: { eval: PrfValues } };
}

export interface PasskeyRequestOptions {
  challenge: string;
  rpId: string;
  allowCredentials: { type: 'public-key'; id: string }[];
  userVerification: 'required';
  extensions: { prf: { eval: PrfValues } };
}

export interface PrfResults {
  clientExtensionResults: { prf?: { results?: Partial<PrfValues> } };
}

/** Both methods reject when the user cancels or the ceremony fails. */
export interface Passkeys {
  createPasskey(options: PasskeyCreationOptions): Promise<Registration & PrfResults>;
  getAssertion(options: PasskeyRequestOptions): Promise<Assertion & PrfResults>;
}

/** One secret that stays on this device, behind biometrics. */
export interface Keystore {
  /** Resolves to false when the device has no biometrics or the user declines. */
  saveSecret(secret: string): Promise<boolean>;
  /** Resolves to undefined when the secret is gone or the user declines. */
  loadSecret(): Promise<string | undefined>;
  deleteSecret(): Promise<void>;
}

export interface ClientPorts {
  crypto: WebCrypto;
  clock: Clock;
  store: DeviceStore;
  files: FileStore;
  network: Network;
  passkeys: Passkeys;
  /** Resolves in a new task, so that input and drawing can run first. */
  yieldToEventLoop(): Promise<void>;
  /** Absent in a browser, which keeps no key. */
  keystore?: Keystore;
  /** Shown to the family, for example "Pixel 9" or "Firefox on Windows". */
  deviceName: string;
}

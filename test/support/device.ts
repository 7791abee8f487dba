import { setImmediate } from 'node:timers/promises';
import {
  type Client,
  type ClientPorts,
  createClient,
  createInvite,
  type HttpRequest,
  type Session,
  startFamily,
  startJoining,
} from '@vault/core';
import { WebSocket } from 'ws';
import { confirmRecoveryCode } from '../../dev/demo/recovery-code';
import { createMemoryFiles, createMemoryStore } from '../../dev/stand-ins/memory-storage';
import { createOffsetClock } from '../../dev/stand-ins/offset-clock';
import { createMemoryKeychain, createSoftwarePasskeys, type Keychain } from '../../dev/stand-ins/software-passkeys';
import { createSwitchableNetwork, type SwitchableNetwork } from '../../dev/stand-ins/switchable-network';

export interface DeviceOptions {
  /** Pass another device's keychain to model a synced passkey. */
  keychain?: Keychain;
  /** By default a device syncs only when the test calls `sync()`, which keeps stories deterministic. */
  syncsAutomatically?: boolean;
  ports?: Partial<ClientPorts>;
}

export interface DeviceServer {
  url: string;
  getClockOffset(): number;
}

/** Sees each request of a device. It may answer by itself, or call `forward` and change the response. */
export type Interceptor = (path: string, request: HttpRequest, forward: () => Promise<Response>) => Promise<Response>;

/** A real client on real HTTP, with in-memory storage and a software passkey. */
export class TestDevice {
  readonly store = createMemoryStore();
  readonly files = createMemoryFiles();
  readonly keychain: Keychain;
  readonly network: SwitchableNetwork;
  readonly ports: ClientPorts;
  client!: Client;
  interceptor?: Interceptor;
  clockSkewMs = 0;
  /** Set on the device that signed the member up. */
  recoveryCode = '';

  constructor(
    server: DeviceServer,
    private readonly options: DeviceOptions = {},
  ) {
    this.keychain = options.keychain ?? createMemoryKeychain();
    this.network = createSwitchableNetwork({
      serverUrl: server.url,
      openSocket: (url) => new WebSocket(url) as unknown as globalThis.WebSocket,
      fetch: (url, request) => {
        const forward = () => fetch(url, request);
        return this.interceptor?.(new URL(url).pathname, request, forward) ?? forward();
      },
    });
    this.ports = {
      crypto,
      clock: createOffsetClock(() => server.getClockOffset() + this.clockSkewMs),
      store: this.store,
      files: this.files,
      network: this.network,
      passkeys: createSoftwarePasskeys(server.url, this.keychain),
      yieldToEventLoop: setImmediate,
      deviceName: 'Test phone',
      ...options.ports,
    };
  }

  get session(): Session {
    const state = this.client.state.getValue();
    if (state.status !== 'unlocked') throw new Error(`The device is ${state.status}`);
    return state.session;
  }

  get memberId(): string {
    return this.session.memberId;
  }

  /** Starts the app, or quits it and starts it again. A device with an account is then locked. */
  async launch(): Promise<this> {
    await (this.client as Client | undefined)?.close();
    const client = await createClient(this.ports);
    client.state.subscribe(() => {
      const state = client.state.getValue();
      if (state.status === 'unlocked' && !this.options.syncsAutomatically) state.session.sync.stop();
    });
    this.client = client;
    return this;
  }

  async restart(): Promise<void> {
    await this.launch();
    await this.client.unlock();
  }

  sync(): Promise<void> {
    return this.session.sync.syncNow();
  }

  setOnline(isOnline: boolean): void {
    this.network.isOnline.setValue(isOnline);
  }
}

/** Syncs each device twice, so that every write and every added wrap reaches all of them. */
export async function syncAll(...devices: TestDevice[]): Promise<void> {
  for (const device of [...devices, ...devices]) await device.sync();
}

export type DevicePool = ReturnType<typeof createDevicePool>;

/** Creates devices and families on one server, and closes them together. */
export function createDevicePool(getServer: () => DeviceServer) {
  const devices: TestDevice[] = [];

  async function createDevice(options?: DeviceOptions): Promise<TestDevice> {
    const device = await new TestDevice(getServer(), options).launch();
    devices.push(device);
    return device;
  }

  async function addMember(founder: TestDevice, memberName: string, options?: DeviceOptions): Promise<TestDevice> {
    const { formattedCode } = await createInvite(founder.session);
    const device = await createDevice(options);
    device.recoveryCode = await confirmRecoveryCode(
      await startJoining(device.client, { memberName, inviteCode: formattedCode }),
    );
    await device.sync();
    return device;
  }

  return {
    createDevice,
    addMember,
    /** Returns one synced device per name. The first member is the founder. */
    async createFamily<const Names extends readonly [string, ...string[]]>(names: Names, options?: DeviceOptions) {
      const founder = await createDevice(options);
      founder.recoveryCode = await confirmRecoveryCode(
        await startFamily(founder.client, { memberName: names[0], familyName: 'The Okafors' }),
      );
      const members = [founder];
      for (const name of names.slice(1)) members.push(await addMember(founder, name, options));
      await syncAll(...members);
      return members as { [Index in keyof Names]: TestDevice };
    },
    /** Signs the same member in on another device, with their synced passkey. */
    async addDevice(existing: TestDevice, options?: DeviceOptions): Promise<TestDevice> {
      const device = await createDevice({ keychain: existing.keychain, ...options });
      await device.client.signIn();
      await device.sync();
      return device;
    },
    async closeDevices(): Promise<void> {
      await Promise.all(devices.splice(0).map(({ client }) => client.close()));
    },
  };
}

import { randomBytes } from 'node:crypto';
import {
  canEditRecord,
  createBytesSource,
  createRecord,
  deleteRecord,
  importFile,
  isVaultError,
  leaveFamily,
  noteKind,
  reauthenticateSession,
  removeMember,
  restoreRecord,
  rotateKeys,
  shareRecord,
  updateRecord,
} from '@vault/core';
import { loginKind } from '@vault/core/logins';
import { commentKind } from '../../packages/core/src/kinds/post';
import { approveNewestRequest, completeRecovery, getClientStatus, requestRecovery } from '../support/approvals';
import { Ledger } from './ledger';
import { DEVICE_MEMBERS, MEMBER_NAMES } from './steps';

export const SIMULATED_KINDS = [noteKind, loginKind, commentKind];

/** Each kind's field that holds an edit's unique text. */
export function getTextField(kindName) {
  return kindName === loginKind.name ? 'notes' : 'text';
}

/** Real clients of one family on the real server. Each method that is named after a step type runs that step. */
export class World {
  ledger = new Ledger();
  /** By device index; undefined until the device is first used. */
  devices = [];
  /** By member index: `{ id, keychain, recoveryCode, hasLeft }`. */
  members = [];
  /** In order of creation, so that a step's index picks the same record in every run. */
  recordIds = [];
  delayedRequests = [];

  constructor(harness) {
    this.harness = harness;
  }

  /** Three members are there from the start. The fourth joins, and the last devices sign in, by `enter`. */
  async start() {
    const founders = await this.harness.createFamily(MEMBER_NAMES.slice(0, 3));
    founders.forEach((device, memberIndex) =>
      this.registerMember(memberIndex, DEVICE_MEMBERS.indexOf(memberIndex), device),
    );
    for (const device of [1, 3]) await this.enter({ device });
    await this.create({ device: 2, side: 'vault', sharing: { everyone: 'edit', members: [] } });
    for (const device of [2, 0, 1, 3, 4]) await this.sync({ device });
  }

  async runStep(step) {
    const needsDevice = !['enter', 'recover', 'deliverDelayed'].includes(step.type);
    if (!needsDevice || this.isSignedIn(step.device)) await this[step.type](step);
  }

  registerMember(memberIndex, deviceIndex, device) {
    this.devices[deviceIndex] = device;
    this.members[memberIndex] = { id: device.memberId, keychain: device.keychain, recoveryCode: device.recoveryCode };
  }

  isSignedIn(index) {
    return this.devices[index] !== undefined && getClientStatus(this.devices[index]) === 'unlocked';
  }

  async enter({ device: index }) {
    const memberIndex = DEVICE_MEMBERS[index];
    const member = this.members[memberIndex];
    if (this.isSignedIn(index)) return;
    if (!member) {
      await this.enter({ device: 0 });
      this.registerMember(memberIndex, index, await this.harness.addMember(this.devices[0], MEMBER_NAMES[memberIndex]));
      return;
    }
    const device = (this.devices[index] ??= await this.harness.createDevice({ keychain: member.keychain }));
    device.setOnline(true);
    await device.client.signIn();
  }

  /** Runs `action` while the device's requests suffer `faults`. */
  async runWithFaults(device, faults, action) {
    const remaining = [...faults];
    device.interceptor = async (path, request, forward) => {
      const fault = remaining.shift() ?? 'none';
      if (fault === 'none') return forward();
      if (fault === 'repeat') return forward().then((response) => forward().then(() => response));
      if (fault === 'delay') this.delayedRequests.push(forward);
      if (fault === 'lose-response') await forward();
      throw new TypeError(`Simulated fault "${fault}" in ${request.method} ${path}`);
    };
    try {
      await action();
    } catch (error) {
      if (!isVaultError(error, 'server-unreachable')) throw error;
    } finally {
      device.interceptor = undefined;
    }
  }

  sync({ device: index, faults = [] }) {
    const device = this.devices[index];
    const { session } = device;
    return this.runWithFaults(device, faults, async () => {
      const recordSuccess = this.ledger.beginSync(device);
      await device.sync();
      if (session.sync.status.getValue().blocker === 'passkey-needed') await reauthenticateSession(session);
      recordSuccess();
      if (!session.keys.getValue().logins) await session.logins.unlock();
    });
  }

  async syncTogether({ device, otherDevice }) {
    const indexes = [...new Set([device, otherDevice])].filter((index) => this.isSignedIn(index));
    await Promise.all(indexes.map((index) => this.sync({ device: index })));
  }

  async deliverDelayed() {
    for (const forward of this.delayedRequests.splice(0).reverse()) await forward();
  }

  toSharing({ session }, side, { everyone, members }) {
    const knownIds = session.family.getValue().members.map(({ id }) => id);
    const entries = members.map((access, index) => [this.members[index]?.id, access]);
    const named = entries.filter(([id, access]) => access && id !== session.memberId && knownIds.includes(id));
    return { everyone: side === 'vault' ? everyone : null, members: Object.fromEntries(named), holds: [] };
  }

  listReaders({ ownerId, sharing }) {
    return [...MEMBER_NAMES.keys()].filter(
      (index) => sharing.everyone || [ownerId, ...Object.keys(sharing.members)].includes(this.members[index]?.id),
    );
  }

  pickRecord({ device, record: index }, isEligible) {
    const { session } = this.devices[device];
    if (session.isFormerMember()) return undefined;
    const records = this.recordIds.flatMap((id) =>
      SIMULATED_KINDS.flatMap((kind) => session.records.getOfKind(kind, id) ?? []),
    );
    const eligible = records.filter((record) => isEligible(session, record));
    return eligible[index % eligible.length];
  }

  async writeText(deviceIndex, write) {
    const device = this.devices[deviceIndex];
    const text = this.ledger.createText();
    const { id, parentId } = await write(device.session, text);
    const root = device.session.records.get(parentId ?? id);
    if (!this.recordIds.includes(id)) this.recordIds.push(id);
    this.ledger.addEdit(text, { device, rootId: root.id, readers: this.listReaders(root) });
  }

  async create({ device: index, side, hasFile, sharing }) {
    const device = this.devices[index];
    if (device.session.isFormerMember() || !device.session.keys.getValue()[side]) return;
    const kind = side === 'vault' ? noteKind : loginKind;
    await this.writeText(index, async (session, text) => {
      const files = hasFile
        ? [await importFile(session, createBytesSource('scan', 'image/png', randomBytes(600)))]
        : [];
      return createRecord(
        session,
        kind,
        { title: 'Item', [getTextField(kind.name)]: text },
        { files, sharing: this.toSharing(device, side, sharing) },
      );
    });
  }

  async edit(step) {
    const record = this.pickRecord(
      step,
      (session, candidate) => session.records.isLive(candidate) && canEditRecord(session, candidate),
    );
    if (record)
      await this.writeText(step.device, (session, text) =>
        updateRecord(session, record, { [getTextField(record.kind)]: text }),
      );
  }

  async comment(step) {
    const parent = this.pickRecord(step, (_session, { kind }) => kind === noteKind.name);
    if (parent)
      await this.writeText(step.device, (session, text) =>
        createRecord(session, commentKind, { text }, { parentId: parent.id }),
      );
  }

  async share(step) {
    const device = this.devices[step.device];
    const record = this.pickRecord(
      step,
      (session, { ownerId, parentId }) => ownerId === session.memberId && parentId === null,
    );
    if (!record) return;
    const sharing = this.toSharing(device, record.side, step.sharing);
    await shareRecord(device.session, record, sharing);
    const addedReaders = this.listReaders({ ...record, sharing }).filter(
      (index) => !this.listReaders(record).includes(index),
    );
    this.ledger.addShare({ device, recordId: record.id, addedReaders });
  }

  async delete(step) {
    const record = this.pickRecord(step, canEditRecord);
    if (record)
      await (record.deletedAt === undefined ? deleteRecord : restoreRecord)(this.devices[step.device].session, record);
  }

  async restart({ device, flushesCache }) {
    if (flushesCache) await this.devices[device].session.cache.flushChanges();
    await this.devices[device].restart();
  }

  skewClock({ device, skewMs }) {
    this.devices[device].clockSkewMs = skewMs;
    this.devices[device].session.logins.lockIfExpired();
  }

  async signOut({ device: index, isOffline }) {
    const device = this.devices[index];
    if (this.members[DEVICE_MEMBERS[index]].hasLeft) this.ledger.excuseQueue(device);
    device.setOnline(!isOffline);
    await device.client.signOut();
    if (!isOffline) await device.client.prepareForNewAccount();
  }

  async rotate({ device: index, faults }) {
    const device = this.devices[index];
    if (!this.members[DEVICE_MEMBERS[index]].hasLeft)
      await this.runWithFaults(device, faults, () => rotateKeys(device.session));
  }

  listDeviceIndexes(memberIndex) {
    return [...DEVICE_MEMBERS.keys()].filter((index) => DEVICE_MEMBERS[index] === memberIndex && this.devices[index]);
  }

  async recover({ device: index }) {
    const memberIndex = DEVICE_MEMBERS[index];
    const approver = DEVICE_MEMBERS.findIndex(
      (other, device) => other !== memberIndex && this.isSignedIn(device) && !this.members[other].hasLeft,
    );
    if (!this.members[memberIndex] || this.members[memberIndex].hasLeft || approver < 0) return;
    for (const lostIndex of this.listDeviceIndexes(memberIndex)) {
      this.ledger.excuseQueue(this.devices[lostIndex]);
      await this.devices[lostIndex].client.close();
      this.devices[lostIndex] = undefined;
    }
    const phone = await requestRecovery(this.harness, this.members[memberIndex]);
    await approveNewestRequest(this.devices[approver]);
    await completeRecovery(phone);
    this.registerMember(memberIndex, index, phone);
  }

  async leave({ device: index, isRemoved }) {
    const memberIndex = DEVICE_MEMBERS[index];
    const member = this.members[memberIndex];
    if (memberIndex === 0 || member.hasLeft) return;
    await (isRemoved && this.isSignedIn(0)
      ? removeMember(this.devices[0].session, member.id)
      : leaveFamily(this.devices[index].session));
    member.hasLeft = true;
    for (const other of this.listDeviceIndexes(memberIndex))
      if (!this.isSignedIn(other)) this.ledger.excuseQueue(this.devices[other]);
  }
}

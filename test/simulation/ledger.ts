/** Remembers every acknowledged edit and every change of sharing, to judge the outcome of a history. */
export class Ledger {
  /** By the edit's unique text. */
  edits = new Map();
  shares = [];

  createText() {
    return `edit ${this.edits.size}`;
  }

  /** `readers` are the member indexes that the author's device showed as able to see the record. */
  addEdit(text, { device, rootId, readers }) {
    const knownShares = new Set(this.shares.filter(({ knownTo }) => knownTo.has(device)));
    this.edits.set(text, { device, rootId, readers, knownShares, isOnServer: false, mayBeLost: false });
  }

  addShare({ device, recordId, addedReaders }) {
    this.shares.push({ device, recordId, addedReaders, isOnServer: false, knownTo: new Set([device]) });
  }

  /** Call it before a sync, and call the result if that sync succeeds. */
  beginSync(device) {
    const visibleShares = this.shares.filter(({ isOnServer }) => isOnServer);
    return () => {
      for (const edit of this.edits.values())
        edit.isOnServer ||= edit.device === device && device.session.outbox.size === 0;
      for (const share of visibleShares) share.knownTo.add(device);
      for (const share of this.shares)
        share.isOnServer ||= share.device === device && !device.session.outbox.has(share.recordId);
    };
  }

  /** The design gives up the queue of a device that a recovery retires, or that signs out after its member has left. */
  excuseQueue(device) {
    for (const edit of this.edits.values()) edit.mayBeLost ||= edit.device === device && !edit.isOnServer;
  }

  /** A member may see an edit if its author meant them to, or if a change that the author had not seen added them. */
  isPermitted(memberIndex, text) {
    const { rootId, readers, knownShares } = this.edits.get(text);
    return (
      readers.includes(memberIndex) ||
      this.shares.some(
        (share) => share.recordId === rootId && !knownShares.has(share) && share.addedReaders.includes(memberIndex),
      )
    );
  }
}

import { DAY_MS, HOUR_MS } from '@vault/core';
import fc from 'fast-check';

/** The member of each device: four members on seven devices. */
export const DEVICE_MEMBERS = [0, 0, 1, 1, 2, 2, 3];
export const MEMBER_NAMES = ['Ada', 'Ben', 'Cleo', 'Dan'];

const device = fc.nat({ max: DEVICE_MEMBERS.length - 1 });
/** An index into the records that the step could apply to, so every part of a history is a valid history. */
const record = fc.nat({ max: 5 });
const access = fc.constantFrom('edit', 'edit', 'view', null);
const sharing = fc.record({
  everyone: fc.constantFrom(null, null, 'edit', 'view'),
  members: fc.tuple(access, access, access, access),
});
/** What happens to each of the step's requests, in order. Later requests succeed. */
const faults = fc.array(fc.constantFrom('none', 'none', 'none', 'drop', 'repeat', 'delay', 'lose-response'), {
  maxLength: 5,
});

function defineStep(weight, type, fields = {}) {
  return { weight, arbitrary: fc.record({ type: fc.constant(type), device, ...fields }, { noNullPrototype: true }) };
}

const step = fc.oneof(
  defineStep(20, 'sync', { faults }),
  defineStep(4, 'syncTogether', { otherDevice: device }),
  defineStep(4, 'create', { side: fc.constantFrom('vault', 'logins'), hasFile: fc.boolean(), sharing }),
  defineStep(16, 'edit', { record }),
  defineStep(3, 'comment', { record }),
  defineStep(9, 'share', { record, sharing }),
  defineStep(3, 'delete', { record }),
  defineStep(2, 'restart', { flushesCache: fc.boolean() }),
  defineStep(2, 'skewClock', { skewMs: fc.constantFrom(0, -2 * HOUR_MS, 365 * DAY_MS) }),
  defineStep(3, 'deliverDelayed'),
  defineStep(3, 'enter'),
  defineStep(2, 'signOut', { isOffline: fc.boolean() }),
  defineStep(2, 'rotate', { faults }),
  defineStep(1, 'recover'),
  defineStep(1, 'leave', { isRemoved: fc.boolean() }),
);

export const history = fc.noBias(fc.array(step, { maxLength: 70, size: 'max' }));

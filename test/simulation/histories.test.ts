import { listHistory, readFile } from '@vault/core';
import fc from 'fast-check';
import { setUpHarness } from '../support/harness';
import { DEVICE_MEMBERS, history } from './steps';
import { getTextField, SIMULATED_KINDS, World } from './world';

const RUN_COUNT = Number(process.env.RUNS ?? 4);
const SEED = Number(process.env.SEED ?? 1);
const SHRINK_TIME_LIMIT_MS = 5 * 60_000;
const SETTLING_ROUND_COUNT = 3;

const harness = setUpHarness();

/** Delivers what is still on its way, signs every device that was used in again, and syncs without faults. */
async function settleWorld(world) {
  await world.deliverDelayed();
  const indexes = [...DEVICE_MEMBERS.keys()].filter((index) => world.devices[index]);
  for (const device of indexes) await world.enter({ device });
  for (let round = 0; round <= SETTLING_ROUND_COUNT; round++) {
    for (const device of indexes) await world.sync({ device });
  }
  return indexes;
}

async function inspectDevice(world, index) {
  const { session } = world.devices[index];
  const view = {
    index,
    memberIndex: DEVICE_MEMBERS[index],
    records: {},
    texts: [],
    status: session.sync.status.getValue(),
  };
  for (const record of [...session.records.listSide('vault'), ...session.records.listSide('logins')]) {
    const { id, kind, revisionHash, data, ownerId, sharing, deletedAt, conflicts = [] } = record;
    view.records[id] = {
      kind,
      revisionHash,
      data,
      ownerId,
      sharing,
      isDeleted: Boolean(deletedAt),
      conflicts: conflicts.map((copy) => copy.data),
    };
    if (!SIMULATED_KINDS.some(({ name }) => name === kind)) continue;
    view.texts.push(...(await listHistory(session, record)).map((version) => version.data[getTextField(kind)]));
    for (const file of record.files) await readFile(session, file);
  }
  return view;
}

function expectDevicesToAgree(world, views) {
  const allRecords = Object.entries(Object.assign({}, ...views.map(({ records }) => records)));
  for (const { index, memberIndex, records, status } of views) {
    const expected = Object.fromEntries(
      allRecords.filter(([, record]) => world.listReaders(record).includes(memberIndex)),
    );
    expect({ index, records }).toEqual({ index, records: expected });
    expect({ index, ...status }).toMatchObject({ index, pendingCount: 0, rejectedCount: 0, blocker: undefined });
  }
}

async function runHistory(steps) {
  const world = new World(harness);
  await world.start();
  for (const step of steps) await world.runStep(step);
  const views = await Promise.all((await settleWorld(world)).map((index) => inspectDevice(world, index)));

  expectDevicesToAgree(
    world,
    views.filter(({ memberIndex }) => !world.members[memberIndex].hasLeft),
  );
  const survivingTexts = new Set(views.flatMap(({ texts }) => texts));
  const lostEdits = [...world.ledger.edits]
    .filter(([text, { mayBeLost }]) => !mayBeLost && !survivingTexts.has(text))
    .map(([text]) => text);
  const leaks = views.flatMap(({ index, memberIndex, texts }) =>
    texts.filter((text) => !world.ledger.isPermitted(memberIndex, text)).map((text) => `${text} on device ${index}`),
  );
  expect({ lostEdits, leaks, serverErrors: harness.server.takeErrorLogLines() }).toEqual({
    lostEdits: [],
    leaks: [],
    serverErrors: [],
  });
}

test('two devices that take over the same deferred comment both empty their queues', () =>
  runHistory([
    { type: 'comment', device: 1, record: 0 },
    { type: 'share', device: 2, record: 0, sharing: { everyone: 'view', members: [] } },
    { type: 'sync', device: 2 },
    { type: 'signOut', device: 1 },
    { type: 'enter', device: 1 },
    { type: 'syncTogether', device: 0, otherDevice: 1 },
  ]));

test(
  'after any history, every device agrees, no acknowledged edit is lost, and nobody opens what they were not given',
  async () => {
    const property = fc.asyncProperty(history, runHistory).afterEach(harness.closeDevices);
    await fc.assert(property, {
      seed: SEED,
      numRuns: RUN_COUNT,
      includeErrorInReport: true,
      interruptAfterTimeLimit: RUN_COUNT * 30_000 + SHRINK_TIME_LIMIT_MS,
      markInterruptAsFailure: true,
      endOnFailure: Boolean(process.env.SKIP_SHRINKING),
    });
  },
  RUN_COUNT * 30_000 + 2 * SHRINK_TIME_LIMIT_MS,
);

import { noteKind, PRIVATE_SHARING, ProtocolError, rotateKeys, shareRecord, VaultError } from '@vault/core';
import fc from 'fast-check';
import { syncAll } from '../support/device';
import { setUpHarness } from '../support/harness';
import { createNote, editNote, shareWith } from '../support/records';
import { applyMutation, mutation } from './mutation';

const RUN_COUNT = Number(process.env.RUNS ?? 40);
const SEED = Number(process.env.SEED ?? 1);

const harness = setUpHarness();

/** A refusal is one of the client's own errors. Anything else is a crash. */
function ignoreRefusal(error) {
  if (!(error instanceof VaultError || error instanceof ProtocolError)) throw error;
}

async function createFamilyWithHistory() {
  const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
  const shopping = await createNote(ada, 'milk');
  const will = await createNote(ada, 'everything to Ben', PRIVATE_SHARING);
  await syncAll(ada, ben);
  await editNote(ben, shopping, 'tea');
  await rotateKeys(ada.session);
  await shareRecord(ada.session, will, shareWith('view', ben));
  await syncAll(ada, ben);
  return { ada, ben, genuineTexts: { [shopping.id]: ['milk', 'tea'], [will.id]: ['everything to Ben'] } };
}

test(
  'whichever fields the server alters, drops or replays, a device shows nothing forged, trusts no other key and does not crash',
  async () => {
    const { ada, ben, genuineTexts } = await createFamilyWithHistory();
    const genuineHashes = ada.session.family.getValue().entries.map(({ hash }) => hash);
    const earlierResponses = [];

    async function runWithLies(lies) {
      const device = await harness.createDevice({ keychain: ben.keychain });
      const remainingLies = [...lies];
      device.interceptor = async (_path, _request, forward) => {
        const response = await forward();
        const body = await response.json();
        if (lies.length === 0) earlierResponses.push(body);
        const lie = remainingLies.shift();
        return Response.json(lie ? applyMutation(body, lie, earlierResponses) : body, { status: response.status });
      };
      await device.client.signIn().catch(ignoreRefusal);
      if (device.client.state.getValue().status !== 'unlocked') return;
      const { session } = device;
      for (const act of [() => device.sync(), () => session.logins.unlock(), () => device.sync()])
        await act().catch(ignoreRefusal);

      device.setOnline(false);
      await device.restart();
      for (const { id, data, conflicts = [] } of device.session.records.list(noteKind)) {
        expect(genuineTexts[id]).toEqual(
          expect.arrayContaining([data.text, ...conflicts.map((copy) => copy.data.text)]),
        );
      }
      // A device seals only to keys in its log, so a genuine log means that it seals to no other key.
      const hashes = device.session.family.getValue().entries.map(({ hash }) => hash);
      expect(hashes).toEqual(genuineHashes.slice(0, hashes.length));
      await device.client.close();
    }

    const lies = fc.array(fc.option(mutation, { freq: 2 }), { minLength: 12, maxLength: 12 });
    await fc.assert(fc.asyncProperty(lies, runWithLies), {
      seed: SEED,
      numRuns: RUN_COUNT,
      examples: [[[]]],
      includeErrorInReport: true,
    });
  },
  60_000 + RUN_COUNT * 5_000,
);

import { PRIVATE_SHARING, reauthenticateSession } from '@vault/core';
import { reportLostDevice } from '@vault/core/devices';
import {
  fetchRecoveryProgress,
  finishRecovery,
  isCurrentRecoveryCode,
  startRecoveryCodeReplacement,
} from '@vault/core/recovery';
import { confirmRecoveryCode } from '../../dev/demo/recovery-code';
import {
  approveNewestRequest,
  completeRecovery,
  createBankLogin,
  getClientStatus,
  linkDevice,
  requestRecovery,
} from '../support/approvals';
import { setUpHarness } from '../support/harness';
import { createNote, getRecord } from '../support/records';
import { getSyncStatus } from '../support/tampering';

const harness = setUpHarness();

const TIMEOUT_MS = 300_000;

/**
 * Runs `operation`, failing every request, response and store write of `device` from step `crashIndex` on, then
 * relaunches the device. Resolves to whether the operation was interrupted.
 */
async function runWithCrash(device, crashIndex, operation) {
  let stepCount = 0;
  function countStep() {
    if (stepCount++ >= crashIndex) throw new Error(`Simulated crash at step ${crashIndex}`);
  }
  const { writeRows } = device.store;
  device.store.writeRows = async (writes) => {
    countStep();
    await writeRows(writes);
  };
  device.interceptor = async (_path, _request, forward) => {
    countStep();
    const response = await forward();
    countStep();
    return response;
  };
  const [result] = await Promise.allSettled([operation()]);
  await device.client.close();
  device.store.writeRows = writeRows;
  device.interceptor = undefined;
  if (result.status === 'rejected' && stepCount <= crashIndex) throw result.reason;
  await device.launch();
  return result.status === 'rejected';
}

/** Calls `runScenario` with each crash index, until its operation completes. Resolves to the number of crashes. */
async function crashAtEveryStep(runScenario) {
  let crashIndex = 0;
  while (await runScenario(crashIndex)) crashIndex++;
  return crashIndex;
}

async function createVault(names) {
  const [ada, ben] = await harness.createFamily(names);
  const records = [await createNote(ada, 'milk', PRIVATE_SHARING), await createBankLogin(ada)];
  await ada.sync();
  return { ada, ben, records };
}

/** The device opens both sides and can write, and one of the codes that the member was shown is current. */
async function expectWorkingVault(device, records, shownCodes) {
  await device.sync();
  if (getSyncStatus(device).blocker === 'passkey-needed') await reauthenticateSession(device.session);
  await device.session.logins.unlock();
  await createNote(device, 'tea');
  await device.sync();
  expect(records.map((record) => getRecord(device, record).data)).toEqual(records.map(({ data }) => data));
  expect(device.session.outbox.size).toBe(0);
  expect(await Promise.all(shownCodes.map((code) => isCurrentRecoveryCode(device.session, code)))).toContain(true);
}

/** Does what the app offers after a restart. */
async function resumeRecovery(phone) {
  if (getClientStatus(phone) === 'locked') await phone.client.unlock();
  else if ((await fetchRecoveryProgress(phone.ports))?.status === 'approved') await completeRecovery(phone);
  else await phone.client.signIn();
}

const SCENARIOS = {
  async 'a recovery'(crashIndex) {
    const { ada, ben, records } = await createVault(['Ada', 'Ben']);
    const phone = await requestRecovery(harness, ada);
    await approveNewestRequest(ben);
    const shownCodes = [];
    const hasCrashed = await runWithCrash(phone, crashIndex, async () => {
      const pending = await finishRecovery(phone.client, phone.recoveryCode);
      shownCodes.push(pending.formattedCode);
      await confirmRecoveryCode(pending);
    });
    await resumeRecovery(phone);
    await expectWorkingVault(phone, records, [...shownCodes, phone.recoveryCode]);
    return hasCrashed;
  },

  async 'reporting a lost device'(crashIndex) {
    const { ada, records } = await createVault(['Ada']);
    const laptop = await linkDevice(harness, ada);
    const hasCrashed = await runWithCrash(laptop, crashIndex, () =>
      reportLostDevice(laptop.session, ada.session.deviceId),
    );
    await laptop.client.unlock();
    await expectWorkingVault(laptop, records, [ada.recoveryCode]);
    return hasCrashed;
  },

  async 'replacing the recovery code'(crashIndex) {
    const { ada, records } = await createVault(['Ada']);
    const pending = await startRecoveryCodeReplacement(ada.session);
    const hasCrashed = await runWithCrash(ada, crashIndex, () => confirmRecoveryCode(pending));
    await ada.client.unlock();
    await expectWorkingVault(ada, records, [ada.recoveryCode, pending.formattedCode]);
    return hasCrashed;
  },
};

test.each(Object.entries(SCENARIOS))(
  'a crash at any step of %s leaves a working way in',
  async (_name, runScenario) => {
    expect(await crashAtEveryStep(runScenario)).toBeGreaterThan(0);
  },
  TIMEOUT_MS,
);

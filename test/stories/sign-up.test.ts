import {
  createInvite,
  DAY_MS,
  encodeBase64,
  listMembers,
  lookUpInvite,
  revokeInvite,
  startFamily,
  startJoining,
} from '@vault/core';
import { confirmRecoveryCode } from '../../dev/demo/recovery-code';
import { createMemoryKeychain } from '../../dev/stand-ins/software-passkeys';
import { dumpDatabase } from '../support/database-dump';
import { syncAll } from '../support/device';
import { setUpHarness } from '../support/harness';

const harness = setUpHarness();
const DETAILS = { memberName: 'Ada', familyName: 'The Okafors' };

function removePrfResults(device, method) {
  const original = device.ports.passkeys[method];
  device.ports.passkeys[method] = async (options) => ({ ...(await original(options)), clientExtensionResults: {} });
}

async function countFamilies() {
  return (await dumpDatabase(harness.server)).families.length;
}

describe('creating a family', () => {
  test('a wrong typed-back character creates nothing', async () => {
    const device = await harness.createDevice();
    const familyCount = await countFamilies();
    const pending = await startFamily(device.client, DETAILS);
    await expect(pending.confirmCode(['!', '!', '!', '!'])).rejects.toMatchObject({ code: 'code-check-failed' });
    expect(await countFamilies()).toBe(familyCount);
  });

  test('it finishes when the authenticator gives no PRF at creation and fails the first assertion', async () => {
    const device = await harness.createDevice();
    removePrfResults(device, 'createPasskey');
    jest.spyOn(device.ports.passkeys, 'getAssertion').mockRejectedValueOnce(new Error('Not ready'));
    await confirmRecoveryCode(await startFamily(device.client, DETAILS));
    await device.sync();
    expect(listMembers((await harness.addDevice(device)).session)).toMatchObject([{ name: 'Ada' }]);
  });

  test('it finishes on a second try when the first response was lost', async () => {
    const device = await harness.createDevice();
    const familyCount = await countFamilies();
    const pending = await startFamily(device.client, DETAILS);
    device.interceptor = (path, _request, forward) =>
      forward().then((response) => (path === '/api/accounts' ? Response.error() : response));
    await expect(confirmRecoveryCode(pending)).rejects.toMatchObject({ code: 'server-unreachable' });
    device.interceptor = undefined;
    await confirmRecoveryCode(pending);
    expect(await countFamilies()).toBe(familyCount + 1);
  });
});

describe('invites', () => {
  test('an authenticator without PRF is refused, and the invite still works', async () => {
    const [ada] = await harness.createFamily(['Ada']);
    const details = { memberName: 'Ben', inviteCode: (await createInvite(ada.session)).link };
    const oldPhone = await harness.createDevice();
    removePrfResults(oldPhone, 'createPasskey');
    removePrfResults(oldPhone, 'getAssertion');
    await expect(startJoining(oldPhone.client, details)).rejects.toMatchObject({ code: 'passkey-unsupported' });

    const ben = await harness.createDevice();
    await confirmRecoveryCode(await startJoining(ben.client, details));
    expect(listMembers(ben.session)).toHaveLength(2);
  });

  test('a code is read as people type it, and names the family and the inviter', async () => {
    const [ada] = await harness.createFamily(['Ada']);
    const { formattedCode } = await createInvite(ada.session);
    const typed = formattedCode.toLowerCase().replaceAll('-', ' ').replaceAll('0', 'o').replaceAll('1', 'l');
    expect(await lookUpInvite(ada.ports, typed)).toMatchObject({ familyName: 'The Okafors', inviterName: 'Ada' });
  });

  test('an invite works once', async () => {
    const [ada] = await harness.createFamily(['Ada']);
    const details = { memberName: 'Ben', inviteCode: (await createInvite(ada.session)).formattedCode };
    const first = await startJoining((await harness.createDevice()).client, details);
    const second = await startJoining((await harness.createDevice()).client, details);
    await confirmRecoveryCode(first);
    await expect(confirmRecoveryCode(second)).rejects.toMatchObject({ code: 'code-unknown' });
  });

  test('two newcomers can join at the same moment', async () => {
    const [ada] = await harness.createFamily(['Ada']);
    const pending = [];
    for (const memberName of ['Ben', 'Cleo']) {
      const { client } = await harness.createDevice();
      pending.push(
        await startJoining(client, { memberName, inviteCode: (await createInvite(ada.session)).formattedCode }),
      );
    }
    await Promise.all(pending.map(confirmRecoveryCode));
    await ada.sync();
    expect(listMembers(ada.session)).toHaveLength(3);
  });

  test('a revoked invite is refused', async () => {
    const [ada] = await harness.createFamily(['Ada']);
    const invite = await createInvite(ada.session);
    await revokeInvite(ada.session, invite.id);
    await expect(lookUpInvite(ada.ports, invite.link)).rejects.toMatchObject({ code: 'code-unknown' });
  });

  test('an invite expires after 7 days', async () => {
    const [ada] = await harness.createFamily(['Ada']);
    const invite = await createInvite(ada.session);
    await harness.server.advanceClock(7 * DAY_MS);
    await expect(lookUpInvite(ada.ports, invite.link)).rejects.toMatchObject({ code: 'code-expired' });
  });

  test('only a founder can invite', async () => {
    const [, ben] = await harness.createFamily(['Ada', 'Ben']);
    await expect(createInvite(ben.session)).rejects.toMatchObject({ code: 'forbidden' });
  });
});

describe('signing in and unlocking', () => {
  test('a passkey that gives another PRF value on a new device is explained, and overwrites nothing', async () => {
    const [ada] = await harness.createFamily(['Ada']);
    const passkeys = ada.keychain
      .listPasskeys()
      .map((passkey) => ({ ...passkey, prfKey: encodeBase64(new Uint8Array(32)) }));
    const tablet = await harness.createDevice({ keychain: createMemoryKeychain(passkeys) });
    await expect(tablet.client.signIn()).rejects.toMatchObject({ code: 'passkey-mismatch' });
    await syncAll(ada, await harness.addDevice(ada));
  });

  test('sign-in and unlock never ask for the logins output', async () => {
    const [ada] = await harness.createFamily(['Ada']);
    const laptop = await harness.createDevice({ keychain: ada.keychain });
    const getAssertion = jest.spyOn(laptop.ports.passkeys, 'getAssertion');
    await laptop.client.signIn();
    await laptop.restart();
    expect(getAssertion.mock.calls.map(([options]) => Object.keys(options.extensions.prf.eval))).toEqual([
      ['first'],
      ['first'],
    ]);
  });

  describe('on a phone', () => {
    async function createPhone() {
      const keystore = {
        secret: undefined,
        saveSecret: async (secret) => Boolean((keystore.secret = secret)),
        loadSecret: async () => keystore.secret,
        deleteSecret: async () => (keystore.secret = undefined),
      };
      const [phone] = await harness.createFamily(['Ada'], { ports: { keystore } });
      return { phone, keystore, getAssertion: jest.spyOn(phone.ports.passkeys, 'getAssertion') };
    }

    test('the keystore unlocks without the passkey', async () => {
      const { phone, getAssertion } = await createPhone();
      await phone.restart();
      expect(getAssertion).not.toHaveBeenCalled();
    });

    test('the passkey unlocks once when the keystore has lost its key', async () => {
      const { phone, keystore, getAssertion } = await createPhone();
      await keystore.deleteSecret();
      await phone.restart();
      await phone.restart();
      expect(getAssertion).toHaveBeenCalledTimes(1);
    });
  });
});

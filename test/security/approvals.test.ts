import { HOUR_MS } from '@vault/core';
import { approveRequest, denyRequest, listApprovalRequests } from '@vault/core/devices';
import { fetchRecoveryProgress, finishRecovery } from '@vault/core/recovery';
import { deriveCodeKeys, generateCode, generateLinkKemKeys, parseCode } from '@vault/crypto';
import { approveRequestRoute, createApproveAction, revokeDeviceRoute } from '@vault/protocol/devices';
import { finishRecoveryRoute, startRecoveryRoute } from '@vault/protocol/recovery';
import { Api } from '../../packages/core/src/api';
import { generateToken } from '../../packages/core/src/random';
import { approveNewestRequest, getNewestRequest, linkDevice, requestLink, requestRecovery } from '../support/approvals';
import { setUpHarness } from '../support/harness';
import { alterResponses } from '../support/tampering';

const harness = setUpHarness();

afterEach(() => jest.restoreAllMocks());

const runQuery = (text, ...values) => harness.server.database.query(text, values);

function fixServerTime(time) {
  jest.spyOn(harness.server.ports.clock, 'getTime').mockReturnValue(time);
}

function recordResponses(devices) {
  const bodies = [];
  for (const device of devices) {
    device.interceptor = async (_path, _request, forward) => {
      const response = await forward();
      bodies.push(await response.clone().text());
      return response;
    };
  }
  return bodies;
}

async function startAdasRecovery() {
  const [ada, ben, cleo] = await harness.createFamily(['Ada', 'Ben', 'Cleo']);
  const phone = await requestRecovery(harness, ada);
  const releaseKeys = () => finishRecovery(phone.client, phone.recoveryCode);
  return { ada, ben, cleo, phone, releaseKeys, request: await getNewestRequest(ben) };
}

describe('the recovery wait', () => {
  test('no response carries a recovery envelope one second early', async () => {
    const { ada, ben, phone, releaseKeys } = await startAdasRecovery();
    const { rows } = await runQuery(
      "select * from credentials where type = 'recovery' and member_id = $1",
      ada.memberId,
    );
    const laptop = await harness.createDevice({ keychain: ben.keychain });
    const bodies = recordResponses([ada, ben, phone, laptop]);
    const countLeaks = () =>
      bodies.filter((body) => body.includes(rows[0].vault_envelope) || body.includes(rows[0].logins_envelope)).length;
    const { eligibleAt } = await fetchRecoveryProgress(phone.ports);

    fixServerTime(eligibleAt - 1_000);
    await expect(releaseKeys()).rejects.toMatchObject({ code: 'too-early' });
    await laptop.client.signIn();
    await linkDevice(harness, ada);
    for (const device of [ada, ben, laptop]) {
      await device.session.logins.unlock();
      await device.sync();
      await listApprovalRequests(device.session);
    }
    expect(countLeaks()).toBe(0);

    fixServerTime(eligibleAt);
    await releaseKeys();
    expect(countLeaks()).toBe(1);
  });

  test('the finish route gives no session before the wait is over', async () => {
    const { phone } = await startAdasRecovery();
    const { token } = JSON.parse(phone.store.tables.get('account').get('pendingRecovery'));
    const { signer } = await deriveCodeKeys(crypto, 'recovery', parseCode('recovery', phone.recoveryCode));
    const proof = await signer.signJson('recovery-request', { token });
    const finishing = new Api(phone.ports).call(finishRecoveryRoute, {
      proof,
      deviceId: crypto.randomUUID(),
      change: null,
    });
    await expect(finishing).rejects.toMatchObject({ code: 'too-early' });
  });

  test.each([
    ['an earlier eligible_at', "update recoveries set eligible_at = eligible_at - interval '1 second' where id = $1"],
    [
      'moving both times back',
      "update recoveries set created_at = created_at - interval '2 days', eligible_at = created_at where id = $1",
    ],
    [
      'a new row with a shorter wait',
      `with deleted as (delete from recoveries where id = $1 returning *)
       insert into recoveries select id, token_hash, credential_id, created_at, created_at from deleted`,
    ],
    ['an approval by the member', "update approvals set decider_id = member_id, signature = 'AA' where id = $1"],
  ])('the database refuses %s', async (_name, statement) => {
    const { request } = await startAdasRecovery();
    await expect(runQuery(statement, request.id)).rejects.toMatchObject({ code: '23514' });
  });

  test('an approval written into the database releases nothing', async () => {
    const { ben, request, releaseKeys } = await startAdasRecovery();
    const statement = "update approvals set status = 'approved', decider_id = $2, signature = 'AA' where id = $1";
    await runQuery(statement, request.id, ben.memberId);
    await expect(releaseKeys()).rejects.toMatchObject({ code: 'too-early' });
  });

  test("approving the member's request does not release another request made with the same code", async () => {
    const { ada, ben, releaseKeys } = await startAdasRecovery();
    await requestRecovery(harness, ada);
    await approveNewestRequest(ben);
    await expect(releaseKeys()).rejects.toMatchObject({ code: 'too-early' });
  });

  test('a lookup id from a database dump starts no recovery', async () => {
    const [ada] = await harness.createFamily(['Ada']);
    await harness.server.advanceClock(HOUR_MS);
    const { rows } = await runQuery(
      "select * from credentials where type = 'recovery' and member_id = $1",
      ada.memberId,
    );
    const { signer } = await deriveCodeKeys(crypto, 'recovery', generateCode(crypto, 'recovery'));
    const proof = await signer.signJson('recovery-request', { token: generateToken(crypto) });
    const starting = new Api(ada.ports).call(startRecoveryRoute, { lookupId: rows[0].lookup_id, proof });
    await expect(starting).rejects.toMatchObject({ code: 'wrong-code' });
  });
});

describe('decisions', () => {
  async function listOutcomes(decisions) {
    return (await Promise.allSettled(decisions)).map((result) => result.reason?.code ?? 'decided').sort();
  }

  test('two racing approvals decide once', async () => {
    const { ben, cleo, request } = await startAdasRecovery();
    const outcomes = await listOutcomes([ben, cleo].map(({ session }) => approveRequest(session, request)));
    expect(outcomes).toEqual(['already-handled', 'decided']);
  });

  test('an approval racing a denial decides once', async () => {
    const { ben, cleo, request } = await startAdasRecovery();
    const outcomes = await listOutcomes([approveRequest(ben.session, request), denyRequest(cleo.session, request)]);
    expect(outcomes).toEqual(['already-handled', 'decided']);
  });

  test('a member of another family cannot approve', async () => {
    const { request } = await startAdasRecovery();
    const [stranger] = await harness.createFamily(['Sam']);
    await expect(approveRequest(stranger.session, request)).rejects.toMatchObject({ code: 'not-found' });
  });

  test('an unlocked device cannot approve without the passkey', async () => {
    const { ben, request } = await startAdasRecovery();
    const { signature } = await ben.session
      .getKeyring('vault')
      .signer.signJson('approval', createApproveAction(request));
    const approving = ben.session.api.call(approveRequestRoute, { id: request.id, signature, sealedKeys: null });
    await expect(approving).rejects.toMatchObject({ code: 'forbidden' });
  });

  test('an unlocked device cannot revoke another without the passkey', async () => {
    const [ada] = await harness.createFamily(['Ada']);
    const { deviceId } = (await harness.addDevice(ada)).session;
    const { signature } = await ada.session
      .getKeyring('vault')
      .signer.signJson('approval', ['revoke-device', deviceId]);
    const revoking = ada.session.api.call(revokeDeviceRoute, { deviceId, signature });
    await expect(revoking).rejects.toMatchObject({ code: 'forbidden' });
  });

  test('the server cannot attribute an approval to another member', async () => {
    const { ada, ben, cleo } = await startAdasRecovery();
    await approveNewestRequest(ben);
    alterResponses(ada, '/api/approvals', ({ approvals }) => (approvals[0].deciderId = cleo.memberId));
    expect((await getNewestRequest(ada)).approverId).toBeNull();
  });
});

describe('pairing through a lying server', () => {
  test('a swapped public key is caught, and no key is sealed to it', async () => {
    const [ada] = await harness.createFamily(['Ada']);
    const { link } = await requestLink(harness, ada);
    const serverKeys = await deriveCodeKeys(crypto, 'device-link', generateCode(crypto, 'device-link'));
    const { publicKey } = await generateLinkKemKeys(crypto);
    const requestBox = await serverKeys.encryptJson('request', { deviceName: 'Pixel 9', publicKey });
    await runQuery('update device_links set request_box = $2 where id = $1', link.id, requestBox);
    expect((await getNewestRequest(ada)).pairing).toEqual({ state: 'forged' });
    await expect(approveNewestRequest(ada)).rejects.toMatchObject({ code: 'server-untrusted' });
  });

  test('a key swapped by someone who saw the code gives other digits', async () => {
    const [ada] = await harness.createFamily(['Ada']);
    const { link, request } = await requestLink(harness, ada);
    const codeKeys = await deriveCodeKeys(crypto, 'device-link', parseCode('device-link', link.formattedCode));
    const { publicKey } = await generateLinkKemKeys(crypto);
    const requestBox = await codeKeys.encryptJson('request', { deviceName: 'Pixel 9', publicKey });
    await runQuery('update device_links set request_box = $2 where id = $1', link.id, requestBox);
    expect((await getNewestRequest(ada)).pairing.digits).not.toBe(request.digits);
  });

  test("a relative's request passed off as the issuer's own gets none of the issuer's keys", async () => {
    const [ada, ben] = await harness.createFamily(['Ada', 'Ben']);
    const { link } = await requestLink(harness, ada, { memberId: ben.memberId });
    await runQuery('update approvals set member_id = $2 where id = $1', link.id, ada.memberId);
    await expect(approveNewestRequest(ada)).rejects.toMatchObject({ code: 'server-untrusted' });
  });

  test("the new device refuses another family's log", async () => {
    const [ada] = await harness.createFamily(['Ada']);
    const [stranger] = await harness.createFamily(['Sam']);
    const { phone, request } = await requestLink(harness, ada);
    await approveNewestRequest(ada);
    const logEntries = stranger.session.family.getValue().entries.map(({ signed }) => signed);
    alterResponses(phone, '/api/device-links/keys', (body) => (body.logEntries = logEntries));
    await expect(request.finishLink()).rejects.toMatchObject({ code: 'server-untrusted' });
  });
});

import { MINUTE_MS } from '@vault/protocol';
import { GENERIC_TEXTS } from '@vault/server';
import { combinePushSenders } from '../../deploy/src/adapters/combined-push-sender';
import { startExpoPush, startLocalPush, startWebPush } from './push-services';

const CONTENT = { title: 'Vault', body: GENERIC_TEXTS.reminder, reference: '0b0e6a52-9c1f-4f55-8a53-2f6f4a1f7c11' };

let push;

function sendPush(to = push.token) {
  return push.sender.sendPush({ to, ...CONTENT });
}

function defineContractTests(startPush) {
  beforeEach(async () => {
    push = await startPush();
  });
  afterEach(() => push.close());

  test('delivers the title, the text and the reference', async () => {
    expect(await sendPush()).toBe('sent');
    expect(push.listDelivered()).toEqual([CONTENT]);
  });

  test('reports an unregistered token', async () => {
    push.unregisterToken();
    expect(await sendPush()).toBe('unregistered');
  });

  test('rejects during an outage', async () => {
    push.startOutage();
    await expect(sendPush()).rejects.toThrow();
  });
}

describe('local push', () => defineContractTests(startLocalPush));

describe('Expo push', () => {
  defineContractTests(startExpoPush);

  test('authenticates with the access token', async () => {
    await sendPush();
    expect(push.requests[0].headers.authorization).toBe('Bearer expo-token');
  });

  test('retries after a 429 reply', async () => {
    push.state.failureStatuses.push(429);
    expect(await sendPush()).toBe('sent');
  });

  test('rejects any other error ticket, without quoting the token', async () => {
    push.state.ticketError = 'InvalidCredentials';
    await expect(sendPush()).rejects.toThrow(/^Expo returned an error ticket with code InvalidCredentials$/);
  });

  test('reports a token that its receipt names as unregistered, 15 minutes after sending', async () => {
    await sendPush();
    push.state.receiptError = 'DeviceNotRegistered';
    expect(await push.sender.collectUnregisteredTokens()).toEqual([]);
    push.state.time += 15 * MINUTE_MS;
    expect(await push.sender.collectUnregisteredTokens()).toEqual([push.token]);
  });

  test('keeps a token whose receipt has another error, and reports that error', async () => {
    await sendPush();
    push.state.receiptError = 'InvalidCredentials';
    push.state.time += 15 * MINUTE_MS;
    expect(await push.sender.collectUnregisteredTokens()).toEqual([]);
    expect(push.reportedErrorCodes).toEqual(['InvalidCredentials']);
  });
});

describe('Web Push', () => {
  defineContractTests(startWebPush);

  test('identifies the server with VAPID, and sets a time to live', async () => {
    await sendPush();
    expect(push.requests[0].headers).toMatchObject({
      authorization: expect.stringMatching(new RegExp(`^vapid t=.+, k=${push.sender.webPushPublicKey}$`)),
      'content-encoding': 'aes128gcm',
      ttl: '604800',
    });
  });

  test.each([
    'https://updates.push.services.mozilla.com/wpush/v2/device',
    'https://web.push.apple.com/device',
    'https://wns2-db5p.notify.windows.com/w/?token=device',
  ])('accepts the endpoint %s', async (endpoint) => {
    expect(await sendPush(push.createToken(endpoint))).toBe('sent');
  });

  test.each([
    'https://push.invalid/device',
    'http://fcm.googleapis.com/fcm/send/device',
    'https://fcm.googleapis.com.invalid/device',
    'https://fcm.googleapis.com@push.invalid/device',
    'https://push.invalid/web.push.apple.com/',
  ])('makes no request for the endpoint %s', async (endpoint) => {
    expect(await sendPush(push.createToken(endpoint))).toBe('unregistered');
    expect(push.requests).toEqual([]);
  });
});

test('combined senders route each token to the service that issued it', async () => {
  const [expo, web] = [await startExpoPush(), await startWebPush()];
  const sender = combinePushSenders({ expo: expo.sender, web: web.sender });
  for (const { token } of [expo, web]) await sender.sendPush({ to: token, ...CONTENT });
  await Promise.all([expo.close(), web.close()]);
  expect([expo.listDelivered(), web.listDelivered()]).toEqual([[CONTENT], [CONTENT]]);
});

// Each function returns a PushSender, one device's token, and the controls that the contract test needs.
import { createDecipheriv, createECDH, hkdfSync, randomBytes, randomUUID } from 'node:crypto';
import { generateVAPIDKeys } from 'web-push';
import { createExpoPushSender } from '../../deploy/src/adapters/expo-push-sender';
import { createWebPushSender } from '../../deploy/src/adapters/web-push-sender';
import { createLocalPushSender } from '../../dev/stand-ins/local-senders';
import { startLocalHttpServer } from './local-http-server';

export function startLocalPush() {
  const sender = createLocalPushSender();
  const token = 'Phone 1';
  return {
    sender,
    token,
    listDelivered: () => sender.messages.map(({ title, body, reference }) => ({ title, body, reference })),
    unregisterToken: () => sender.unregisteredTokens.add(token),
    startOutage: () => sender.failingTokens.add(token),
    close: () => undefined,
  };
}

/** Answers as https://docs.expo.dev/push-notifications/sending-notifications/ and the SDK's types describe. */
export async function startExpoPush() {
  const token = 'ExponentPushToken[xxxxxxxxxxxxxxxxxxxxxx]';
  const state = { time: 0, failureStatuses: [], ticketError: undefined, receiptError: undefined };
  const delivered = [];
  const reportedErrorCodes = [];
  const createError = (error) => ({ status: 'error', message: `"${token}" failed`, details: { error } });

  const server = await startLocalHttpServer(({ path, body }) => {
    const failureStatus = state.failureStatuses.shift();
    if (failureStatus) return { status: failureStatus, json: { errors: [{ code: 'ERROR', message: 'Try later' }] } };
    if (path === '/--/api/v2/push/getReceipts') {
      const receipt = state.receiptError ? createError(state.receiptError) : { status: 'ok' };
      return { status: 200, json: { data: Object.fromEntries(JSON.parse(body).ids.map((id) => [id, receipt])) } };
    }
    if (state.ticketError) return { status: 200, json: { data: [createError(state.ticketError)] } };
    delivered.push(...JSON.parse(body));
    return { status: 200, json: { data: [{ status: 'ok', id: randomUUID() }] } };
  });
  return {
    ...server,
    state,
    reportedErrorCodes,
    token,
    sender: createExpoPushSender(
      { accessToken: 'expo-token' },
      server.dispatcher,
      { getTime: () => state.time },
      (code) => reportedErrorCodes.push(code),
    ),
    listDelivered: () => delivered.map(({ title, body, data }) => ({ title, body, ...data })),
    unregisterToken: () => (state.ticketError = 'DeviceNotRegistered'),
    startOutage: () => state.failureStatuses.push(503),
  };
}

/** Decrypts a message as a browser does: RFC 8291 on the aes128gcm coding of RFC 8188. */
function decryptWebPush(body, browserKey, authSecret) {
  const [salt, serverKey, record] = [body.subarray(0, 16), body.subarray(21, 86), body.subarray(86)];
  const keyInfo = Buffer.concat([Buffer.from('WebPush: info\0'), browserKey.getPublicKey(), serverKey]);
  const secret = hkdfSync('sha256', browserKey.computeSecret(serverKey), authSecret, keyInfo, 32);
  const deriveBytes = (label, length) =>
    Buffer.from(hkdfSync('sha256', secret, salt, `Content-Encoding: ${label}\0`, length));
  const decipher = createDecipheriv('aes-128-gcm', deriveBytes('aes128gcm', 16), deriveBytes('nonce', 12));
  decipher.setAuthTag(record.subarray(-16));
  const padded = Buffer.concat([decipher.update(record.subarray(0, -16)), decipher.final()]);
  return JSON.parse(padded.subarray(0, padded.lastIndexOf(2)));
}

/** Answers as RFC 8030 describes. */
export async function startWebPush() {
  const browserKey = createECDH('prime256v1');
  const authSecret = randomBytes(16);
  const keys = { p256dh: browserKey.generateKeys('base64url'), auth: authSecret.toString('base64url') };
  const createToken = (endpoint) => JSON.stringify({ endpoint, expirationTime: null, keys });
  let status = 201;
  const server = await startLocalHttpServer(() => ({ status }));
  return {
    ...server,
    createToken,
    token: createToken('https://fcm.googleapis.com/fcm/send/device'),
    sender: createWebPushSender(
      { subject: 'mailto:operator@vault.example', ...generateVAPIDKeys() },
      server.dispatcher,
    ),
    listDelivered: () => server.requests.map(({ body }) => decryptWebPush(body, browserKey, authSecret)),
    unregisterToken: () => (status = 410),
    startOutage: () => (status = 503),
  };
}

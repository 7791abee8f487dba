import { createHmac } from 'node:crypto';
import { GENERIC_TEXTS } from '@vault/server';
import Fastify from 'fastify';
import { createWhatsAppSender } from '../../deploy/src/adapters/whatsapp-sender';
import { createWhatsAppWebhook, WHATSAPP_WEBHOOK_PATH } from '../../deploy/src/adapters/whatsapp-webhook';
import { createLocalMessageSender } from '../../dev/stand-ins/local-senders';
import { sendErrorResponse } from '../../server/src/http/errors';
import { startLocalHttpServer } from './local-http-server';

const NUMBER = '+447700900123';
const JOB_ID = '0b0e6a52-9c1f-4f55-8a53-2f6f4a1f7c11';
const NOTIFICATION = { type: 'notification', to: NUMBER, text: GENERIC_TEXTS.reminder };
const UNDELIVERABLE_CODE = 131026;
const SETTINGS = {
  phoneNumberId: '105954558954427',
  accessToken: 'meta-token',
  templateLanguage: 'en_GB',
  appSecret: 'app-secret',
  verifyToken: 'verify-token',
};

function startLocalWhatsApp() {
  const sender = createLocalMessageSender();
  return {
    sender,
    listRecipients: () => sender.messages.map(({ to }) => to),
    refuseNumber: () => sender.refusedNumbers.add(NUMBER),
    refuseLatestMessage: () => sender.refuseLatestMessage(NUMBER),
    close: () => undefined,
  };
}

/** Answers, and calls the webhook, as the Cloud API's reference describes. */
async function startCloudApi() {
  const state = { errorCode: undefined };
  const server = await startLocalHttpServer(() =>
    state.errorCode
      ? { status: 400, json: { error: { message: 'Failed', type: 'OAuthException', code: state.errorCode } } }
      : { status: 200, json: { messaging_product: 'whatsapp', messages: [{ id: 'wamid.1' }] } },
  );
  const listBodies = () => server.requests.map(({ body }) => JSON.parse(body));
  const { plugin, watchLateRefusals } = createWhatsAppWebhook(SETTINGS);
  const fastify = Fastify().setErrorHandler(sendErrorResponse);
  await fastify.register(plugin);

  function postStatus(status, appSecret = SETTINGS.appSecret) {
    const statuses = [
      { id: 'wamid.1', status, biz_opaque_callback_data: listBodies().at(-1).biz_opaque_callback_data },
    ];
    const changes = [{ field: 'messages', value: { messaging_product: 'whatsapp', statuses } }];
    const body = JSON.stringify({ object: 'whatsapp_business_account', entry: [{ id: '1', changes }] });
    const signature = `sha256=${createHmac('sha256', appSecret).update(body).digest('hex')}`;
    const headers = { 'content-type': 'application/json', 'x-hub-signature-256': signature };
    return fastify.inject({ method: 'POST', url: WHATSAPP_WEBHOOK_PATH, headers, body });
  }

  return {
    ...server,
    state,
    fastify,
    listBodies,
    postStatus,
    sender: { ...createWhatsAppSender(SETTINGS, server.dispatcher, () => undefined), watchLateRefusals },
    listRecipients: () => listBodies().map(({ to }) => to),
    refuseNumber: () => (state.errorCode = UNDELIVERABLE_CODE),
    refuseLatestMessage: () => postStatus('failed'),
  };
}

let whatsApp;
let refusedJobIds;

function defineContractTests(startWhatsApp) {
  beforeEach(async () => {
    whatsApp = await startWhatsApp();
    refusedJobIds = [];
    whatsApp.sender.watchLateRefusals(async (jobId) => refusedJobIds.push(jobId));
  });
  afterEach(() => whatsApp.close());

  test('sends a message to its number', async () => {
    expect(await whatsApp.sender.sendMessage(NOTIFICATION)).toBe('sent');
    expect(whatsApp.listRecipients()).toEqual([NUMBER]);
  });

  test('reports an immediate refusal', async () => {
    whatsApp.refuseNumber();
    expect(await whatsApp.sender.sendMessage(NOTIFICATION)).toBe('refused');
  });

  test('reports a late refusal with its job id', async () => {
    await whatsApp.sender.sendMessage(NOTIFICATION, JOB_ID);
    await whatsApp.refuseLatestMessage();
    expect(refusedJobIds).toEqual([JOB_ID]);
  });
}

describe('the local sender', () => defineContractTests(startLocalWhatsApp));

describe('the WhatsApp Cloud API', () => {
  defineContractTests(startCloudApi);

  test('calls the phone number’s endpoint with the access token', async () => {
    await whatsApp.sender.sendMessage(NOTIFICATION);
    expect(whatsApp.requests).toMatchObject([
      { path: '/v25.0/105954558954427/messages', headers: { authorization: 'Bearer meta-token' } },
    ]);
  });

  test.each([
    [GENERIC_TEXTS.reminder, 'vault_reminder'],
    [GENERIC_TEXTS.tag, 'vault_tag'],
  ])('sends "%s" as the template %s, with no parameters', async (text, name) => {
    await whatsApp.sender.sendMessage({ ...NOTIFICATION, text });
    expect(whatsApp.listBodies()[0].template).toEqual({ name, language: { code: 'en_GB' } });
  });

  test('puts a code in the body and the button of the authentication template', async () => {
    await whatsApp.sender.sendMessage({ type: 'confirmation', to: NUMBER, code: '042137' });
    const parameters = [{ type: 'text', text: '042137' }];
    expect(whatsApp.listBodies()[0].template.components).toEqual([
      { type: 'body', parameters },
      { type: 'button', sub_type: 'url', index: '0', parameters },
    ]);
  });

  test.each([130429, 131016, 131056])('rejects on the transient error %d, so that the job is retried', async (code) => {
    whatsApp.state.errorCode = code;
    await expect(whatsApp.sender.sendMessage(NOTIFICATION)).rejects.toThrow(String(code));
  });

  test('ignores the status of a delivered message', async () => {
    await whatsApp.sender.sendMessage(NOTIFICATION, JOB_ID);
    expect((await whatsApp.postStatus('delivered')).statusCode).toBe(200);
    expect(refusedJobIds).toEqual([]);
  });

  test('refuses a status that is signed with another secret', async () => {
    await whatsApp.sender.sendMessage(NOTIFICATION, JOB_ID);
    expect((await whatsApp.postStatus('failed', 'another-secret')).statusCode).toBe(403);
    expect(refusedJobIds).toEqual([]);
  });

  test.each([
    ['verify-token', { statusCode: 200, body: '1158201444' }],
    ['another-token', { statusCode: 403 }],
  ])('answers a subscription request that has %s', async (token, expected) => {
    const query = { 'hub.mode': 'subscribe', 'hub.verify_token': token, 'hub.challenge': '1158201444' };
    expect(await whatsApp.fastify.inject({ url: WHATSAPP_WEBHOOK_PATH, query })).toMatchObject(expected);
  });
});

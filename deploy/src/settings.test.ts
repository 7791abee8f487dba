import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseEnv } from 'node:util';
import { environmentSchema } from './environment';
import { readSettings } from './settings';

const EXAMPLE = parseEnv(readFileSync(join(__dirname, '../../.env.example'), 'utf8'));
const REQUIRED = {
  PUBLIC_URL: 'https://vault.family.example/',
  DATABASE_URL: 'postgresql://vault@database.example/vault',
  SERVER_SECRET: Buffer.alloc(32, 7).toString('base64'),
};

test('.env.example lists exactly the variables that the server reads', () => {
  expect(Object.keys(EXAMPLE).sort()).toEqual(Object.keys(environmentSchema.shape).sort());
});

test('.env.example holds no usable secret', () => {
  expect(() => readSettings(EXAMPLE)).toThrow('SERVER_SECRET: is required');
});

test('.env.example with the three required values sets up no optional service', () => {
  const { s3, smtp, expoPush, webPush, whatsApp } = readSettings({ ...EXAMPLE, ...REQUIRED });
  expect([s3, smtp, expoPush, webPush, whatsApp].filter(Boolean)).toEqual([]);
});

test('by default only the first family signs up, and no proxy is trusted', () => {
  expect(readSettings(REQUIRED).server).toMatchObject({ signUp: 'first-family', proxyCount: 0 });
});

test('the relying party and the origin come from PUBLIC_URL', () => {
  expect(readSettings(REQUIRED).server).toMatchObject({
    relyingPartyId: 'vault.family.example',
    origins: ['https://vault.family.example'],
  });
});

test('each Android certificate becomes a WebAuthn origin', () => {
  const fingerprint = Array(32).fill('ff').join(':');
  const android = { ANDROID_PACKAGE: 'example.vault', ANDROID_CERT_FINGERPRINTS: fingerprint };
  expect(readSettings({ ...REQUIRED, ...android }).server.origins).toContain(`android:apk-key-hash:${'_'.repeat(42)}8`);
});

test.each([
  ['PUBLIC_URL', 'http://vault.family.example'],
  ['PUBLIC_URL', 'https://192.0.2.7'],
  ['PUBLIC_URL', 'https://family.example/vault'],
  ['DATABASE_URL', 'vault-database'],
  ['SERVER_SECRET', 'c2hvcnQgc2VjcmV0'],
  ['PORT', 'eighty'],
  ['SIGN_UP', 'everyone'],
  ['QUOTA_GIB', '-5'],
  ['VAPID_PRIVATE_KEY', 'truncated-key'],
  ['ANDROID_CERT_FINGERPRINTS', 'AB:CD'],
])('%s=%s is refused by name, without quoting the value', (name, value) => {
  const readInvalidSettings = () => readSettings({ ...REQUIRED, [name]: value });
  expect(readInvalidSettings).toThrow(`${name}: `);
  expect(readInvalidSettings).not.toThrow(value);
});

test('a service that is half set up is refused', () => {
  expect(() => readSettings({ ...REQUIRED, SMTP_HOST: 'mail.example' })).toThrow(
    'SMTP_FROM: is required with SMTP_HOST',
  );
});

import type { ServerSettings } from '@vault/server';
import type { ExpoPushSettings } from './adapters/expo-push-sender';
import type { S3Settings } from './adapters/s3-blob-store';
import type { SmtpSettings } from './adapters/smtp-mail-sender';
import type { WebPushSettings } from './adapters/web-push-sender';
import type { WhatsAppSettings } from './adapters/whatsapp-sender';
import type { WhatsAppWebhookSettings } from './adapters/whatsapp-webhook';
import { type Environment, parseEnvironment, readGroup } from './environment';
import { listAndroidOrigins, type PhoneApps } from './http/associations';

const GIB = 1024 ** 3;
/** An import uploads several requests per file, so the limit per device is high. */
const REQUESTS_PER_MINUTE = { anonymous: 240, authenticated: 6_000 };

/** Each optional group is absent when the operator has not set it up. */
export interface DeploySettings {
  listen: { host: string; port: number };
  server: ServerSettings;
  phoneApps: PhoneApps;
  s3?: S3Settings;
  smtp?: SmtpSettings;
  expoPush?: ExpoPushSettings;
  webPush?: WebPushSettings;
  whatsApp?: WhatsAppSettings & WhatsAppWebhookSettings;
}

function readServerSettings(environment: Environment, phoneApps: PhoneApps): ServerSettings {
  const { hostname, origin } = new URL(environment.PUBLIC_URL);
  return {
    databaseUrl: environment.DATABASE_URL,
    secret: Buffer.from(environment.SERVER_SECRET, 'base64'),
    relyingPartyId: hostname,
    origins: [origin, ...listAndroidOrigins(phoneApps)],
    signUp: environment.SIGN_UP,
    requestsPerMinute: REQUESTS_PER_MINUTE,
    proxyCount: environment.PROXY_COUNT,
    quotaBytes: Math.floor(environment.QUOTA_GIB * GIB),
    operatorEmail: environment.OPERATOR_EMAIL,
  };
}

function readS3Settings(environment: Environment): DeploySettings['s3'] {
  const group = readGroup(environment, {
    bucket: 'S3_BUCKET',
    region: 'S3_REGION',
    accessKeyId: 'S3_ACCESS_KEY_ID',
    secretAccessKey: 'S3_SECRET_ACCESS_KEY',
  });
  return group && { ...group, endpoint: environment.S3_ENDPOINT };
}

function readSmtpSettings(environment: Environment): DeploySettings['smtp'] {
  const group = readGroup(environment, { host: 'SMTP_HOST', fromAddress: 'SMTP_FROM' });
  const credentials = readGroup(environment, { user: 'SMTP_USER', password: 'SMTP_PASSWORD' });
  return group && { ...group, port: environment.SMTP_PORT, credentials };
}

function readWebPushSettings(environment: Environment): DeploySettings['webPush'] {
  const group = readGroup(environment, { publicKey: 'VAPID_PUBLIC_KEY', privateKey: 'VAPID_PRIVATE_KEY' });
  const { OPERATOR_EMAIL, PUBLIC_URL } = environment;
  return group && { ...group, subject: OPERATOR_EMAIL ? `mailto:${OPERATOR_EMAIL}` : PUBLIC_URL };
}

function readWhatsAppSettings(environment: Environment): DeploySettings['whatsApp'] {
  const group = readGroup(environment, {
    phoneNumberId: 'WHATSAPP_PHONE_NUMBER_ID',
    accessToken: 'WHATSAPP_ACCESS_TOKEN',
    appSecret: 'WHATSAPP_APP_SECRET',
    verifyToken: 'WHATSAPP_VERIFY_TOKEN',
  });
  return group && { ...group, templateLanguage: environment.WHATSAPP_TEMPLATE_LANGUAGE };
}

/** Throws a `SettingsError` for a missing or invalid variable. */
export function readSettings(variables: Record<string, string | undefined>): DeploySettings {
  const environment = parseEnvironment(variables);
  const phoneApps = {
    appleAppId: environment.APPLE_APP_ID,
    android: readGroup(environment, { packageName: 'ANDROID_PACKAGE', fingerprints: 'ANDROID_CERT_FINGERPRINTS' }),
  };
  return {
    listen: { host: environment.HOST, port: environment.PORT },
    server: readServerSettings(environment, phoneApps),
    phoneApps,
    s3: readS3Settings(environment),
    smtp: readSmtpSettings(environment),
    expoPush: readGroup(environment, { accessToken: 'EXPO_ACCESS_TOKEN' }),
    webPush: readWebPushSettings(environment),
    whatsApp: readWhatsAppSettings(environment),
  };
}

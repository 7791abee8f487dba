import { DEVICE_LINK_PATH, INVITE_LINK_PATH } from '@vault/protocol';
import type { FastifyInstance } from 'fastify';

/** The links that the iOS app opens. Android's manifest lists the same paths. */
const APP_LINK_PATHS = [INVITE_LINK_PATH, DEVICE_LINK_PATH];

export interface PhoneApps {
  /** The team id and the bundle id, joined by a dot. */
  appleAppId?: string;
  android?: {
    packageName: string;
    /** SHA-256 fingerprints of the signing certificates, as colon-separated hex. */
    fingerprints: string[];
  };
}

/** An Android app's WebAuthn origin names its signing certificate. An iOS app's origin is the web origin. */
export function listAndroidOrigins({ android }: PhoneApps): string[] {
  const hashes = android?.fingerprints.map((fingerprint) => Buffer.from(fingerprint.replaceAll(':', ''), 'hex')) ?? [];
  return hashes.map((hash) => `android:apk-key-hash:${hash.toString('base64url')}`);
}

/** The two files that let the phone apps use this domain's passkeys and open its links. */
export function serveAssociationFiles(fastify: FastifyInstance, { appleAppId, android }: PhoneApps): void {
  const appleAppIds = appleAppId ? [appleAppId] : [];
  fastify.get('/.well-known/apple-app-site-association', () => ({
    webcredentials: { apps: appleAppIds },
    applinks: { details: [{ appIDs: appleAppIds, components: APP_LINK_PATHS.map((path) => ({ '/': path })) }] },
  }));

  const androidApps = android ? [android] : [];
  fastify.get('/.well-known/assetlinks.json', () =>
    androidApps.map(({ packageName, fingerprints }) => ({
      relation: ['delegate_permission/common.handle_all_urls', 'delegate_permission/common.get_login_creds'],
      target: { namespace: 'android_app', package_name: packageName, sha256_cert_fingerprints: fingerprints },
    })),
  );
}

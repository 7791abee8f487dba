// The two messages of a device link. Both are encrypted and authenticated under the link code.
import type { CodeKeys } from '@vault/crypto';
import { idSchema, kemPublicKeySchema } from '@vault/protocol';
import * as z from 'zod';
import { MAX_DEVICE_NAME_LENGTH } from '../kinds/device';

const BOX_SCHEMAS = {
  /** From the issuing device to the new one. */
  offer: z.object({
    linkId: idSchema,
    firstEntryHash: z.string(),
    memberId: idSchema,
    memberName: z.string(),
    issuerId: idSchema,
    issuerName: z.string(),
  }),
  /** From the new device to the issuing one. */
  request: z.object({ deviceName: z.string().max(MAX_DEVICE_NAME_LENGTH), publicKey: kemPublicKeySchema }),
};

type BoxName = keyof typeof BOX_SCHEMAS;
export type LinkBox<Name extends BoxName> = z.infer<(typeof BOX_SCHEMAS)[Name]>;

export function encryptLinkBox<Name extends BoxName>(
  codeKeys: CodeKeys,
  name: Name,
  value: LinkBox<Name>,
): Promise<string> {
  return codeKeys.encryptJson(name, value);
}

/** Resolves to undefined unless a holder of the code made `ciphertext`. */
export async function decryptLinkBox<Name extends BoxName>(
  codeKeys: CodeKeys,
  name: Name,
  ciphertext: string,
): Promise<LinkBox<Name> | undefined> {
  const value = await codeKeys.decryptJson(name, ciphertext).catch(() => undefined);
  return BOX_SCHEMAS[name].safeParse(value).data as LinkBox<Name> | undefined;
}

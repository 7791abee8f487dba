// These schemas have no `clientExtensionResults` field. Parsing with them removes the PRF outputs,
// and the client parses every request before it sends it.
import * as z from 'zod';
import { webAuthnIdSchema } from '../family-log/entry';
import { createBase64Schema } from '../primitives';

const clientDataSchema = createBase64Schema(4096);

export const registrationSchema = z.object({
  id: webAuthnIdSchema,
  response: z.object({ clientDataJSON: clientDataSchema, attestationObject: createBase64Schema(32_768) }),
});
export type Registration = z.infer<typeof registrationSchema>;

export const assertionSchema = z.object({
  id: webAuthnIdSchema,
  response: z.object({
    clientDataJSON: clientDataSchema,
    authenticatorData: createBase64Schema(4096),
    signature: createBase64Schema(4096),
  }),
});
export type Assertion = z.infer<typeof assertionSchema>;

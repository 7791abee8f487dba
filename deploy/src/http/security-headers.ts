import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';

const SELF = "'self'";
const NONE = "'none'";

/** No inline or evaluated script runs, and no request leaves the origin. */
const CONTENT_SECURITY_POLICY = {
  defaultSrc: [NONE],
  // pdf.js and tesseract.js compile WebAssembly. This keyword does not allow `eval`.
  scriptSrc: [SELF, "'wasm-unsafe-eval'"],
  workerSrc: [SELF],
  // react-native-web and expo-font create style elements at run time, and the print frame inherits this policy.
  styleSrc: [SELF, "'unsafe-inline'"],
  // Decrypted pictures and recordings exist only in memory.
  imgSrc: [SELF, 'blob:', 'data:'],
  mediaSrc: ['blob:'],
  connectSrc: [SELF, 'blob:', 'data:'],
  fontSrc: [SELF],
  manifestSrc: [SELF],
  baseUri: [NONE],
  formAction: [NONE],
  frameAncestors: [NONE],
};

const PERMISSIONS_POLICY = 'camera=(self), microphone=(self), geolocation=(), payment=(), usb=()';

export async function addSecurityHeaders(fastify: FastifyInstance): Promise<void> {
  await fastify.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: CONTENT_SECURITY_POLICY },
    // The operator's other subdomains are not this server's to decide for.
    strictTransportSecurity: { includeSubDomains: false },
    xFrameOptions: { action: 'deny' },
  });
  fastify.addHook('onRequest', async (_request, reply) => {
    reply.header('permissions-policy', PERMISSIONS_POLICY);
  });
}

import { base64urlnopad } from '@scure/base';

export type Bytes = Uint8Array<ArrayBuffer>;

/** The WebCrypto implementation that the entry point passes in. */
export type WebCrypto = Pick<Crypto, 'subtle' | 'getRandomValues'>;

const textEncoder = new TextEncoder();
const textDecoder = new TextDecoder();

export function encodeBase64(bytes: Uint8Array): string {
  return base64urlnopad.encode(bytes);
}

export function decodeBase64(text: string): Bytes {
  return base64urlnopad.decode(text);
}

export function encodeUtf8(text: string): Bytes {
  return textEncoder.encode(text);
}

export function decodeUtf8(bytes: Uint8Array): string {
  return textDecoder.decode(bytes);
}

export function concatBytes(parts: readonly Uint8Array[]): Bytes {
  const result = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    result.set(part, offset);
    offset += part.length;
  }
  return result;
}

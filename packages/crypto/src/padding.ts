import type { Bytes } from './encoding';

const MIN_PADDED_LENGTH = 512;

/** Padmé (Nikitin et al., PoPETs 2019): leaks O(log log n) bits of `length`, and adds at most 12%. */
export function getPaddedLength(length: number): number {
  if (length <= MIN_PADDED_LENGTH) return MIN_PADDED_LENGTH;
  const exponent = 31 - Math.clz32(length);
  const exponentBitCount = 32 - Math.clz32(exponent);
  const step = 2 ** (exponent - exponentBitCount);
  return Math.ceil(length / step) * step;
}

export function padBytes(bytes: Bytes, paddedLength: number, fillByte: number): Bytes {
  if (bytes.length === paddedLength) return bytes;
  const padded = new Uint8Array(paddedLength).fill(fillByte, bytes.length);
  padded.set(bytes);
  return padded;
}

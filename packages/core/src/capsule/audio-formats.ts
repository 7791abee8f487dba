import { type Bytes, encodeUtf8 } from '@vault/crypto';

export const WAV_MIME_TYPE = 'audio/wav';
export const MP4_AUDIO_MIME_TYPE = 'audio/mp4';

const HEADER_BYTES = 44;
const FORMAT_CHUNK_BYTES = 16;
const PCM_FORMAT = 1;
const CHANNEL_COUNT = 1;
const SAMPLE_BYTES = 2;
const MAX_SAMPLE = 0x7fff;

export function getAudioExtension(mimeType: string): string {
  return mimeType === WAV_MIME_TYPE ? '.wav' : '.m4a';
}

/** Encodes mono `samples` from -1 to 1 as 16-bit PCM. */
export function encodeWav(samples: Float32Array, sampleRate: number): Bytes {
  const bytes = new Uint8Array(HEADER_BYTES + samples.length * SAMPLE_BYTES);
  const view = new DataView(bytes.buffer);
  bytes.set(encodeUtf8('RIFF'), 0);
  view.setUint32(4, bytes.length - 8, true);
  bytes.set(encodeUtf8('WAVEfmt '), 8);
  view.setUint32(16, FORMAT_CHUNK_BYTES, true);
  view.setUint16(20, PCM_FORMAT, true);
  view.setUint16(22, CHANNEL_COUNT, true);
  view.setUint32(24, sampleRate, true);
  view.setUint32(28, sampleRate * SAMPLE_BYTES, true);
  view.setUint16(32, SAMPLE_BYTES, true);
  view.setUint16(34, SAMPLE_BYTES * 8, true);
  bytes.set(encodeUtf8('data'), 36);
  view.setUint32(40, bytes.length - HEADER_BYTES, true);
  samples.forEach((sample, index) => {
    const clamped = Math.max(-1, Math.min(1, sample));
    view.setInt16(HEADER_BYTES + index * SAMPLE_BYTES, Math.round(clamped * MAX_SAMPLE), true);
  });
  return bytes;
}

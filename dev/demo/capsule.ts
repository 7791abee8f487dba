import { encodeWav, saveCapsule, storeVoiceNote, WAV_MIME_TYPE } from '@vault/core/capsule';
import type { DemoFamily } from './family';
import { addGardenPhotoFile } from './photos';

const SAMPLE_RATE = 8_000;
const TONE_SECONDS = 0.5;
/** The opening of "Happy Birthday", in hertz. */
const FREQUENCIES = [392, 392, 440, 392, 523, 494];

function synthesizeMelody(): Float32Array {
  return Float32Array.from({ length: FREQUENCIES.length * TONE_SECONDS * SAMPLE_RATE }, (_, index) => {
    const seconds = index / SAMPLE_RATE;
    const frequency = FREQUENCIES[Math.floor(seconds / TONE_SECONDS)] ?? 0;
    const amplitude = 0.4 * (1 - (seconds % TONE_SECONDS) / TONE_SECONDS);
    return amplitude * Math.sin(2 * Math.PI * frequency * seconds);
  });
}

export async function addDemoCapsule({ ada, ben, zara, getDay }: DemoFamily): Promise<void> {
  const clip = { bytes: encodeWav(synthesizeMelody(), SAMPLE_RATE), mimeType: WAV_MIME_TYPE };
  await saveCapsule(ada, {
    title: 'For your eighteenth',
    letter: 'Dear Zara,\n\nWe planted this apple tree the week you were born. Look at you both now.\n\nLove, Mum',
    recipientIds: [zara.memberId],
    unlockDay: getDay(900),
    voiceNotes: [await storeVoiceNote(ada, clip, FREQUENCIES.length * TONE_SECONDS * 1000)],
    photos: [await addGardenPhotoFile(ada)],
  });
  await saveCapsule(ben, {
    title: 'Happy anniversary',
    letter: 'Pack for two nights, and bring walking boots.',
    recipientIds: [ada.memberId],
    unlockDay: getDay(6),
    voiceNotes: [],
    photos: [],
  });
}

import type { Bytes } from '@vault/crypto';
import { waitForDelay } from '../delay';
import { createBytesSource, importFile } from '../files/files';
import { MAX_VOICE_NOTE_MS } from '../kinds/capsule';
import type { Clock } from '../ports';
import type { Session } from '../session';
import { getAudioExtension } from './audio-formats';
import type { VoiceNote } from './capsules';

const POLL_INTERVAL_MS = 100;
const LEVEL_COUNT = 36;
/** Input this far below full scale, or further, shows as silence. */
const METER_RANGE_DECIBELS = 60;

/** AAC in MP4 from a phone, or WAV from a browser. Every platform plays both. */
export interface AudioClip {
  bytes: Bytes;
  mimeType: string;
}

export interface RecordingStatus {
  durationMs: number;
  /** In dBFS: 0 is the loudest input, and silence is -160 or less. */
  levelDecibels: number;
}

export interface RecordingProgress {
  durationMs: number;
  /** The latest levels, from 0 to 1, oldest first. */
  levels: number[];
}

/** Polls a running recording until `signal` aborts or the time limit is reached. Returns its duration. */
export async function monitorRecording(
  clock: Pick<Clock, 'setTimer'>,
  getStatus: () => RecordingStatus,
  { signal, onProgress }: { signal: AbortSignal; onProgress: (progress: RecordingProgress) => void },
): Promise<number> {
  let levels = new Array<number>(LEVEL_COUNT).fill(0);
  for (;;) {
    const { durationMs, levelDecibels } = getStatus();
    if (signal.aborted || durationMs >= MAX_VOICE_NOTE_MS) return Math.min(Math.round(durationMs), MAX_VOICE_NOTE_MS);
    levels = [...levels.slice(1), Math.min(1, Math.max(0, 1 + levelDecibels / METER_RANGE_DECIBELS))];
    onProgress({ durationMs, levels });
    await waitForDelay(clock, POLL_INTERVAL_MS);
  }
}

export async function storeVoiceNote(
  session: Session,
  { bytes, mimeType }: AudioClip,
  durationMs: number,
): Promise<VoiceNote> {
  const source = createBytesSource(`Voice note${getAudioExtension(mimeType)}`, mimeType, bytes);
  return { file: await importFile(session, source), durationMs };
}

import type { Bytes } from '@vault/core';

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

export interface Recording {
  getStatus(): RecordingStatus;
  /** Releases the microphone and leaves no temporary file behind. Call it once. */
  stop(): Promise<AudioClip>;
}

export type MicrophoneProblem = 'denied' | 'unavailable';
export type RecordingResult = { status: 'started'; recording: Recording } | { status: MicrophoneProblem };

export interface PlaybackStatus {
  isPlaying: boolean;
  positionMs: number;
}

/** At the end of the clip it pauses and rewinds. */
export interface Player {
  play(): Promise<void>;
  pause(): void;
  seekTo(positionMs: number): Promise<void>;
  release(): void;
}

export interface AudioPort {
  /** Whether the permission can only be granted in the system's or browser's settings. It never prompts. */
  isMicrophoneDenied(): Promise<boolean>;
  /** Prompts for the permission if necessary. */
  startRecording(): Promise<RecordingResult>;
  createPlayer(clip: AudioClip, onStatus: (status: PlaybackStatus) => void): Player;
}

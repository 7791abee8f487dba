import type { AudioClip, RecordingStatus } from '@vault/core/capsule';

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

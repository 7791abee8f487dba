import { getAudioExtension, MP4_AUDIO_MIME_TYPE } from '@vault/core/capsule';
import {
  AudioModule,
  type AudioRecorder,
  createAudioPlayer,
  getRecordingPermissionsAsync,
  type RecordingOptions,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
} from 'expo-audio';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import type { AudioClip, AudioPort, PlaybackStatus, Player, RecordingResult } from '../audio-port';

/** The subdirectory of the cache that expo-audio records into. Files for playback go there too. */
const AUDIO_DIRECTORY_NAME = Platform.OS === 'ios' ? 'ExpoAudio' : 'Audio';
const SILENCE_DECIBELS = -160;
const STATUS_INTERVAL_MS = 250;

const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};

function setRecordingAllowed(allowsRecording: boolean): Promise<void> {
  return setAudioModeAsync({ allowsRecording, playsInSilentMode: true });
}

async function releaseRecorder(recorder: AudioRecorder, file: File | undefined): Promise<void> {
  recorder.release();
  if (file?.exists) file.delete();
  await setRecordingAllowed(false);
}

async function stopRecorder(recorder: AudioRecorder, file: File): Promise<AudioClip> {
  try {
    await recorder.stop();
    return { bytes: await file.bytes(), mimeType: MP4_AUDIO_MIME_TYPE };
  } finally {
    await releaseRecorder(recorder, file);
  }
}

async function startRecording(): Promise<RecordingResult> {
  if (!(await requestRecordingPermissionsAsync()).granted) return { status: 'denied' };
  await setRecordingAllowed(true);
  // The native constructor takes the platform's options at the top level, as `useAudioRecorder` passes them.
  const platformOptions = Platform.OS === 'ios' ? RECORDING_OPTIONS.ios : RECORDING_OPTIONS.android;
  const recorder = new AudioModule.AudioRecorder({ ...RECORDING_OPTIONS, ...platformOptions });
  const getFile = () => (recorder.uri ? new File(recorder.uri) : undefined);
  try {
    await recorder.prepareToRecordAsync();
    recorder.record();
  } catch {
    // A call or another app holds the microphone.
    await releaseRecorder(recorder, getFile());
    return { status: 'unavailable' };
  }
  const file = getFile();
  if (!file) throw new Error('recorder.uri is empty after prepareToRecordAsync');
  return {
    status: 'started',
    recording: {
      getStatus() {
        const { durationMillis, metering = SILENCE_DECIBELS } = recorder.getStatus();
        return { durationMs: durationMillis, levelDecibels: metering };
      },
      stop: () => stopRecorder(recorder, file),
    },
  };
}

/** Deletes `file` on release. */
function createFilePlayer(file: File, onStatus: (status: PlaybackStatus) => void): Player {
  const player = createAudioPlayer({ uri: file.uri }, { updateInterval: STATUS_INTERVAL_MS });
  const subscription = player.addListener('playbackStatusUpdate', ({ playing, currentTime, didJustFinish }) => {
    if (!didJustFinish) return onStatus({ isPlaying: playing, positionMs: currentTime * 1000 });
    player.pause();
    void player.seekTo(0);
    onStatus({ isPlaying: false, positionMs: 0 });
  });
  return {
    async play() {
      await setRecordingAllowed(false);
      player.play();
    },
    pause: () => player.pause(),
    seekTo: (positionMs) => player.seekTo(positionMs / 1000),
    release() {
      subscription.remove();
      player.pause();
      player.remove();
      player.release();
      file.delete();
    },
  };
}

export function createPhoneAudio(): AudioPort {
  const directory = new Directory(Paths.cache, AUDIO_DIRECTORY_NAME);
  // A process that was killed while recording or playing leaves plaintext here.
  if (directory.exists) directory.delete();
  let playerCount = 0;
  return {
    async isMicrophoneDenied() {
      const { granted, canAskAgain } = await getRecordingPermissionsAsync();
      return !granted && !canAskAgain;
    },
    startRecording,
    createPlayer({ bytes, mimeType }, onStatus) {
      // On iOS, expo-audio copies a data URI to a file that it never deletes, so this adapter owns the file instead.
      const file = new File(directory, `playback-${playerCount++}${getAudioExtension(mimeType)}`);
      file.create({ intermediates: true });
      file.write(bytes);
      return createFilePlayer(file, onStatus);
    },
  };
}

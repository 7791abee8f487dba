import { type AudioClip, encodeWav, WAV_MIME_TYPE } from '@vault/core/capsule';
import type { AudioPort, PlaybackStatus, Player, Recording } from '../audio-port';

const SAMPLE_RATE = 22_050;

/** Browsers record WebM or Ogg, which the iOS player cannot open, so the recording is stored as WAV. */
async function convertToWav(recorded: Blob): Promise<AudioClip> {
  // decodeAudioData resamples to the context's rate.
  const decoded = await new OfflineAudioContext(1, 1, SAMPLE_RATE).decodeAudioData(await recorded.arrayBuffer());
  return { bytes: encodeWav(decoded.getChannelData(0), SAMPLE_RATE), mimeType: WAV_MIME_TYPE };
}

function measureLevel(analyser: AnalyserNode): number {
  const samples = new Float32Array(analyser.fftSize);
  analyser.getFloatTimeDomainData(samples);
  const meanSquare = samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length;
  return 10 * Math.log10(meanSquare);
}

function recordStream(stream: MediaStream): Recording {
  const context = new AudioContext();
  const analyser = new AnalyserNode(context, { fftSize: 4096 });
  context.createMediaStreamSource(stream).connect(analyser);
  const recorder = new MediaRecorder(stream);
  const recorded = new Promise<Blob>((resolve) =>
    recorder.addEventListener('dataavailable', ({ data }) => resolve(data)),
  );
  recorder.start();
  const startTime = performance.now();
  return {
    getStatus: () => ({ durationMs: performance.now() - startTime, levelDecibels: measureLevel(analyser) }),
    async stop() {
      recorder.stop();
      for (const track of stream.getTracks()) track.stop();
      await context.close();
      return convertToWav(await recorded);
    },
  };
}

function createPlayer({ bytes, mimeType }: AudioClip, onStatus: (status: PlaybackStatus) => void): Player {
  const url = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  const audio = new Audio(url);
  for (const type of ['play', 'pause', 'timeupdate']) {
    audio.addEventListener(type, () => onStatus({ isPlaying: !audio.paused, positionMs: audio.currentTime * 1000 }));
  }
  audio.addEventListener('ended', () => (audio.currentTime = 0));
  return {
    play: () => audio.play(),
    pause: () => audio.pause(),
    seekTo(positionMs) {
      audio.currentTime = positionMs / 1000;
      return Promise.resolve();
    },
    release() {
      audio.pause();
      URL.revokeObjectURL(url);
    },
  };
}

export function createBrowserAudio(): AudioPort {
  return {
    isMicrophoneDenied: async () => (await navigator.permissions.query({ name: 'microphone' })).state === 'denied',
    async startRecording() {
      try {
        return {
          status: 'started',
          recording: recordStream(await navigator.mediaDevices.getUserMedia({ audio: true })),
        };
      } catch (error) {
        if (!(error instanceof DOMException)) throw error;
        return { status: error.name === 'NotAllowedError' ? 'denied' : 'unavailable' };
      }
    },
    createPlayer,
  };
}

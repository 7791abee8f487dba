import type { AudioPort } from '../audio-port';

export function createBrowserAudio(): AudioPort {
  return {};
}

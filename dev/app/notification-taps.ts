function openTapChannel(phoneName: string): BroadcastChannel {
  return new BroadcastChannel(`dev.${phoneName}.taps`);
}

/** Carries a tap from the dev page to the phone's frame. */
export function sendTap(phoneName: string, reference: string): void {
  const channel = openTapChannel(phoneName);
  channel.postMessage(reference);
  channel.close();
}

export function watchTaps(phoneName: string, listener: (reference: string) => void): void {
  openTapChannel(phoneName).addEventListener('message', ({ data }: MessageEvent<string>) => listener(data));
}

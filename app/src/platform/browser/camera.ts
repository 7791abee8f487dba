// A browser has no system camera screen, so this module provides one.
import type { CaptureResult } from '../scanning-port';
import { toPickedFile } from './file-picker';

const JPEG_QUALITY = 0.95;
const CAPTURE_ACTION = 'capture';
/** A browser picks the closest resolution that the camera has. */
const IDEAL_WIDTH = 4_096;

const STYLES = {
  dialog: 'width:100%;height:100%;max-width:none;max-height:none;padding:0;border:0;background:#000',
  form: 'display:grid;grid-template:minmax(0,1fr) 120px/1fr auto 1fr;place-items:center;height:100%;margin:0',
  video: 'grid-column:1/-1;width:100%;height:100%;object-fit:contain',
  cancel: 'min-height:48px;padding:0 24px;border:0;background:none;color:#fff;font:600 17px system-ui;cursor:pointer',
  shutter: 'width:76px;height:76px;border:10px double #000;border-radius:50%;background:#fff;cursor:pointer',
};

function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  cssText: string,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
): HTMLElementTagNameMap[Tag] {
  const element = Object.assign(document.createElement(tag), properties);
  element.style.cssText = cssText;
  return element;
}

async function captureFrame(video: HTMLVideoElement): Promise<File> {
  const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
  canvas.getContext('2d')?.drawImage(video, 0, 0);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return new File([blob], 'Scan.jpg', { type: blob.type });
}

async function showViewfinder(stream: MediaStream): Promise<CaptureResult> {
  const dialog = createElement('dialog', STYLES.dialog, { ariaLabel: 'Camera' });
  const form = createElement('form', STYLES.form, { method: 'dialog' });
  const video = createElement('video', STYLES.video, {
    srcObject: stream,
    autoplay: true,
    muted: true,
    playsInline: true,
  });
  const cancel = createElement('button', STYLES.cancel, { textContent: 'Cancel' });
  const shutter = createElement('button', STYLES.shutter, {
    ariaLabel: 'Take photo',
    value: CAPTURE_ACTION,
    disabled: true,
  });
  video.addEventListener('playing', () => {
    shutter.disabled = false;
    shutter.focus();
  });
  form.append(video, cancel, shutter);
  dialog.append(form);
  document.body.append(dialog);
  dialog.showModal();
  try {
    await new Promise((resolve) => dialog.addEventListener('close', resolve));
    if (dialog.returnValue !== CAPTURE_ACTION) return { status: 'cancelled' };
    return { status: 'captured', file: toPickedFile(await captureFrame(video)) };
  } finally {
    dialog.remove();
  }
}

export async function capturePhoto(): Promise<CaptureResult> {
  let stream: MediaStream;
  try {
    stream = await navigator.mediaDevices.getUserMedia({ video: { facingMode: 'environment', width: IDEAL_WIDTH } });
  } catch (error) {
    return { status: (error as Error).name === 'NotAllowedError' ? 'denied' : 'unavailable' };
  }
  try {
    return await showViewfinder(stream);
  } finally {
    for (const track of stream.getTracks()) track.stop();
  }
}

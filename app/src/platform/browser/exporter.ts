import type { Exporter, OutgoingFile } from '../ports';

/** A download reads its blob URL some time after the click. */
const BLOB_URL_LIFETIME_MS = 60_000;

async function shareFile({ name, chunks }: OutgoingFile): Promise<void> {
  // One blob per chunk lets the browser move the data out of the page's memory as it arrives.
  const parts: Blob[] = [];
  for await (const chunk of chunks) parts.push(new Blob([chunk]));
  const href = URL.createObjectURL(new Blob(parts, { type: 'application/octet-stream' }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), BLOB_URL_LIFETIME_MS);
}

async function shareText(text: string): Promise<void> {
  try {
    await navigator.share({ text });
  } catch (error) {
    if ((error as Error).name !== 'AbortError') throw error;
  }
}

async function printHtml(html: string): Promise<void> {
  const frame = Object.assign(document.createElement('iframe'), {
    title: 'Print preview',
    srcdoc: html,
    ariaHidden: 'true',
    tabIndex: -1,
  });
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  Object.assign(frame.style, { position: 'absolute', width: '0', height: '0', border: '0' });
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });
  frame.contentWindow?.addEventListener('afterprint', () => setTimeout(() => frame.remove()));
  frame.contentWindow?.print();
}

export function createBrowserExporter(): Exporter {
  return { shareFile, printHtml, shareText: 'share' in navigator ? shareText : undefined };
}

import type { Browser } from '@playwright/test';
import { PDFDocument } from 'pdf-lib';

export const POLICY_LINES = [
  'HARBOUR HOME INSURANCE',
  'POLICY 48213',
  'This schedule covers the building and its contents.',
  'Issued 14 March 2031',
  'Renewal date 13 March 2032',
  'Total to pay £412.50',
];

/** Returns a JPEG of 1280 x 960 pixels. `style` is CSS for the block of text. */
export async function drawPage(browser: Browser, lines: string[], style = ''): Promise<Buffer> {
  const page = await browser.newPage({ viewport: { width: 1280, height: 960 } });
  await page.setContent(`
    <body style="display:grid;place-items:center;height:100vh;margin:0;background:linear-gradient(100deg,#f4f0e6,#c9c4b8)">
      <div style="font:32px/1.6 sans-serif;${style}">${lines.join('<br>')}</div>
    </body>`);
  const jpeg = await page.screenshot({ type: 'jpeg' });
  await page.close();
  return jpeg;
}

export async function createTextPdf(name: string, lines: string[]) {
  const pdf = await PDFDocument.create();
  pdf.addPage().drawText(lines.join('\n'), { x: 50, y: 760, size: 14 });
  return { name, mimeType: 'application/pdf', buffer: Buffer.from(await pdf.save()) };
}

export const GPS_DATUM = 'WGS-84';

/** Inserts an EXIF segment with an orientation, and a GPS directory that holds `GPS_DATUM`. */
export function addExif(jpeg: Buffer, orientation: number): Buffer {
  const tiffHeader = '4d4d 002a 00000008';
  const imageDirectory = `0002  0112 0003 00000001 000${orientation}0000  8825 0004 00000001 00000026  00000000`;
  const gpsDirectory = '0001  0012 0002 00000007 00000038  00000000';
  const payload = Buffer.concat([
    Buffer.from('Exif\0\0'),
    Buffer.from(`${tiffHeader}${imageDirectory}${gpsDirectory}`.replaceAll(' ', ''), 'hex'),
    Buffer.from(`${GPS_DATUM}\0`),
  ]);
  const segmentHeader = Buffer.from([0xff, 0xe1, 0, payload.length + 2]);
  return Buffer.concat([jpeg.subarray(0, 2), segmentHeader, payload, jpeg.subarray(2)]);
}

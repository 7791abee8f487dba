// Draws a letter with a colored letterhead, as a PDF and as a thumbnail, without a canvas.
import type { Bytes } from '@vault/core';

export interface Letter {
  sender: string;
  color: [red: number, green: number, blue: number];
  lines: string[];
}

const PAGE = { width: 595, height: 842, margin: 56, headerHeight: 130, firstLineTop: 180, lineHeight: 34 };
const FONT_SIZE = 15;
const THUMBNAIL_WIDTH = 120;
const THUMBNAIL_HEIGHT = 170;
const BMP_HEADER_BYTES = 54;

export async function drawLetterPdf({ sender, color: [red, green, blue], lines }: Letter): Promise<Bytes> {
  const { PDFDocument, rgb } = await import('@cantoo/pdf-lib');
  const { width, height, margin, headerHeight, firstLineTop, lineHeight } = PAGE;
  const pdf = await PDFDocument.create();
  const page = pdf.addPage([width, height]);
  page.drawRectangle({
    y: height - headerHeight,
    width,
    height: headerHeight,
    color: rgb(red / 255, green / 255, blue / 255),
  });
  page.drawText(sender, { x: margin, y: height - headerHeight * 0.6, size: 2 * FONT_SIZE, color: rgb(1, 1, 1) });
  page.drawText(lines.join('\n'), { x: margin, y: height - firstLineTop - FONT_SIZE, size: FONT_SIZE, lineHeight });
  return await pdf.save();
}

/** The color at a point of the page, with each line of text as a gray bar. */
function getLetterColor({ color, lines }: Letter, x: number, y: number): Letter['color'] {
  if (y < PAGE.headerHeight) return color;
  const line = lines[Math.floor((y - PAGE.firstLineTop) / PAGE.lineHeight)] ?? '';
  const isWithinLine = (y - PAGE.firstLineTop) % PAGE.lineHeight < FONT_SIZE;
  const isText = isWithinLine && x > PAGE.margin && x < PAGE.margin + (line.length * FONT_SIZE) / 2;
  return isText ? [170, 170, 170] : [255, 255, 255];
}

/** A 24-bit BMP file. Its rows need no padding, since the width is a multiple of 4. */
export function drawLetterThumbnail(letter: Letter): Bytes {
  const bytes = new Uint8Array(BMP_HEADER_BYTES + THUMBNAIL_WIDTH * THUMBNAIL_HEIGHT * 3);
  const header = new DataView(bytes.buffer);
  header.setUint16(0, 0x424d); // "BM"
  header.setUint32(2, bytes.length, true);
  header.setUint32(10, BMP_HEADER_BYTES, true);
  header.setUint32(14, 40, true); // The size of BITMAPINFOHEADER
  header.setInt32(18, THUMBNAIL_WIDTH, true);
  header.setInt32(22, -THUMBNAIL_HEIGHT, true); // Negative for top-down rows
  header.setUint16(26, 1, true); // Color planes
  header.setUint16(28, 24, true); // Bits per pixel
  const scale = PAGE.width / THUMBNAIL_WIDTH;
  for (let y = 0; y < THUMBNAIL_HEIGHT; y++) {
    for (let x = 0; x < THUMBNAIL_WIDTH; x++) {
      const [red, green, blue] = getLetterColor(letter, x * scale, y * scale);
      bytes.set([blue, green, red], BMP_HEADER_BYTES + (y * THUMBNAIL_WIDTH + x) * 3);
    }
  }
  return bytes;
}

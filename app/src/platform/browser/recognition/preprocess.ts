// Gives Tesseract what it reads best: level black text of one size on white paper.
import type { Bytes } from '@vault/core';
import { createWhiteCanvas } from '../canvas';
import { divideByPaper, estimatePaper, stretchContrast } from './contrast';
import { findGlyphs, measureGlyphHeight, measureSkew } from './glyphs';
import { blurImage, convertToGray, convertToImageData, encodePgm, type GrayImage } from './gray-image';

const IDEAL_GLYPH_HEIGHT = 32;
const INK_GAMMA = 2;
const MAX_SCALE = 4;
const MAX_PIXEL_COUNT = 12_000_000;

export interface PreprocessedPage {
  glyphCount: number;
  image: Blob;
}

function drawGrayImage(width: number, height: number, draw: (context: OffscreenCanvasRenderingContext2D) => void) {
  const context = createWhiteCanvas(width, height);
  draw(context);
  return convertToGray(context.getImageData(0, 0, width, height));
}

async function whitenPaper(image: GrayImage): Promise<GrayImage> {
  const { width, height } = image;
  const paper = await createImageBitmap(convertToImageData(estimatePaper(image)));
  return divideByPaper(
    image,
    drawGrayImage(width, height, (context) => context.drawImage(paper, 0, 0, width, height)),
  );
}

async function deskewAndScale(image: GrayImage, skewRadians: number, idealScale: number): Promise<GrayImage> {
  const [sine, cosine] = [Math.abs(Math.sin(skewRadians)), Math.cos(skewRadians)];
  const width = image.width * cosine + image.height * sine;
  const height = image.width * sine + image.height * cosine;
  const scale = Math.min(idealScale, MAX_SCALE, Math.sqrt(MAX_PIXEL_COUNT / (width * height)));
  const bitmap = await createImageBitmap(convertToImageData(image));
  return drawGrayImage(Math.ceil(width * scale), Math.ceil(height * scale), (context) => {
    context.scale(scale, scale);
    context.translate(width / 2, height / 2);
    context.rotate(-skewRadians);
    context.drawImage(bitmap, -image.width / 2, -image.height / 2);
  });
}

export async function preprocessPage(jpeg: Bytes): Promise<PreprocessedPage> {
  const bitmap = await createImageBitmap(new Blob([jpeg]));
  const photo = drawGrayImage(bitmap.width, bitmap.height, (context) => context.drawImage(bitmap, 0, 0));
  const page = stretchContrast(await whitenPaper(photo));
  const glyphs = findGlyphs(page);
  const glyphHeight = measureGlyphHeight(glyphs) ?? IDEAL_GLYPH_HEIGHT;
  const levelPage = await deskewAndScale(page, measureSkew(glyphs, glyphHeight), IDEAL_GLYPH_HEIGHT / glyphHeight);
  // The blur joins the dots of a receipt printer into strokes.
  return { image: encodePgm(stretchContrast(blurImage(levelPage), INK_GAMMA)), glyphCount: glyphs.length };
}

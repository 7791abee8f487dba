// Redraws app/assets/ from the emblem and the theme's colors: npx tsx dev/draw-app-icons.ts
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createCanvas, Path2D, type SKRSContext2D } from '@napi-rs/canvas';
import { type ColorName, DARK_ACCENTS, DARK_COLORS, LIGHT_ACCENTS, LIGHT_COLORS } from '../app/src/ui/colors';
import { FLOWERS, GATE_PATHS } from '../app/src/ui/gate-shapes';

const OUTPUT_DIRECTORY = join(__dirname, '../app/assets');
const EMBLEM_CENTER = { x: 140, y: 92 };

type Draw = (context: SKRSContext2D) => void;

interface Picture {
  fileName: string;
  size: number;
  /** The picture's width and height in the emblem's units. */
  viewSize: number;
  background?: string;
  draw: Draw;
}

function fillPath(context: SKRSContext2D, path: string, color: string): void {
  context.fillStyle = color;
  context.fill(new Path2D(path));
}

function drawEmblem(context: SKRSContext2D, colors: Record<ColorName, string>, accents: string[]): void {
  fillPath(context, GATE_PATHS.hedge, colors.primarySoft);
  fillPath(context, GATE_PATHS.gate, colors.primary);
  fillPath(context, GATE_PATHS.keyhole, colors.background);
  fillPath(context, GATE_PATHS.ground, colors.primary);
  Object.assign(context, { strokeStyle: colors.primarySoft, lineWidth: 2, globalAlpha: 0.45 });
  context.stroke(new Path2D(GATE_PATHS.planks));
  context.globalAlpha = 1;
  for (const { x, y, colorIndex } of FLOWERS) {
    Object.assign(context, { fillStyle: colors.surface, strokeStyle: accents[colorIndex], lineWidth: 4 });
    context.beginPath();
    context.arc(x, y, 4, 0, 2 * Math.PI);
    context.fill();
    context.stroke();
  }
}

function drawIcon(context: SKRSContext2D): void {
  // A lawn that reaches every edge of the picture.
  fillPath(context, 'M-100 172h480v200h-480z', DARK_COLORS.primary);
  drawEmblem(context, LIGHT_COLORS, LIGHT_ACCENTS);
}

/** Android tints a themed icon and a notification icon, and reads only their alpha channel. */
function drawSilhouette(context: SKRSContext2D): void {
  // Without the hedge above it, the gate's center is lower than the emblem's.
  context.translate(0, -11);
  context.fillStyle = 'white';
  context.fill(new Path2D(GATE_PATHS.gate + GATE_PATHS.keyhole), 'evenodd');
}

// Android masks an adaptive icon and a splash icon to a circle of about 61% and 67% of their width.
const PICTURES: Picture[] = [
  { fileName: 'icon.png', size: 1024, viewSize: 248, background: LIGHT_COLORS.background, draw: drawIcon },
  { fileName: 'adaptive-icon.png', size: 1024, viewSize: 360, draw: drawIcon },
  { fileName: 'monochrome-icon.png', size: 1024, viewSize: 320, draw: drawSilhouette },
  { fileName: 'notification-icon.png', size: 96, viewSize: 156, draw: drawSilhouette },
  {
    fileName: 'splash-light.png',
    size: 1024,
    viewSize: 330,
    draw: (context) => drawEmblem(context, LIGHT_COLORS, LIGHT_ACCENTS),
  },
  {
    fileName: 'splash-dark.png',
    size: 1024,
    viewSize: 330,
    draw: (context) => drawEmblem(context, DARK_COLORS, DARK_ACCENTS),
  },
];

for (const { fileName, size, viewSize, background = 'transparent', draw } of PICTURES) {
  const canvas = createCanvas(size, size);
  const context = canvas.getContext('2d');
  context.fillStyle = background;
  context.fillRect(0, 0, size, size);
  context.scale(size / viewSize, size / viewSize);
  context.translate(viewSize / 2 - EMBLEM_CENTER.x, viewSize / 2 - EMBLEM_CENTER.y);
  draw(context);
  writeFileSync(join(OUTPUT_DIRECTORY, fileName), canvas.toBuffer('image/png'));
}

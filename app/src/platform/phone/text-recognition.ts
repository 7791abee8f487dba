import type { Bytes } from '@vault/core';
import type { RecognizedText } from '@vault/core/documents';
import type { TextLine } from '../../../modules/vision-text';
import type { PhoneLibraries } from './libraries';
import { withTemporaryFile } from './temporary-files';

function getCenterY({ frame }: TextLine): number {
  return frame.top + frame.height / 2;
}

/** Both recognizers read column by column, which would separate a receipt's "TOTAL" from its amount. */
function joinIntoRows(lines: readonly TextLine[]): string {
  const rows: { bottom: number; lines: TextLine[] }[] = [];
  for (const line of lines.toSorted((first, second) => getCenterY(first) - getCenterY(second))) {
    const row = rows.at(-1);
    if (row && getCenterY(line) < row.bottom) row.lines.push(line);
    else rows.push({ bottom: line.frame.top + line.frame.height, lines: [line] });
  }
  return rows
    .map((row) => row.lines.toSorted((first, second) => first.frame.left - second.frame.left))
    .map((rowLines) => rowLines.map(({ text }) => text).join(' '))
    .join('\n');
}

async function recognizeLinesWithMlKit(libraries: PhoneLibraries, jpeg: Bytes): Promise<TextLine[]> {
  const { blocks } = await withTemporaryFile(libraries, jpeg, (uri) => libraries.mlKit.recognize(uri));
  return blocks.flatMap(({ lines }) =>
    lines.map(({ text, frame = { left: 0, top: 0, height: 0 } }) => ({ text, frame })),
  );
}

export async function recognizeText(libraries: PhoneLibraries, jpeg: Bytes): Promise<RecognizedText> {
  const lines = await (libraries.visionText?.recognizeLines(jpeg) ?? recognizeLinesWithMlKit(libraries, jpeg));
  return { text: joinIntoRows(lines), confidence: 1 };
}

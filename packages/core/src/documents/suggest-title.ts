import { removeFileExtension } from './import-page';

const HEADING_LINE_COUNT = 8;
const MAX_TITLE_LENGTH = 60;
const MIN_LETTER_SHARE = 0.7;
const BOILERPLATE =
  /^(page \d|dear |welcome|thank|private|confidential|(customer )?copy$|paid$|tel\b|date\b)|www\.|@|:/i;
/** What cameras and scanners call their files: a prefix and a counter, a time, or a UUID. */
const GENERATED_FILE_NAME = /^(img|image|dscn?|pxl|photo|scan|screenshot)?([\d\s().-]|at)*$|[\da-f]{8}-[\da-f]{4}-/i;

function isHeading(line: string): boolean {
  const letterCount = line.match(/\p{L}/gu)?.length ?? 0;
  return (
    line.length <= MAX_TITLE_LENGTH &&
    /\p{L}{4}|\p{L}{3} \p{L}{3}/u.test(line) &&
    letterCount >= line.replace(/[\s.]/g, '').length * MIN_LETTER_SHARE &&
    !BOILERPLATE.test(line)
  );
}

/** Words without a vowel are taken as abbreviations, and stay in capitals. */
function convertToTitleCase(line: string): string {
  return line.replace(/[\p{L}'’]+/gu, (word) =>
    /[AEIOUY]/.test(word) ? word.charAt(0) + word.slice(1).toLowerCase() : word,
  );
}

/** The first line near the top that reads like a name or a heading. */
export function suggestTitle(lines: readonly string[]): string | undefined {
  const heading = lines
    .slice(0, HEADING_LINE_COUNT)
    .map((line) => line.replace(/^[^\p{L}\d]+|[^\p{L}\d)]+$/gu, ''))
    .find(isHeading);
  return heading && heading === heading.toUpperCase() ? convertToTitleCase(heading) : heading;
}

/** Returns undefined for a name that no person chose, such as "IMG_2041.jpg". */
export function suggestTitleFromFileName(fileName: string): string | undefined {
  const name = removeFileExtension(fileName).replaceAll('_', ' ').trim();
  return GENERATED_FILE_NAME.test(name) ? undefined : name;
}

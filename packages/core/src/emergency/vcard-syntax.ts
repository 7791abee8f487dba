// The content lines of vCard 2.1, 3.0 and 4.0. ical.js rejects 2.1, which Android and Outlook still export.
import { decodeUtf8 } from '@vault/crypto';
import { InputError } from '../errors';
import {
  assertLineCount,
  assertRecordCount,
  assertSeparatorCount,
  createDamagedFileError,
  IMPORT_LIMITS,
} from '../imports/input';

export interface VCardProperty {
  /** The prefix that ties properties together, such as "item1". */
  group?: string;
  /** In upper case. */
  name: string;
  /** The names and values of the parameters, in upper case. Version 2.1 omits names, so they are not told apart. */
  parameterTokens: string[];
  /** Still escaped. */
  value: string;
}

const MAX_PROPERTIES_PER_CARD = 500;
const QUOTED_PRINTABLE_PATTERN = /^[^:]*QUOTED-PRINTABLE/i;

/** Joins folded lines, and the soft line breaks of quoted-printable values. */
function unfoldLines(text: string): string[] {
  const lines: string[][] = [];
  let isQuotedPrintable = false;
  let followsSoftBreak = false;
  for (const physicalLine of text.split(/\r{0,2}\n|\r/)) {
    const isFolded: boolean = !followsSoftBreak && /^[ \t]/.test(physicalLine);
    if (!isFolded && !followsSoftBreak) {
      lines.push([]);
      isQuotedPrintable = QUOTED_PRINTABLE_PATTERN.test(physicalLine);
    }
    followsSoftBreak = isQuotedPrintable && physicalLine.trimEnd().endsWith('=');
    lines
      .at(-1)
      ?.push(physicalLine.slice(isFolded ? 1 : 0, followsSoftBreak ? physicalLine.lastIndexOf('=') : undefined));
  }
  return lines.map((parts) => parts.join(''));
}

function decodeQuotedPrintable(value: string, parameterTokens: readonly string[]): string {
  const isLatin1 = parameterTokens.includes('ISO-8859-1') || parameterTokens.includes('WINDOWS-1252');
  const decoded = value.replace(/(=[0-9a-f]{2})+/gi, (sequence) => {
    const bytes = sequence
      .slice(1)
      .split('=')
      .map((hex) => Number.parseInt(hex, 16));
    return isLatin1 ? bytes.map((byte) => String.fromCharCode(byte)).join('') : decodeUtf8(Uint8Array.from(bytes));
  });
  return decoded.replaceAll('\r\n', '\n');
}

function parseProperty(line: string): VCardProperty | undefined {
  // A quoted parameter value may contain a colon.
  const match = /^(?:([\w-]+)\.)?([\w-]+)(;[^":]*(?:"[^"]*"[^":]*)*)?:/.exec(line);
  if (!match) return undefined;
  const [header, group, name = '', parameters = ''] = match;
  const parameterTokens = parameters.toUpperCase().split(/[;,="]+/);
  const value = line.slice(header.length).trim();
  return {
    group,
    name: name.toUpperCase(),
    parameterTokens,
    value: parameterTokens.includes('QUOTED-PRINTABLE') ? decodeQuotedPrintable(value, parameterTokens) : value,
  };
}

/** Returns the properties of each card. */
export function parseVCards(text: string): VCardProperty[][] {
  assertLineCount(text);
  assertSeparatorCount(text, /[;,="]/g, IMPORT_LIMITS.valueCount);
  const cards: VCardProperty[][] = [];
  let openCard: VCardProperty[] | undefined;
  for (const property of unfoldLines(text.trim()).flatMap((line) => parseProperty(line) ?? [])) {
    const isCardBoundary = property.value.toUpperCase() === 'VCARD';
    if (isCardBoundary && property.name === 'BEGIN') {
      if (openCard) throw createDamagedFileError();
      openCard = [];
      assertRecordCount(cards.push(openCard));
    } else if (isCardBoundary && property.name === 'END') openCard = undefined;
    else openCard?.push(property);
    if (openCard && openCard.length > MAX_PROPERTIES_PER_CARD) throw createDamagedFileError();
  }
  if (openCard) throw createDamagedFileError();
  if (cards.length === 0) throw new InputError('This isn’t a contact file. Choose one whose name ends in .vcf.');
  return cards;
}

export function unescapeText(value: string): string {
  return value.replace(/\\([n\\,;:"])/gi, (_sequence, character: string) => (/n/i.test(character) ? '\n' : character));
}

/** The unescaped parts of a structured value, such as N or ADR. */
export function splitComponents(value: string): string[] {
  return Array.from(`;${value}`.matchAll(/;((?:\\.|[^;])*)/g), ([, component = '']) => unescapeText(component).trim());
}

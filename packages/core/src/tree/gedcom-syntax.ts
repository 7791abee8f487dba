// The line syntax that GEDCOM 5.5, 5.5.1 and 7 share: "LEVEL [@ID@] TAG [VALUE]".
import { InputError } from '../errors';
import { assertLineCount, assertNestingDepth, createDamagedFileError } from '../imports/input';

export interface GedcomNode {
  /** With its at signs, as a pointer's `value` has it. */
  id?: string;
  tag: string;
  value: string;
  children: GedcomNode[];
}

const LINE_PATTERN = /^\s*(\d+)\s+(?:(@[^@]+@)\s+)?(\w+)(?:\s(.*))?$/s;
const POINTER_TAGS = ['FAMC', 'FAMS', 'HUSB', 'WIFE', 'CHIL', 'SUBM'];
const SINGLE_LINE_TAGS = [...POINTER_TAGS, 'NAME', 'SEX', 'DATE'];
const VERSION_7_PATTERN = /GEDC\s+2 VERS 7/;
/** Keeps a line under GEDCOM's 255 characters, even with every at sign doubled. It avoids a split beside a space. */
const VALUE_CHUNK_PATTERN = /.{1,120}$|.{0,119}\S(?=\S)|.{1,120}/gsu;

export function createNode(tag: string, value = '', children: GedcomNode[] = []): GedcomNode {
  return { tag, value, children };
}

export function listChildNodes(node: GedcomNode | undefined, ...tags: string[]): GedcomNode[] {
  return node?.children.filter(({ tag }) => tags.includes(tag)) ?? [];
}

/** The trimmed value of the first child with `tag`, or an empty string. */
export function getChildValue(node: GedcomNode | undefined, tag: string): string {
  return listChildNodes(node, tag)[0]?.value.trim() ?? '';
}

/** Some exporters write the line breaks of free text as they are, without CONT. */
function appendRawLine(node: GedcomNode, line: string, lineNumber: number): void {
  if (!node.value || SINGLE_LINE_TAGS.includes(node.tag))
    throw new InputError(`Line ${lineNumber} of this file is damaged. Export it again, then choose the new file.`);
  node.value += `\n${line}`;
}

/** Returns a root whose children are the file's records. */
export function parseGedcom(text: string): GedcomNode {
  if (!/^\s*0\s+HEAD\b/i.test(text))
    throw new InputError('This isn’t a GEDCOM file. Choose one whose name ends in .ged.');
  assertLineCount(text);
  const root = createNode('');
  const path = [root];
  let previous = root;
  // Version 7 doubles only an at sign that starts a value.
  const escapePattern = VERSION_7_PATTERN.test(text) ? /^@@/ : /@@/g;
  for (const [index, line] of text.split(/\r\n?|\n/).entries()) {
    if (!line.trim()) continue;
    const [, level, id, rawTag = '', escapedValue = ''] = LINE_PATTERN.exec(line) ?? [];
    const [tag, value] = [rawTag.toUpperCase(), escapedValue.replace(escapePattern, '@')];
    const parent = path[Number(level)];
    if (tag === 'TRLR') return root;
    if (!parent) appendRawLine(previous, line, index + 1);
    else if (tag === 'CONC') parent.value += value;
    else if (tag === 'CONT') parent.value += `\n${value}`;
    else {
      previous = { id, tag, value, children: [] };
      parent.children.push(previous);
      path.length = Number(level) + 1;
      assertNestingDepth(path.push(previous));
    }
  }
  throw createDamagedFileError();
}

function formatLine(level: number, { id, tag, value }: Omit<GedcomNode, 'children'>): string {
  const escapedValue = POINTER_TAGS.includes(tag) ? value : value.replaceAll('@', '@@');
  return `${[String(level), id, tag, escapedValue].filter(Boolean).join(' ')}\r\n`;
}

function formatNode(node: GedcomNode, level: number): string {
  const [first, ...continuations] = node.value
    .split(/\r\n?|\n/)
    .flatMap((line) =>
      (line.match(VALUE_CHUNK_PATTERN) ?? ['']).map((value, index) => ({ tag: index === 0 ? 'CONT' : 'CONC', value })),
    );
  return [
    formatLine(level, { ...node, value: first?.value ?? '' }),
    ...continuations.map((continuation) => formatLine(level + 1, continuation)),
    ...node.children.map((child) => formatNode(child, level + 1)),
  ].join('');
}

export function formatGedcom(records: readonly GedcomNode[]): string {
  return records.map((record) => formatNode(record, 0)).join('');
}

import ICAL from 'ical.js';
import { assertNestingDepth, createDamagedFileError, decodeText } from '../../imports';
import type { YieldIfDue } from '../../time-slices';

/** A property in jCal form (RFC 7265): lower-case names, and dates in the extended ISO format. */
export type Property = [name: string, parameters: Record<string, unknown>, type: string, ...values: unknown[]];

export interface Component {
  name: string;
  properties: Property[];
  children: Component[];
  /** The lower-case names of the properties whose lines could not be parsed. */
  malformedNames: string[];
}

/** ical.js rescans the rest of the line for each parameter, which is quadratic without a limit. */
const MAX_SEMICOLONS_PER_LINE = 2_000;
const [TAB, LINE_FEED, CARRIAGE_RETURN, SPACE] = [0x09, 0x0a, 0x0d, 0x20];

/** Works on bytes, because RFC 5545 requires restoring a line that was folded inside a multi-byte character. */
function unfoldLines(bytes: Uint8Array): Uint8Array {
  const unfolded = new Uint8Array(bytes.length);
  let length = 0;
  bytes.forEach((byte, index) => {
    const isFold = bytes[index - 1] === LINE_FEED && (byte === SPACE || byte === TAB);
    if (isFold) length -= bytes[index - 2] === CARRIAGE_RETURN ? 2 : 1;
    else unfolded[length++] = byte;
  });
  return unfolded.subarray(0, length);
}

function createComponent(name: string): Component {
  return { name, properties: [], children: [], malformedNames: [] };
}

function addProperty(component: Component, line: string): void {
  try {
    if (line.split(';', MAX_SEMICOLONS_PER_LINE).length === MAX_SEMICOLONS_PER_LINE)
      throw new Error('line has too many semicolons');
    component.properties.push(ICAL.parse.property(line) as Property);
  } catch {
    component.malformedNames.push(line.replace(/[;:].*/, '').toLowerCase());
  }
}

/** Parses line by line, because `ICAL.parse` rejects a whole file for one malformed property. */
export async function parseComponents(bytes: Uint8Array, yieldIfDue?: YieldIfDue): Promise<Component[]> {
  const root = createComponent('');
  const openComponents: Component[] = [];
  for (const line of decodeText(unfoldLines(bytes)).split(/[\r\n]+/)) {
    const current = openComponents.at(-1) ?? root;
    const [, keyword, name] = /^(begin|end):([\w-]+)\s*$/i.exec(line)?.map((group) => group.toLowerCase()) ?? [];
    if (name === undefined) {
      if (current !== root && line.trim()) addProperty(current, line.trimEnd());
    } else if (keyword === 'begin') {
      await yieldIfDue?.();
      const component = createComponent(name);
      current.children.push(component);
      assertNestingDepth(openComponents.push(component));
    } else if (openComponents.pop()?.name !== name) {
      throw createDamagedFileError();
    }
  }
  if (openComponents.length > 0) throw createDamagedFileError();
  return root.children;
}

export function listChildren({ children }: Component, name: string): Component[] {
  return children.filter((child) => child.name === name);
}

export function listProperties({ properties }: Component, name: string): Property[] {
  return properties.filter(([propertyName]) => propertyName === name);
}

export function findProperty({ properties }: Component, name: string): Property | undefined {
  return properties.find(([propertyName]) => propertyName === name);
}

/** The trimmed value of a text or number property; empty if it is absent. */
export function readText(component: Component, name: string): string {
  const value = findProperty(component, name)?.[3];
  return typeof value === 'string' || typeof value === 'number' ? String(value).trim() : '';
}

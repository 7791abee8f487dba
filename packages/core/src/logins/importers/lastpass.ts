import type { LoginCategory } from '../../kinds/login';
import { formatMonthYear } from './details';
import type { SourceItem, SourceProperty } from './source-item';

/** Placeholders in the URL column. */
const NOTE_URL = 'http://sn';
const FOLDER_URL = 'http://group';
const EMPTY_URL = 'http://';

/** By note type. A note of any other type keeps its text unchanged. */
const CATEGORIES = new Map<string | undefined, LoginCategory>([
  ['Credit Card', 'card'],
  ['Bank Account', 'bank'],
  ['Wi-Fi Password', 'wifi'],
]);

/** A line is "Name:value". A date's value is "June,2028", or "," when it is empty. */
function parseNoteLine(line: string): SourceProperty {
  const [, name = '', value = line] = /^([^:]*):(.*)$/.exec(line) ?? [];
  const [, month, year = ''] = /^(\w*),(\d*)$/.exec(value) ?? [];
  return { name, value: name.endsWith('Date') && month !== undefined ? formatMonthYear(month, year) : value };
}

/** A typed note is a "NoteType:" line, a line per field, then "Notes:" and free text. */
function readNote(item: SourceItem): SourceItem {
  const [, noteType, fieldLines = '', notes = ''] =
    /^NoteType:(.*)([\s\S]*?)(?:\r?\nNotes:([\s\S]*))?$/.exec(item.notes ?? '') ?? [];
  const category = CATEGORIES.get(noteType);
  if (!category) return { ...item, category: 'note' };
  const properties = fieldLines.split(/\r?\n/).map(parseNoteLine);
  return {
    ...item,
    category,
    notes,
    password: properties.find(({ name }) => name === 'Password')?.value ?? item.password,
    properties: properties.filter(({ name }) => name !== 'Password' && name !== 'Language'),
  };
}

export function refineLastPassItem(item: SourceItem): SourceItem {
  const [url = ''] = item.urls ?? [];
  const folder = item.folder === '(none)' ? '' : (item.folder ?? '').replaceAll('\\', '/');
  if (url === FOLDER_URL) return { title: folder, skipReason: 'It is a folder, not a login.' };
  if (url === NOTE_URL) return readNote({ ...item, folder, urls: [] });
  return { ...item, folder, urls: url === EMPTY_URL ? [] : item.urls };
}

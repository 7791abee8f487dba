import type { LoginField } from '../../kinds/login';
import { formatMonthYear } from './details';
import { refineLastPassItem } from './lastpass';
import { getProtonCategory, readProtonNote } from './proton-pass';
import { DELETED_ITEM_REASON, type SourceItem } from './source-item';

/** Returns a cell of the current row by its normalized column name, or "" if there is no such column. */
type GetCell = (column: string) => string;

/** How one product's CSV differs from a plain spreadsheet. Column names are normalized. */
export interface CsvFormat {
  name: string;
  /** The format is recognized when the header has all of these. */
  requiredColumns: readonly string[];
  /** Bookkeeping columns, and those that `refineItem` reads. Any other unknown column becomes a field. */
  ignoredColumns?: readonly string[];
  refineItem?: (item: SourceItem, getCell: GetCell) => SourceItem;
}

/** Splits before a scheme or a host name only, since a URL may itself contain commas. */
function splitUrls({ urls = [] }: SourceItem): string[] {
  return urls.flatMap((cell) => cell.split(/,(?= |[a-z][\w+.-]*:\/\/|[\w.-]+\.[a-z]{2,}(?:[/,:]|$))/i));
}

/** Each field starts a line with "name: ". The file does not say which were hidden, so all of them are. */
function parseBitwardenFields(cell: string): LoginField[] {
  return cell.split(/\r?\n(?=.*: )/).map((text) => {
    const [, label = '', value = text] = /^(.*?): ([\s\S]*)$/.exec(text) ?? [];
    return { label, value, isHidden: true };
  });
}

function refineBitwardenItem(item: SourceItem, getCell: GetCell): SourceItem {
  return {
    ...item,
    category: getCell('type') === 'note' ? 'note' : 'website',
    urls: splitUrls(item),
    fields: parseBitwardenFields(getCell('fields')),
  };
}

function refineProtonItem(item: SourceItem, getCell: GetCell): SourceItem {
  const type = getCell('type') || 'login';
  const hasJsonNote = type === 'creditCard' || type === 'identity';
  return {
    ...item,
    category: getProtonCategory(type),
    urls: splitUrls(item),
    ...(hasJsonNote && readProtonNote(getCell('note'))),
  };
}

/** The first segment of the group path is the database itself. */
function refineKeePassItem(item: SourceItem, getCell: GetCell): SourceItem {
  const path = getCell('group').split('/').slice(1);
  return { ...item, folder: path.join('/'), skipReason: path[0] === 'Recycle Bin' ? DELETED_ITEM_REASON : undefined };
}

function refineDashlanePayment(item: SourceItem, getCell: GetCell): SourceItem {
  const expiry = formatMonthYear(getCell('expirationmonth'), getCell('expirationyear'));
  return {
    ...item,
    category: getCell('type') === 'bank' ? 'bank' : 'card',
    properties: [...(item.properties ?? []), { name: 'expiry', value: expiry }],
  };
}

function refineDashlaneNote(item: SourceItem, getCell: GetCell): SourceItem {
  const title = [getCell('itemname') || item.title, getCell('type').replaceAll('_', ' ')].filter(Boolean).join(', ');
  return { ...item, title, category: 'note' };
}

/** The first match wins. */
export const CSV_FORMATS: readonly CsvFormat[] = [
  {
    name: 'Bitwarden',
    requiredColumns: ['loginusername', 'loginpassword'],
    ignoredColumns: ['type', 'fields', 'reprompt', 'archiveddate'],
    refineItem: refineBitwardenItem,
  },
  { name: 'LastPass', requiredColumns: ['url', 'password', 'extra', 'grouping'], refineItem: refineLastPassItem },
  {
    name: 'Proton Pass',
    requiredColumns: ['password', 'createtime', 'modifytime'],
    ignoredColumns: ['type', 'autofillurls', 'createtime', 'modifytime'],
    refineItem: refineProtonItem,
  },
  {
    name: 'Firefox',
    requiredColumns: ['password', 'httprealm'],
    ignoredColumns: ['httprealm', 'formactionorigin', 'guid', 'timecreated', 'timelastused', 'timepasswordchanged'],
  },
  {
    name: '1Password',
    requiredColumns: ['password', 'otpauth', 'archived'],
    ignoredColumns: ['archived'],
    refineItem: (item, getCell) => ({ ...item, folder: getCell('archived').toLowerCase() === 'true' ? 'Archive' : '' }),
  },
  { name: 'Apple Passwords', requiredColumns: ['title', 'password', 'otpauth'] },
  {
    name: 'KeePass',
    requiredColumns: ['group', 'title', 'password', 'icon', 'lastmodified'],
    ignoredColumns: ['icon', 'lastmodified', 'created'],
    refineItem: refineKeePassItem,
  },
  {
    name: 'KeePass',
    requiredColumns: ['group', 'title', 'username', 'password', 'url', 'notes'],
    // A home-made spreadsheet may have the same columns, without a root group.
    refineItem: (item, getCell) => (/^Root(\/|$)/.test(getCell('group')) ? refineKeePassItem(item, getCell) : item),
  },
  { name: 'KeePass', requiredColumns: ['account', 'loginname', 'password', 'website', 'comments'] },
  { name: 'Dashlane', requiredColumns: ['username2', 'username3', 'password'] },
  {
    name: 'Dashlane',
    requiredColumns: ['type', 'accountname', 'ccnumber'],
    ignoredColumns: ['type', 'expirationmonth', 'expirationyear'],
    refineItem: refineDashlanePayment,
  },
  ...['placeofissue', 'itemname'].map((column) => ({
    name: 'Dashlane',
    requiredColumns: ['type', column],
    ignoredColumns: ['type'],
    refineItem: refineDashlaneNote,
  })),
  { name: 'Chrome', requiredColumns: ['name', 'url', 'username', 'password'] },
];

/** Its columns are too common to identify a file by themselves, so the header must have no others but "category". */
export const DASHLANE_NOTES_FORMAT: CsvFormat = {
  name: 'Dashlane',
  requiredColumns: ['title', 'note'],
  refineItem: refineDashlaneNote,
};

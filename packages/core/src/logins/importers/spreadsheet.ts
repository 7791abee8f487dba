import { type CsvRow, type CsvTable, readCsv } from '../../imports/csv';
import { CSV_FORMATS, type CsvFormat, DASHLANE_NOTES_FORMAT } from './csv-formats';
import { NOT_A_LOGIN_REASON, type SourceFile, type SourceItem } from './source-item';

const splitWords = (...lines: string[]) => lines.flatMap((line) => line.split(' '));

/** Normalized column names for each part of a login. In each row, the first with a value is used. */
const COLUMN_ALIASES = {
  title: splitWords(
    'title name displayname accountname account sitename websitename site service company provider app what',
    'description titel dienst titre nom título nombre',
  ),
  username: splitWords(
    'username loginusername usernamevalue loginname login user userid loginid username/email email/username',
    'usernameoremail benutzername benutzer identifiant usuario email emailaddress username2 username3',
  ),
  password: splitWords(
    'password loginpassword passwordvalue passwords pass passwd pwd pw passcode passphrase password/pin',
    'passwort kennwort motdepasse contraseña wachtwoord',
  ),
  url: splitWords(
    'url urls loginuri uri originurl loginurl website websiteurl webaddress link hostname domain webseite siteweb',
  ),
  totp: splitWords('totp logintotp otpauth otpurl otpsecret otp onetimepassword'),
  notes: splitWords('notes note notesplain extra comments comment remarks notizen notiz notas'),
  folder: splitWords('folder collections grouping group category vault ordner kategorie'),
  favorite: splitWords('favorite favourite fav'),
};
type LoginPart = keyof typeof COLUMN_ALIASES;

const SPREADSHEET_FORMAT: CsvFormat = { name: 'Spreadsheet', requiredColumns: [] };
const KEEPASS_1_HEADER = '"Account","Login Name","Password","Web Site","Comments"';
const EXTRA_CELLS_REASON =
  'Its row has more values than there are columns. They are kept as fields: check its password.';

/** Without an exact match, accepts a column with a remark in parentheses, such as "Password (case matters)". */
function listColumnIndexes(columns: readonly string[], part: LoginPart): number[] {
  const findMatches = (isMatch: (column: string, alias: string) => boolean) =>
    COLUMN_ALIASES[part].flatMap((alias) =>
      columns.flatMap((column, index) => (isMatch(column, alias) ? [index] : [])),
    );
  const exactIndexes = findMatches((column, alias) => column === alias);
  return exactIndexes.length > 0 ? exactIndexes : findMatches((column, alias) => column.startsWith(`${alias}(`));
}

function findFormat(columns: readonly string[]): CsvFormat | undefined {
  const format = CSV_FORMATS.find(({ requiredColumns }) => requiredColumns.every((name) => columns.includes(name)));
  if (format) return format;
  if (/^title note( category)?$/.test(columns.join(' '))) return DASHLANE_NOTES_FORMAT;
  const hasPart = (part: LoginPart) => listColumnIndexes(columns, part).length > 0;
  return hasPart('password') && (hasPart('title') || hasPart('url') || hasPart('username'))
    ? SPREADSHEET_FORMAT
    : undefined;
}

function createRowConverter({ headers, columns }: CsvTable, format: CsvFormat): (row: CsvRow) => SourceItem {
  const parts = Object.keys(COLUMN_ALIASES) as LoginPart[];
  const indexesByPart = new Map(parts.map((part) => [part, listColumnIndexes(columns, part)]));
  const isFirstColumnKnown = [...indexesByPart.values()].flat().includes(0);
  if (format === SPREADSHEET_FORMAT && !isFirstColumnKnown && indexesByPart.get('title')?.length === 0)
    indexesByPart.set('title', [0]);
  const ignoredIndexes = format.ignoredColumns?.map((column) => columns.indexOf(column));

  return ({ cells, rowNumber }) => {
    if (cells.length === 1) return { title: `Row ${rowNumber}`, skipReason: NOT_A_LOGIN_REASON };
    const usedIndexes = new Set(ignoredIndexes);
    function takeCell(part: LoginPart): string {
      const index = indexesByPart.get(part)?.find((candidate) => cells[candidate]) ?? -1;
      usedIndexes.add(index);
      return cells[index] ?? '';
    }
    const item: SourceItem = {
      title: takeCell('title'),
      username: takeCell('username').trim(),
      password: takeCell('password'),
      urls: takeCell('url').split('\n'),
      totp: takeCell('totp'),
      notes: takeCell('notes'),
      folder: takeCell('folder'),
      isFavorite: /^(1|true|yes|y|x)$/i.test(takeCell('favorite').trim()),
    };
    // A cell without a header may be the rest of a password that an unquoted delimiter has split.
    item.properties = cells
      .map((value, index) => {
        const name = headers[index];
        return name ? { name, value } : { name: `Column ${index + 1}`, value, isHidden: true };
      })
      .filter((_, index) => !usedIndexes.has(index));
    if (cells.slice(columns.length).some(Boolean)) item.omissionReasons = [EXTRA_CELLS_REASON];
    return format.refineItem?.(item, (column) => cells[columns.indexOf(column)] ?? '') ?? item;
  };
}

/** KeePass writes a quotation mark as \" and a backslash as \\. The result is RFC 4180. */
function convertKeePassEscapes(text: string): string {
  return text.replace(/\\(["\\])/g, (_, character: string) => (character === '"' ? '""' : character));
}

/** Reads any CSV with a header: a product's export or a home-made spreadsheet. */
export function readSpreadsheet(text: string): SourceFile | undefined {
  const csvText = text.startsWith(KEEPASS_1_HEADER) ? convertKeePassEscapes(text) : text;
  const table = readCsv(csvText, (columns) => findFormat(columns) !== undefined);
  const format = table && findFormat(table.columns);
  if (!format) return undefined;
  const convertRow = createRowConverter(table, format);
  return { formatName: format.name, itemReaders: table.rows.map((row) => () => convertRow(row)) };
}

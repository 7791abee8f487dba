import { parseXml, XmlElement } from '@rgrove/parse-xml';
import { assertNestingDepth, assertSeparatorCount, createDamagedFileError, IMPORT_LIMITS } from '../../imports/input';
import type { LoginField } from '../../kinds/login';
import { listReplacedPasswords } from '../password-history';
import {
  DELETED_ITEM_REASON,
  describeAttachment,
  parseTime,
  PASSKEY_REASON,
  type SourceFile,
  type SourceItem,
} from './source-item';

const STANDARD_KEY_PATTERN = /^(Title|UserName|Password|URL|Notes|otp)$/;
const TOTP_KEY_PATTERN = /^(TOTP (Seed|Settings)|TimeOtp-(Secret-Base32|Length|Period|Algorithm))$/;
const EXTRA_URL_KEY_PATTERN = /^KP2A_URL/;
const PASSKEY_KEY_PATTERN = /^KPEX_PASSKEY/;
const RESERVED_KEY_PATTERNS = [STANDARD_KEY_PATTERN, TOTP_KEY_PATTERN, EXTRA_URL_KEY_PATTERN, PASSKEY_KEY_PATTERN];

const FIELD_REFERENCE_REASON = 'Its username or password points to another KeePass entry. Copy it from that login.';
const PROTECTED_VALUE_REASON = 'Its password is marked as still encrypted. Check it against KeePass.';

function listChildren(element: XmlElement | undefined, name: string): XmlElement[] {
  return (element?.children ?? [])
    .filter((child) => child instanceof XmlElement)
    .filter((child) => child.name === name);
}

function findChild(element: XmlElement | undefined, name: string): XmlElement | undefined {
  return listChildren(element, name)[0];
}

function getChildText(element: XmlElement | undefined, name: string): string {
  return findChild(element, name)?.text ?? '';
}

function readStrings(entry: XmlElement): Map<string, XmlElement | undefined> {
  return new Map(listChildren(entry, 'String').map((pair) => [getChildText(pair, 'Key'), findChild(pair, 'Value')]));
}

/** KeePassXC stores a URI. KeePass 2 and the KeeTrayTOTP plugin store the secret and its settings apart. */
function readTotp(getText: (key: string) => string): string {
  const secret = getText('TimeOtp-Secret-Base32') || getText('TOTP Seed');
  if (getText('otp') || !secret) return getText('otp');
  const [period, digits] = getText('TOTP Settings').split(';');
  const parameters = new URLSearchParams({
    secret,
    period: getText('TimeOtp-Period') || period || '30',
    digits: getText('TimeOtp-Length') || digits || '6',
    algorithm: getText('TimeOtp-Algorithm').replace(/HMAC|-/g, '') || 'SHA1',
  });
  return `otpauth://totp/KeePass?${parameters.toString()}`;
}

function readPasswordVersion(entry: XmlElement) {
  return {
    password: readStrings(entry).get('Password')?.text ?? '',
    time: parseTime(getChildText(findChild(entry, 'Times'), 'LastModificationTime')),
  };
}

function convertEntry(entry: XmlElement): SourceItem {
  const strings = readStrings(entry);
  const keys = [...strings.keys()];
  const getText = (key: string) => strings.get(key)?.text ?? '';
  const toField = (key: string): LoginField => ({
    label: key,
    value: getText(key),
    isHidden: strings.get(key)?.attributes.ProtectInMemory === 'True',
  });
  const olderEntries = listChildren(findChild(entry, 'History'), 'Entry').reverse();
  return {
    title: getText('Title'),
    username: getText('UserName'),
    password: getText('Password'),
    urls: ['URL', ...keys.filter((key) => EXTRA_URL_KEY_PATTERN.test(key))].map(getText),
    totp: readTotp(getText),
    notes: getText('Notes'),
    properties: [{ name: 'tags', value: getChildText(entry, 'Tags') }],
    fields: keys.filter((key) => !RESERVED_KEY_PATTERNS.some((pattern) => pattern.test(key))).map(toField),
    passwordHistory: listReplacedPasswords([entry, ...olderEntries].map(readPasswordVersion)),
    omissionReasons: [
      ...listChildren(entry, 'Binary').map((binary) => describeAttachment(getChildText(binary, 'Key'))),
      ...(keys.some((key) => PASSKEY_KEY_PATTERN.test(key)) ? [PASSKEY_REASON] : []),
      ...(/\{REF:\w@/i.test(getText('UserName') + getText('Password')) ? [FIELD_REFERENCE_REASON] : []),
      ...(strings.get('Password')?.attributes.Protected === 'True' ? [PROTECTED_VALUE_REASON] : []),
    ],
  };
}

/** KeePass 2 and KeePassXC. */
function readKeePass2(root: XmlElement): SourceItem[] {
  const recycleBinId = findChild(findChild(root, 'Meta'), 'RecycleBinUUID')?.text;

  function readGroup(group: XmlElement, path: string[]): SourceItem[] {
    assertNestingDepth(path.length);
    const items = [
      ...listChildren(group, 'Entry').map((entry) => ({ ...convertEntry(entry), folder: path.join('/') })),
      ...listChildren(group, 'Group').flatMap((child) => readGroup(child, [...path, getChildText(child, 'Name')])),
    ];
    const isRecycleBin = Boolean(recycleBinId) && getChildText(group, 'UUID') === recycleBinId;
    return isRecycleBin ? items.map((item) => ({ ...item, skipReason: DELETED_ITEM_REASON })) : items;
  }

  // The top group is the database itself, not a folder.
  return listChildren(findChild(root, 'Root'), 'Group').flatMap((group) => readGroup(group, []));
}

/** KeePass 1 and KeePassX differ in the names of the notes and attachment elements. */
function convertLegacyEntry(entry: XmlElement, folder: string): SourceItem {
  const notesElement = findChild(entry, 'notes') ?? findChild(entry, 'comment');
  const attachmentName = getChildText(entry, 'attachdesc') || getChildText(entry, 'bindesc');
  // KeePassX writes a line break as <br/>.
  const notes = notesElement?.children.map((node) =>
    node instanceof XmlElement || !('text' in node) ? '\n' : node.text,
  );
  return {
    title: getChildText(entry, 'title'),
    username: getChildText(entry, 'username'),
    password: getChildText(entry, 'password'),
    urls: [getChildText(entry, 'url')],
    notes: notes?.join(''),
    folder,
    omissionReasons: attachmentName ? [describeAttachment(attachmentName)] : [],
  };
}

function readKeePass1(root: XmlElement): SourceItem[] {
  return listChildren(root, 'pwentry').map((entry) => {
    const group = findChild(entry, 'group');
    const parentNames = group?.attributes.tree?.split('\\') ?? [];
    return convertLegacyEntry(entry, [...parentNames, group?.text].filter(Boolean).join('/'));
  });
}

function readKeePassX(group: XmlElement, path: string[] = []): SourceItem[] {
  assertNestingDepth(path.length);
  return [
    ...listChildren(group, 'entry').map((entry) => convertLegacyEntry(entry, path.join('/'))),
    ...listChildren(group, 'group').flatMap((child) => readKeePassX(child, [...path, getChildText(child, 'title')])),
  ];
}

const READERS_BY_ROOT_NAME = new Map([
  ['KeePassFile', readKeePass2],
  ['pwlist', readKeePass1],
  ['database', readKeePassX],
]);

/** The parser expands no DTD entities and loads nothing external. */
function parseRoot(text: string): XmlElement | null {
  try {
    return parseXml(text).root;
  } catch (cause) {
    throw createDamagedFileError(cause);
  }
}

export function readKeePassXml(text: string): SourceFile | undefined {
  assertSeparatorCount(text, /<|=\s*["']/g, IMPORT_LIMITS.xmlTagCount);
  const root = parseRoot(text);
  const items = root && READERS_BY_ROOT_NAME.get(root.name)?.(root);
  return items ? { formatName: 'KeePass', itemReaders: items.map((item) => () => item) } : undefined;
}

import type { PastPassword } from '../../kinds/imported-passwords';
import type { LoginCategory, LoginField } from '../../kinds/login';

/** A value that the exporting product names. It becomes a detail of the category if one matches, else a field. */
export interface SourceProperty {
  name: string;
  value: string;
  /** Defaults to a readable form of `name`. */
  label?: string;
  /** Defaults to whether `name` suggests a secret. */
  isHidden?: boolean;
}

/** One item of an export, in the form that every format is read into. */
export interface SourceItem {
  title: string;
  category?: LoginCategory;
  username?: string;
  password?: string;
  urls?: string[];
  totp?: string;
  notes?: string;
  folder?: string;
  isFavorite?: boolean;
  properties?: SourceProperty[];
  /** Values that the user named. */
  fields?: LoginField[];
  passwordHistory?: PastPassword[];
  /** Report lines on the parts of this item that are not imported. */
  omissionReasons?: string[];
  /** Set when the whole item is not imported. */
  skipReason?: string;
}

export interface SourceFile {
  formatName: string;
  /** Each converts one item, so that a large file can be converted in steps. */
  itemReaders: (() => SourceItem)[];
}

export const DELETED_ITEM_REASON = 'It was in the old app’s trash.';
export const NOT_A_LOGIN_REASON = 'It isn’t a login.';
export const PASSKEY_REASON = 'Its passkey can’t be stored here. Keep it in the old app, or make a new one.';

export function describeAttachment(fileName: string): string {
  return `Its attachment “${fileName}” wasn’t imported. You can add the file to the Vault.`;
}

export function parseTime(isoText: string): number | undefined {
  return /^\d{4}-\d\d-\d\dT/.test(isoText) ? Date.parse(isoText) || undefined : undefined;
}

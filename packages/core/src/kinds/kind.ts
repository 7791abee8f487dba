import type { Side } from '@vault/protocol';
import type * as z from 'zod';

/** An all-day date that a record contributes to the calendar and to reminders. */
export interface DeclaredDate {
  /** For example "Passport expires". */
  label: string;
  /** `YYYY-MM-DD`. */
  date: string;
  /** A repeat keeps the day of `date`, or takes the month's last day if the month is shorter. */
  repeat?: 'monthly' | 'yearly';
  /** The last day on which a repeat may fall, as `YYYY-MM-DD`. */
  until?: string;
  personIds?: readonly string[];
  /** Each number is one reminder, that many days before. */
  reminderDays?: readonly number[];
}

/** One type of record. The name and the schema are stored formats: add optional or defaulted fields only. */
export interface Kind<Data extends object = object, Input = unknown> {
  name: string;
  side: Side;
  /** Built from `z.looseObject`, so that fields written by a newer app survive an edit. */
  schema: z.ZodType<Data, Input>;
  /** Who sees a new record. A child record follows its parent instead. */
  defaultSharing: 'private' | 'everyone';
  /** Makes this a kind of child record, written either by the parent's editors or by its own creator alone. */
  childWriters?: 'editors' | 'creator';
  /** Set where losing the older of two concurrent edits is harmless, as with a tick. It stays in the history. */
  hasNoConflictCopies?: boolean;
  getTitle(data: Data): string;
  /** Orders the kind's lists, which are otherwise newest first. A kind that the Vault tab lists must not set it. */
  compareData?(a: Data, b: Data): number;
  /** Text to search besides the title. A kind without this method is not searched. */
  getSearchText?(data: Data): string;
  getDates?(data: Data): DeclaredDate[];
  /** People whom the record is about or addressed to. A member is notified when newly tagged. */
  getTaggedPersonIds?(data: Data): readonly string[];
}

export type DataOf<K extends Kind> = z.output<K['schema']>;
export type InputOf<K extends Kind> = z.input<K['schema']>;

export function defineKind<Data extends object, Input>(kind: Kind<Data, Input>): Kind<Data, Input> {
  return kind;
}

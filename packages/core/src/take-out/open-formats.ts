import { exportCalendar } from '../calendar/transfer';
import { exportVCards } from '../emergency/vcard-export';
import { emergencyContactKind } from '../kinds/emergency-contact';
import { eventKind } from '../kinds/event';
import { expenseKind } from '../kinds/expense';
import type { Kind } from '../kinds/kind';
import { loginKind } from '../kinds/login';
import { paymentKind } from '../kinds/payment';
import { personKind } from '../kinds/person';
import { subscriptionKind } from '../kinds/subscription';
import { exportBitwardenJson } from '../logins/bitwarden-export';
import { exportExpensesCsv, exportSubscriptionsCsv } from '../money/csv-export';
import type { Session } from '../session';
import { exportGedcom } from '../tree/gedcom-export';

/** A file for other apps. It is written when the archive has a record of one of `kinds`. */
export interface OpenFormat {
  path: string;
  description: string;
  kinds: readonly Kind[];
  exportText(session: Session): string | Promise<string>;
}

export const OPEN_FORMATS: readonly OpenFormat[] = [
  {
    path: 'logins-bitwarden.json',
    description: 'for a password manager',
    kinds: [loginKind],
    exportText: exportBitwardenJson,
  },
  {
    path: 'calendar.ics',
    description: 'for a calendar',
    kinds: [eventKind],
    exportText: ({ records }) => exportCalendar(records.list(eventKind)),
  },
  {
    path: 'family-tree.ged',
    description: 'for a family tree program',
    kinds: [personKind],
    exportText: ({ records }) => exportGedcom(records.list(personKind)),
  },
  {
    path: 'emergency-contacts.vcf',
    description: 'for an address book',
    kinds: [emergencyContactKind],
    exportText: ({ records }) => exportVCards(records.list(emergencyContactKind).map(({ data }) => data)),
  },
  {
    path: 'expenses.csv',
    description: 'for a spreadsheet',
    kinds: [expenseKind, paymentKind],
    exportText: exportExpensesCsv,
  },
  {
    path: 'subscriptions.csv',
    description: 'for a spreadsheet',
    kinds: [subscriptionKind],
    exportText: exportSubscriptionsCsv,
  },
];

import type { EmergencyContact } from './contacts';
import { PHONE_LABELS } from './vcard-import';

export const VCARD_MIME_TYPE = 'text/vcard';

function escapeText(text: string): string {
  return text.replace(/[\\,;]/g, '\\$&').replace(/\r\n?|\n/g, '\\n');
}

/** A label that is no vCard type goes in X-ABLabel, which Apple's and Google's address books read. */
function formatPhoneLines({ label, number }: EmergencyContact['phones'][number], index: number): string[] {
  const [type] = Object.entries(PHONE_LABELS).find(([, known]) => known.toLowerCase() === label.toLowerCase()) ?? [];
  if (type || !label) return [`TEL;TYPE=${type ?? 'VOICE'}:${escapeText(number)}`];
  return [`item${index + 1}.TEL:${escapeText(number)}`, `item${index + 1}.X-ABLabel:${escapeText(label)}`];
}

function formatCardLines({ name, role, phones, emails, address, notes }: EmergencyContact): string[] {
  return [
    'BEGIN:VCARD',
    'VERSION:3.0',
    `FN:${escapeText(name)}`,
    `N:;${escapeText(name)};;;`,
    role && `TITLE:${escapeText(role)}`,
    ...phones.flatMap(formatPhoneLines),
    ...emails.map((email) => `EMAIL:${escapeText(email)}`),
    address && `ADR:;;${escapeText(address)};;;;`,
    notes && `NOTE:${escapeText(notes)}`,
    'END:VCARD',
  ].filter(Boolean);
}

/** RFC 2426 folds lines at 75 characters. */
function foldLine(line: string): string {
  return (line.match(/.{1,74}/gsu) ?? []).join('\r\n ');
}

/** One vCard 3.0 file with every contact. */
export function exportVCards(contacts: readonly EmergencyContact[]): string {
  return contacts
    .flatMap(formatCardLines)
    .map((line) => `${foldLine(line)}\r\n`)
    .join('');
}

import * as z from 'zod';
import type { emergencyContactKind } from '../kinds/emergency-contact';
import type { DataOf } from '../kinds/kind';
import { personNameSchema } from '../kinds/person';

export type EmergencyContact = DataOf<typeof emergencyContactKind>;

/**
 * The `tel:` address of the first number in `text`, or undefined if there is none. It leaves out an extension, and
 * the "(0)" that is written after a country code but not dialed.
 */
export function toTelephoneUrl(text: string): string | undefined {
  const [number = ''] = /\+?[\d(][\d\s()./\p{Pd}]*/u.exec(text.replace(/\(?\+\s*/, '+')) ?? [];
  const dialed = number.startsWith('+') ? number.replace('(0)', '') : number;
  const digits = dialed.replace(/[^+\d]/g, '');
  return /\d{3}/.test(digits) ? `tel:${digits}` : undefined;
}

export const contactFormSchema = z.object({
  name: personNameSchema,
  role: z.string().trim(),
  phones: z.array(
    z.looseObject({
      label: z.string().trim(),
      number: z.string().trim().refine(toTelephoneUrl, 'Enter a phone number'),
    }),
  ),
  emails: z.string().transform((text) => text.split(/[\s,;]+/).filter(Boolean)),
  address: z.string().trim(),
  notes: z.string().trim(),
});

export function toContactInput(contact: Partial<EmergencyContact> = {}): z.input<typeof contactFormSchema> {
  const { name = '', role = '', phones = [{ label: '', number: '' }], emails = [], address = '', notes = '' } = contact;
  return { name, role, phones, emails: emails.join(', '), address, notes };
}

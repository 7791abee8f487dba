import * as z from 'zod';
import type { emergencyContactKind } from '../kinds/emergency-contact';
import type { DataOf } from '../kinds/kind';
import { personNameSchema } from '../kinds/person';

const MAX_PHONE_TEXT_LENGTH = 200;

export type EmergencyContact = DataOf<typeof emergencyContactKind>;

/**
 * The `tel:` address of the first number in `text`, or undefined if there is none. It leaves out an extension, a
 * remark in parentheses, and the "(0)" that is written after a country code but not dialed.
 */
export function toTelephoneUrl(text: string): string | undefined {
  const compact = text
    .slice(0, MAX_PHONE_TEXT_LENGTH)
    .replace(/\([^()]*[a-z][^()]*\)/gi, ',')
    .replace(/[\s./\u2010-\u2015-]/g, '');
  const dialed = compact.includes('+') ? compact.replace('(0)', '') : compact;
  const number = /\+?\d{3,}/.exec(dialed.replace(/[()]/g, ''))?.[0];
  return number && `tel:${number}`;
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

import { decodeText } from '../imports/input';
import { type ImportPlan, planRecord } from '../imports/plan';
import { emergencyContactKind } from '../kinds/emergency-contact';
import { type EmergencyContact, toTelephoneUrl } from './contacts';
import { parseVCards, splitComponents, unescapeText, type VCardProperty } from './vcard-syntax';

/** By vCard type. The first type that a number has gives its label. */
export const PHONE_LABELS = { FAX: 'Fax', PAGER: 'Pager', CELL: 'Mobile', HOME: 'Home', WORK: 'Work' } as const;

function joinParts(parts: readonly (string | undefined)[], separator: string): string {
  return parts.filter(Boolean).join(separator);
}

/** Lower is called first. */
function getCallPriority({ parameterTokens }: VCardProperty): number {
  if (parameterTokens.includes('FAX') || parameterTokens.includes('PAGER')) return 2;
  return parameterTokens.includes('PREF') ? 0 : 1;
}

function readPhone(card: readonly VCardProperty[], { group, parameterTokens, value }: VCardProperty) {
  const [, typeLabel = ''] = Object.entries(PHONE_LABELS).find(([type]) => parameterTokens.includes(type)) ?? [];
  const custom = group && card.find((property) => property.group === group && property.name === 'X-ABLABEL');
  // Apple writes its built-in labels as _$!<Label>!$_.
  const label = custom ? unescapeText(custom.value).replace(/^_\$!<(.*)>!\$_$/, '$1') : typeLabel;
  return { label, number: unescapeText(value).replace(/^tel:/i, '') };
}

function readContact(card: readonly VCardProperty[]): EmergencyContact {
  const listProperties = (name: string) => card.filter((property) => property.name === name && property.value);
  const listTexts = (name: string) => listProperties(name).map(({ value }) => unescapeText(value).trim());
  const listStructures = (name: string) => listProperties(name).map(({ value }) => splitComponents(value));

  const [surname, givenName, middleName, prefix, suffix] = listStructures('N')[0] ?? [];
  const [organization] = listStructures('ORG')[0] ?? [];
  const phones = listProperties('TEL')
    .sort((a, b) => getCallPriority(a) - getCallPriority(b))
    .map((property) => readPhone(card, property));
  const emails = listTexts('EMAIL');
  const structuredName = joinParts([prefix, givenName, middleName, surname, suffix], ' ');
  const nameCandidates = [...listTexts('FN'), structuredName, organization, emails[0], phones[0]?.number];
  const name = nameCandidates.find(Boolean) ?? 'Unnamed contact';
  return {
    name,
    role: joinParts([listTexts('TITLE')[0], organization === name ? undefined : organization], ', '),
    phones,
    emails,
    address: joinParts(
      listStructures('ADR').map((components) => joinParts(components, '\n')),
      '\n\n',
    ),
    notes: joinParts(listTexts('NOTE'), '\n\n'),
  };
}

export function readVCardContacts(bytes: Uint8Array): EmergencyContact[] {
  return parseVCards(decodeText(bytes)).map(readContact);
}

function getDuplicateKey({ name, phones }: EmergencyContact): string {
  return JSON.stringify([name.toLowerCase(), ...phones.map(({ number }) => toTelephoneUrl(number)).sort()]);
}

export function planContactImport(contacts: readonly EmergencyContact[]): ImportPlan {
  return {
    formatName: 'vCard',
    records: contacts.map((data) => planRecord({ kind: emergencyContactKind, data, getDuplicateKey })),
    omissions: [],
  };
}

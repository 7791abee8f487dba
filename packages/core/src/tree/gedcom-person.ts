// Reads the details of one INDI record.
import { MAX_PERSON_NAME_LENGTH } from '../kinds/person';
import { type GedcomNode, getChildValue, listChildNodes } from './gedcom-syntax';
import { parseGedcomDate } from './gedcom-values';
import type { PersonData } from './graph';

const SEXES = new Map<string, PersonData['sex']>([
  ['F', 'female'],
  ['M', 'male'],
  ['X', 'other'],
]);

/** Events and attributes that have no field of their own. Each becomes a line of the person's notes. */
const FACT_LABELS: Record<string, string> = {
  BIRT: 'Born',
  DEAT: 'Died',
  CHR: 'Christened',
  BAPM: 'Baptised',
  ADOP: 'Adopted',
  BURI: 'Buried',
  CREM: 'Cremated',
  EMIG: 'Emigrated',
  IMMI: 'Immigrated',
  NATU: 'Naturalised',
  GRAD: 'Graduated',
  RETI: 'Retired',
  CENS: 'Census',
  RESI: 'Lived',
  OCCU: 'Occupation',
  EDUC: 'Education',
  RELI: 'Religion',
  NATI: 'Nationality',
  TITL: 'Title',
  DSCR: 'Description',
  EVEN: 'Event',
  FACT: 'Fact',
};

function normalizeSpaces(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

function readName(node: GedcomNode): { name: string; surname?: string } {
  const value = node.value.trim() || `${getChildValue(node, 'GIVN')} /${getChildValue(node, 'SURN')}/`;
  return {
    name: normalizeSpaces(value.replaceAll('/', ' ')).slice(0, MAX_PERSON_NAME_LENGTH),
    surname: normalizeSpaces(value.split('/')[1] ?? '') || undefined,
  };
}

function describeFact(node: GedcomNode): string {
  const value = node.value.trim();
  // The value "Y" only asserts that the event happened.
  const parts = [value === 'Y' ? '' : value, ...['TYPE', 'DATE', 'PLAC'].map((tag) => getChildValue(node, tag))];
  const text = parts.filter(Boolean).join(', ');
  return text && `${FACT_LABELS[node.tag] ?? node.tag}: ${text}`;
}

/** `isFullyRead` is false if the event has a date that does not fit a partial date. */
function readEvent(node: GedcomNode | undefined) {
  const dateText = getChildValue(node, 'DATE');
  const { date, qualifier } = parseGedcomDate(dateText);
  return { node, date, qualifier, place: getChildValue(node, 'PLAC') || undefined, isFullyRead: !dateText || !!date };
}

export function readPerson(node: GedcomNode): PersonData {
  const [mainName, ...otherNames] = listChildNodes(node, 'NAME')
    .map(readName)
    .filter(({ name }) => name);
  const birth = readEvent(listChildNodes(node, 'BIRT')[0]);
  const death = readEvent(listChildNodes(node, 'DEAT').find(({ value }) => value.trim() !== 'N'));
  const readNodes = [birth, death].filter(({ isFullyRead }) => isFullyRead).map((event) => event.node);
  const facts = listChildNodes(node, ...Object.keys(FACT_LABELS)).filter((fact) => !readNodes.includes(fact));
  const noteLines = [...otherNames.map(({ name }) => `Also known as: ${name}`), ...facts.map(describeFact)];
  return {
    name: mainName?.name ?? 'Unknown',
    surname: mainName?.surname,
    isInHousehold: false,
    sex: SEXES.get(getChildValue(node, 'SEX').toUpperCase()),
    birthDate: birth.date,
    birthQualifier: birth.qualifier,
    birthPlace: birth.place,
    isDeceased: death.node !== undefined || listChildNodes(node, 'BURI', 'CREM').length > 0,
    deathDate: death.date,
    deathQualifier: death.qualifier,
    deathPlace: death.place,
    notes: noteLines.filter(Boolean).join('\n'),
  };
}

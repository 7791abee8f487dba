import { encodeUtf8 } from '@vault/crypto';
import fc from 'fast-check';
import { exportGedcom } from './gedcom-export';
import { readGedcom } from './gedcom-import';
import { parseGedcomDate } from './gedcom-values';
import { buildFamilyGraph } from './graph';

/** In `records`, " | " separates lines. */
function readRecords(records) {
  return readGedcom(encodeUtf8(`0 HEAD | ${records} | 0 TRLR`.replaceAll(' | ', '\n')));
}

test.each([
  ['21 APR 1816', { date: '1816-04-21' }],
  [' 3 january 2004', { date: '2004-01-03' }],
  ['SEP 1564', { date: '1564-09' }],
  ['Abt. 980', { date: '0980', qualifier: 'about' }],
  ['BEF 2 FEB 1585', { date: '1585-02-02', qualifier: 'before' }],
  ['@#DGREGORIAN@ 1900', { date: '1900' }],
  ['30 FEB 1900', {}],
  ['BET 1850 AND 1855', {}],
  ['FROM 1850', {}],
  ['JULIAN 1700', {}],
  ['44 BCE', {}],
  ['01/02/1900', {}],
])('reads the date %j', (value, expected) => {
  expect(parseGedcomDate(value)).toEqual(expected);
});

test.each([
  ['a surname', '1 NAME Jo /de Allen/ jr.', { name: 'Jo de Allen jr.', surname: 'de Allen' }],
  ['a name that is only in parts', '1 NAME | 2 GIVN Jo | 2 SURN Allen', { name: 'Jo Allen' }],
  ['no name', '1 SEX X', { name: 'Unknown', sex: 'other' }],
  ['a second name', '1 NAME Jo /Allen/ | 1 NAME Jo /Roe/', { notes: 'Also known as: Jo Roe' }],
  ['a death without a date', '1 DEAT Y', { isDeceased: true, notes: '' }],
  ['a date range', '1 BIRT | 2 DATE BET 1850 AND 1855', { birthDate: undefined, notes: 'Born: BET 1850 AND 1855' }],
  ['an occupation', '1 OCCU Weaver | 2 PLAC Leeds', { notes: 'Occupation: Weaver, Leeds' }],
  ['a continued note', '1 NOTE jo@@exam | 2 CONC ple.com | 2 CONT Second', { notes: 'jo@example.com\nSecond' }],
  ['a raw line break in a note', '1 NOTE Moved in | 1901 to Leeds', { notes: 'Moved in\n1901 to Leeds' }],
  ['a shared note', '1 NOTE @N1@ | 0 @N1@ NOTE Kept bees', { notes: 'Kept bees' }],
  ['a family that the file lacks', '1 FAMC @F9@', { parents: [] }],
])('reads a person with %s', (_description, lines, expected) => {
  expect(readRecords(`0 @I1@ INDI | ${lines}`).people[0].data).toMatchObject(expected);
});

test('in version 7, only a leading at sign is escaped', () => {
  expect(readRecords('1 GEDC | 2 VERS 7.0 | 0 @I1@ INDI | 1 NOTE @@a@@b').people[0].data.notes).toBe('@a@@b');
});

const COUPLE = '0 @I2@ INDI | 0 @I3@ INDI | 0 @F1@ FAM | 1 HUSB @I2@ | 1 WIFE @I3@';

test.each([
  ['1 SEX F', '1 CHIL @I1@', ['birth', 'birth']],
  ['1 FAMC @F1@ | 2 PEDI ADOPTED', '1 MARR Y', ['adoptive', 'adoptive']],
  ['1 FAMC @F1@ | 2 PEDI OTHER | 3 PHRASE Stepchild', '1 CHIL @I1@', ['step', 'step']],
  ['1 FAMC @F1@', '1 CHIL @I1@ | 2 _FREL step | 2 _MREL Natural', ['step', 'birth']],
  ['1 ADOP | 2 FAMC @F1@ | 3 ADOP WIFE', '1 CHIL @I1@', ['birth', 'adoptive']],
])('reads the parents of a child with %j in a family with %j', (childLines, familyLines, expected) => {
  const [child] = readRecords(`0 @I1@ INDI | ${childLines} | ${COUPLE} | ${familyLines}`).people;
  expect(child.data.parents.map(({ type }) => type)).toEqual(expected);
});

test.each([
  ['1 NCHI 0', [{ status: 'partners' }]],
  ['1 MARR Y | 1 DIV N', [{ status: 'married' }]],
  ['1 DIV | 2 DATE 1912 | 1 MARR | 2 DATE 1911', [{ status: 'divorced', startDate: '1911', endDate: '1912' }]],
  [
    '1 MARR | 2 DATE 1911 | 1 DIV Y | 1 MARR | 2 DATE 1914',
    [
      { status: 'divorced', startDate: '1911' },
      { status: 'married', startDate: '1914' },
    ],
  ],
])('reads a couple with %j', (lines, expected) => {
  expect(readRecords(`${COUPLE} | ${lines}`).people[0].data.partners).toMatchObject(expected);
});

test('reports the sources and photos that it leaves out', () => {
  const { omissions } = readRecords('0 @I1@ INDI | 1 OBJE @O1@ | 1 BIRT | 2 SOUR @S1@ | 1 SOUR @S1@');
  expect(omissions.map(({ item }) => item)).toEqual(['Sources (2)', 'Photos (1)']);
});

test.each([
  ['name,born\nJo,1900', 'isn’t a GEDCOM file'],
  ['0 HEAD\n0 @I1@ INDI\n1 SEX F\nNAME Jo\n0 TRLR', 'Line 4 of this file is damaged'],
  ['0 HEAD\n0 @I1@ INDI\n1 NAME J', 'damaged or incomplete'],
  ['0 HEAD\n0 @I1@ INDI\n0 @I1@ INDI\n0 TRLR', 'damaged or incomplete'],
])('rejects %j', (text, message) => {
  expect(() => readGedcom(encodeUtf8(text))).toThrow(message);
});

describe('an export', () => {
  const NAMES = ['Ada Roe', 'Ben', 'Cleo van Dam', 'Dora Roe', '𠮷田 Eve'];
  const nameArbitrary = fc.constantFrom(...NAMES);
  const dateArbitrary = fc.constantFrom(undefined, '0980', '1948-03', '2000-02-29');
  const createLinksArbitrary = (fields) =>
    fc.uniqueArray(fc.record({ personId: nameArbitrary, ...fields }), { selector: ({ personId }) => personId });
  const createPersonArbitrary = (name) =>
    fc.record({
      id: fc.constant(name),
      data: fc.record({
        name: fc.constant(name),
        sex: fc.constantFrom(undefined, 'female', 'male', 'other'),
        birthDate: dateArbitrary,
        isDeceased: fc.boolean(),
        notes: fc
          .string({ unit: fc.constantFrom(...'aé𠮷@ '), maxLength: 400, size: 'max' })
          .map((text) => `a\n\n${text}z`),
        parents: createLinksArbitrary({ type: fc.constantFrom('birth', 'adoptive', 'step', 'foster') }),
        partners: createLinksArbitrary({
          status: fc.constantFrom('married', 'partners', 'divorced', 'separated'),
          startDate: dateArbitrary,
        }).map((links) => links.filter(({ personId }) => personId > name)),
      }),
    });
  const peopleArbitrary = fc.tuple(...NAMES.map(createPersonArbitrary));

  function reimport(people) {
    return readGedcom(encodeUtf8(exportGedcom(people))).people;
  }

  /** Describes each link of `relation` by names, since ids differ after an import. */
  function listLinks(people, relation) {
    const graph = buildFamilyGraph(people);
    return [...graph.values()]
      .flatMap((person) =>
        person[relation].map(({ personId, type, status, startDate }) =>
          [person.data.name, graph.get(personId).data.name, type, status, startDate].join(),
        ),
      )
      .sort();
  }

  function checkProperty(assertion) {
    fc.assert(fc.property(peopleArbitrary, assertion), { seed: 1 });
  }

  test('keeps each person’s details', () => {
    const listDetails = (people) =>
      people.map(({ data }) => [data.name, data.sex, data.birthDate, data.isDeceased, data.notes]).sort();
    checkProperty((people) => expect(listDetails(reimport(people))).toEqual(listDetails(people)));
  });

  test('keeps each parent link', () => {
    checkProperty((people) => expect(listLinks(reimport(people), 'parents')).toEqual(listLinks(people, 'parents')));
  });

  test('keeps each partner link', () => {
    checkProperty((people) =>
      expect(listLinks(reimport(people), 'partners')).toEqual(expect.arrayContaining(listLinks(people, 'partners'))),
    );
  });

  test('has no line over 255 characters', () => {
    const lines = exportGedcom([{ id: 'ada', data: { name: 'Ada', notes: '@'.repeat(1_000) } }]).split('\r\n');
    expect(Math.max(...lines.map((line) => line.length))).toBeLessThan(255);
  });
});

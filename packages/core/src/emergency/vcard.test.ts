import { encodeUtf8 } from '@vault/crypto';
import fc from 'fast-check';
import ICAL from 'ical.js';
import { exportVCards } from './vcard-export';
import { readVCardContacts } from './vcard-import';

function readCard(...lines) {
  return readVCardContacts(encodeUtf8(['BEGIN:VCARD', ...lines, 'END:VCARD'].join('\r\n')))[0];
}

test.each([
  ['a folded line', ['FN:Priya', '  Shah'], { name: 'Priya Shah' }],
  ['escapes', ['NOTE:Key\\, spare\\nC:\\\\new'], { notes: 'Key, spare\nC:\\new' }],
  ['a structured name without FN', ['N:Shah;Priya;;Dr;'], { name: 'Dr Priya Shah' }],
  ['an organization without a name', ['ORG:Park Surgery;Reception'], { name: 'Park Surgery', role: '' }],
  ['only an email address', ['EMAIL;PREF:jo@example.com'], { name: 'jo@example.com' }],
  ['a soft line break inside a character', ['FN;ENCODING=QUOTED-PRINTABLE:Zo=C3=', '=AB'], { name: 'Zoë' }],
  ['a space after a soft line break', ['FN;QUOTED-PRINTABLE:Pri= ', 'ya'], { name: 'Priya' }],
  ['Latin-1 in quoted-printable', ['FN;CHARSET=ISO-8859-1;QUOTED-PRINTABLE:Zo=EB'], { name: 'Zoë' }],
  ['a bare type', ['TEL;CELL:123'], { phones: [{ label: 'Mobile', number: '123' }] }],
  ['a tel URI', ['TEL;VALUE=uri;TYPE="voice,home":tel:+1-555'], { phones: [{ label: 'Home', number: '+1-555' }] }],
  ['an Apple label', ['item1.TEL:123', 'item1.X-ABLabel:_$!<School>!$_'], { phones: [{ label: 'School' }] }],
  ['a colon in a quoted parameter', ['ADR;LABEL="To: Jo":;;1 High St;Leeds;;;'], { address: '1 High St\nLeeds' }],
  [
    'the preferred number first and a fax last',
    ['TEL;FAX:111', 'TEL:222', 'TEL;PREF:333'],
    { phones: [{ number: '333' }, { number: '222' }, { number: '111' }] },
  ],
])('reads %s', (_description, lines, expected) => {
  expect(readCard(...lines)).toMatchObject(expected);
});

test.each([
  ['name,phone\nJo,123', 'isn’t a contact file'],
  ['BEGIN:VCARD\nFN:Jo\nTEL:0113 49', 'damaged or incomplete'],
])('rejects %j', (text, message) => {
  expect(() => readVCardContacts(encodeUtf8(text))).toThrow(message);
});

const textArbitrary = fc
  .string({ unit: fc.constantFrom(...'an ,;:\\=\né𠮷'), maxLength: 200, size: 'max' })
  .map((text) => `a${text}z`);
const contactArbitrary = fc.record({
  name: textArbitrary,
  role: textArbitrary,
  phones: fc.array(fc.record({ label: fc.constantFrom('', 'Mobile', 'Out of hours'), number: textArbitrary })),
  emails: fc.array(fc.emailAddress()),
  address: textArbitrary,
  notes: textArbitrary,
});

test('an exported contact is imported unchanged', () => {
  const property = fc.property(contactArbitrary, (contact) => {
    expect(readVCardContacts(encodeUtf8(exportVCards([contact])))).toEqual([contact]);
  });
  fc.assert(property, { seed: 1 });
});

test('ical.js reads an export', () => {
  const notes = 'Has the spare key, and feeds the cat.\nKnock loudly: she is usually at the end of the garden.';
  const card = new ICAL.Component(ICAL.parse(exportVCards([{ ...readCard('FN:Priya'), notes }])));
  expect(card.getFirstPropertyValue('note')).toBe(notes);
});

import { toTelephoneUrl } from './contacts';

test.each([
  ['999', 'tel:999'],
  ['(0113) 496-0000', 'tel:01134960000'],
  ['+44 (0)113 496 0000', 'tel:+441134960000'],
  ['(+44) 113 496 0000', 'tel:+441134960000'],
  ['555\u20110100', 'tel:5550100'],
  ['0113 496 0000 ext. 12', 'tel:01134960000'],
  ['0113 496 0000 (24 hours)', 'tel:01134960000'],
  ['Ward 4: 0113 496 0000', 'tel:01134960000'],
  ['ask at the desk', undefined],
])('dials %j as %s', (text, expected) => {
  expect(toTelephoneUrl(text)).toBe(expected);
});

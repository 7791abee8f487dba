import { TYPED_ADDRESS_SCHEMAS } from './settings';

test.each([
  ['+44 7700 900123', '+447700900123'],
  ['+44 (0)7700 900123', '+447700900123'],
  ['0044 7700 900123', '+447700900123'],
  ['+1 (201) 555-0123', '+12015550123'],
  ['\u202a+1\u00a0201\u2011555\u20110123\u202c', '+12015550123'],
])('the typed number %j becomes %s', (typed, expected) => {
  expect(TYPED_ADDRESS_SCHEMAS.whatsapp.parse(typed)).toBe(expected);
});

test.each(['', '07700 900123', '+44', '+44 7700 900123 ext 4'])('the typed number %j is refused', (typed) => {
  expect(TYPED_ADDRESS_SCHEMAS.whatsapp.safeParse(typed).success).toBe(false);
});

test.each(['ada', 'ada@family.example, ben@family.example', 'ada@family.example\r\nBcc: ben@family.example'])(
  'the typed email address %j is refused',
  (typed) => {
    expect(TYPED_ADDRESS_SCHEMAS.email.safeParse(typed).success).toBe(false);
  },
);

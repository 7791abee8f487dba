import { generateTotpCode, parseTotp } from './totp';

/** The ASCII digits 1234567890 in base32, which RFC 6238 repeats to make its test keys. */
const DIGITS = 'GEZDGNBVGY3TQOJQ';

function generateCode(text, unixSeconds) {
  return generateTotpCode(parseTotp(text)!, unixSeconds * 1000);
}

test.each([
  ['mzqw 22lm pewx mylv nr2c 233u oa', 1_800_000_000, '104445'],
  ['otpauth://totp/?secret=MZQW22LMPEWXMYLVNR2C233UOA%3D%3D&lock=false', 1_800_000_000, '104445'],
  [`otpauth://totp/RFC?secret=${DIGITS.repeat(2)}&digits=8`, 59, '94287082'],
  [`otpauth://totp/RFC?secret=${DIGITS.repeat(2)}&digits=8&period=60`, 119, '94287082'],
  [`otpauth://totp/RFC?secret=${DIGITS.repeat(3)}GEZA&digits=8&algorithm=SHA256`, 59, '46119246'],
  [`otpauth://totp/RFC?secret=${DIGITS.repeat(6)}GEZDGNA&digits=8&algorithm=SHA512`, 59, '90693936'],
])('%s at Unix time %d gives %s', async (text, unixSeconds, expected) => {
  expect((await generateCode(text, unixSeconds)).code).toBe(expected);
});

test.each([
  [60, 30],
  [89.5, 1],
])('at Unix time %d, %d seconds remain', async (unixSeconds, expected) => {
  expect((await generateCode(DIGITS, unixSeconds)).remainingSeconds).toBe(expected);
});

test.each([
  '',
  '104445',
  '234567',
  `steam://${DIGITS}`,
  `otpauth://hotp/Mail?secret=${DIGITS}&counter=1`,
  `otpauth://totp/Steam?secret=${DIGITS}&encoder=steam`,
  `otpauth://totp/Mail?secret=${DIGITS}&period=0`,
  `otpauth://totp/Mail?secret=${DIGITS}&digits=1000000000`,
  'otpauth://totp/Mail?issuer=Mail',
])('rejects "%s"', (text) => {
  expect(parseTotp(text)).toBeUndefined();
});

import { buffer } from 'node:stream/consumers';
import { createBytesSource, InputError, partialDateSchema, ProtocolError } from '@vault/core';
import { toTelephoneUrl } from '@vault/core/emergency';
import { generateTotpCode, getDisplayHost, parseTotp } from '@vault/core/logins';
import { parseAmount } from '@vault/core/money';
import { parseCode } from '@vault/crypto';
import { parseSignedBody, revisionSchema } from '@vault/protocol';
import fc from 'fast-check';
import { zipSync } from 'fflate';
import { formatRule, parseRule } from '../../packages/core/src/calendar/rule';
import { decryptAge } from '../../packages/core/src/take-out/age';
import { parseGedcomDate } from '../../packages/core/src/tree/gedcom-values';
import { createHeaderLine, createRecordLine, encryptBytes, packArchive, TEST_PASSPHRASE } from '../support/archives';
import { IMPORTERS } from './importers';
import { applyMutation, mutation } from './mutation';
import { JSON_SAMPLES, TEXT_SAMPLES } from './sample-files';

const PARAMETERS = { seed: Number(process.env.SEED ?? 1), numRuns: Number(process.env.RUNS ?? 100) };
/** Each archive costs up to two scrypt derivations. */
const ARCHIVE_PARAMETERS = { ...PARAMETERS, numRuns: Math.ceil(PARAMETERS.numRuns / 4) };
jest.setTimeout(60_000 + PARAMETERS.numRuns * 100);

const FRAGMENTS = [
  ...'\n\r\t ,;:="\'\\/@<>&{}[]-+.%\0\ufeff\u202e😀',
  ...['', '0', '-1', '00000000', '99999999', '9'.repeat(30), '1e400', 'NaN', 'null', '__proto__', 'constructor'],
];
const index = fc.noBias(fc.nat());

/** `text` with a few words, numbers or separators replaced by a hostile fragment or by another part of itself. */
function damageText(text) {
  const tokens = text.match(/\d+|[a-z]+|[^]/gi);
  const edit = fc.tuple(index, fc.oneof(fc.constantFrom(...FRAGMENTS), fc.constantFrom(...tokens)));
  return fc.array(edit, { minLength: 1, maxLength: 3 }).map((edits) => {
    const damaged = [...tokens];
    for (const [tokenIndex, replacement] of edits) damaged[tokenIndex % tokens.length] = replacement;
    return damaged.join('');
  });
}

/** `bytes` truncated, or with one byte changed. */
function damageBytes(bytes) {
  const truncated = index.map((length) => bytes.subarray(0, length % bytes.length));
  const altered = fc.tuple(index, fc.integer({ min: 1, max: 255 })).map(([offset, mask]) => {
    const copy = Uint8Array.from(bytes);
    copy[offset % bytes.length] ^= mask;
    return copy;
  });
  return fc.oneof(truncated, altered);
}

function runImporter(importerName, contents) {
  return IMPORTERS[importerName](createBytesSource('file', 'application/octet-stream', Buffer.from(contents)));
}

/** Only an `InputError` reaches the member as an explanation. */
function assertReadOrRefused(importerName, files) {
  const property = fc.asyncProperty(files, async (contents) => {
    try {
      await runImporter(importerName, await contents);
    } catch (error) {
      if (!(error instanceof InputError)) throw error;
    }
  });
  return fc.assert(property, importerName === 'archive' ? ARCHIVE_PARAMETERS : PARAMETERS);
}

describe.each(TEXT_SAMPLES)('%s', (_formatName, importerName, text) => {
  test('is read while it is intact', () => expect(runImporter(importerName, text)).resolves.toBeDefined());

  test('with damaged words is read or refused', () => assertReadOrRefused(importerName, damageText(text)));

  test('with damaged bytes is read or refused', () =>
    assertReadOrRefused(importerName, damageBytes(Buffer.from(text))));
});

test.each(JSON_SAMPLES)('%s with a field of another type is read or refused', (_formatName, json) =>
  assertReadOrRefused(
    'logins',
    mutation.map((change) => JSON.stringify(applyMutation(json, change, []))),
  ),
);

test('a damaged zip is read or refused', () =>
  assertReadOrRefused('logins', damageBytes(zipSync({ 'logins.csv': Buffer.from('Title,Password\nGas,x') }))));

test.each(Object.keys(IMPORTERS))('the %s importer refuses random bytes', (importerName) =>
  fc.assert(
    fc.asyncProperty(fc.uint8Array(), (bytes) => expect(runImporter(importerName, bytes)).rejects.toThrow(InputError)),
    PARAMETERS,
  ),
);

describe('an archive', () => {
  const lines = [createHeaderLine(), createRecordLine()];

  test('that was altered or truncated is refused', async () => {
    const property = fc.asyncProperty(damageBytes(await packArchive(lines)), (bytes) =>
      expect(runImporter('archive', bytes)).rejects.toThrow(InputError),
    );
    await fc.assert(property, ARCHIVE_PARAMETERS);
  });

  test('whose ZIP was damaged before encryption is read or refused', async () => {
    const zip = await buffer(decryptAge(createBytesSource('', '', await packArchive(lines)), TEST_PASSPHRASE));
    await assertReadOrRefused('archive', damageBytes(zip).map(encryptBytes));
  });

  test('with a field of another type is read or refused', () =>
    assertReadOrRefused(
      'archive',
      mutation.map((change) => packArchive(applyMutation(lines, change, []))),
    ));
});

describe('damaged text gives nothing, or a usable', () => {
  function assertUsableResult(sample, parse, checkResult) {
    const property = fc.asyncProperty(damageText(sample), async (text) => {
      const result = parse(text);
      if (result !== undefined) await checkResult(result);
    });
    return fc.assert(property, PARAMETERS);
  }

  test('repeat rule', () =>
    assertUsableResult('FREQ=MONTHLY;INTERVAL=2;BYDAY=-1SU,2MO;UNTIL=20270601T000000', parseRule, (parts) =>
      expect(parseRule(formatRule(parts))).toEqual(parts),
    ));

  test('one-time code secret', () =>
    assertUsableResult(
      'otpauth://totp/Gas?secret=JBSWY3DP&digits=6&period=30&algorithm=SHA1',
      parseTotp,
      async (settings) => expect((await generateTotpCode(settings, 1_800_000_000_000)).code).toMatch(/^\d+$/),
    ));

  test('amount', () =>
    assertUsableResult(
      '€ 1.234,50',
      (text) => parseAmount(text, 'EUR', 'de-DE'),
      (amount) => expect(Number.isInteger(amount)).toBe(true),
    ));

  test('GEDCOM date', () =>
    assertUsableResult(
      'ABT 29 FEB 1944',
      (text) => parseGedcomDate(text).date,
      (date) => expect(partialDateSchema.parse(date)).toBe(date),
    ));

  test('telephone link', () =>
    assertUsableResult('+44 (0)20 7946-0000 ext. 12', toTelephoneUrl, (url) =>
      expect(url).toMatch(/^tel:[\d+*,;%]+$/),
    ));

  test('host name', () =>
    assertUsableResult('https://www.gas.example:8443/bills?a=1', getDisplayHost, (host) =>
      expect(typeof host).toBe('string'),
    ));

  test('invite code', () =>
    assertUsableResult(
      '7Q2M-K4TW-9XBD-3HRE-5NVA',
      (text) => parseCode('invite', text),
      (code) => expect(code).toMatch(/^[0-9A-HJKMNP-TV-Z]{20}$/),
    ));
});

test('any text as a signed body is refused as an invalid request', () => {
  const property = fc.property(fc.oneof(fc.json(), fc.string()), (body) =>
    expect(() => parseSignedBody(revisionSchema, { body, signature: '' })).toThrow(ProtocolError),
  );
  fc.assert(property, PARAMETERS);
});

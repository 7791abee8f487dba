import { DEFAULT_GENERATOR_OPTIONS, generatePassword } from './generator';

function generateSamples(options) {
  return Promise.all(
    Array.from({ length: 200 }, () => generatePassword(crypto, { ...DEFAULT_GENERATOR_OPTIONS, ...options })),
  );
}

test.each([
  [{ length: 8 }, /^(?=.*[a-z])(?=.*[A-Z])(?=.*\d)(?=.*[^a-zA-Z\d]).{8}$/],
  [{ length: 64, hasSymbols: false }, /^[a-zA-Z\d]{64}$/],
  [{ hasUppercase: false, hasDigits: false, hasSymbols: false }, /^[a-z]{20}$/],
  [{ type: 'passphrase' }, /^([A-Z][a-z]+-){6}\d$/],
  [{ type: 'passphrase', wordCount: 4, hasUppercase: false, hasDigits: false }, /^[a-z]+(-[a-z]+){3}$/],
])('with %j every result matches %s', async (options, pattern) => {
  for (const password of await generateSamples(options)) expect(password).toMatch(pattern);
});

test.each(['password', 'passphrase'])('no %s repeats', async (type) => {
  const samples = await generateSamples({ type });
  expect(new Set(samples).size).toBe(samples.length);
});

test('a length too short for the selected alphabets is rejected', async () => {
  await expect(generateSamples({ length: 3 })).rejects.toThrow(RangeError);
});

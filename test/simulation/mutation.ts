import fc from 'fast-check';

const HOSTILE_VALUES = [
  null,
  undefined,
  true,
  -1,
  0,
  1,
  0.5,
  2 ** 31,
  1e300,
  '',
  'A',
  '\u0000',
  '\ud800',
  "'; --",
  '__proto__',
  [],
  [null],
  {},
];

/** One change to one field: a hostile value, a changed character, or a value that was seen under the same name. */
export const mutation = fc.record({
  fieldIndex: fc.noBias(fc.nat()),
  type: fc.constantFrom('replace', 'alter', 'replay', 'replay'),
  choice: fc.noBias(fc.nat()),
});

/** Every field and array item in `value`, at any depth. */
export function listFields(value, name = '') {
  if (typeof value !== 'object' || value === null) return [];
  return Object.keys(value).flatMap((key) => {
    const fieldName = Array.isArray(value) ? `${name}[]` : key;
    return [{ parent: value, key, name: fieldName }, ...listFields(value[key], fieldName)];
  });
}

function alterValue(value, choice) {
  if (typeof value === 'number') return value + (choice % 2 ? 1 : -1);
  if (Array.isArray(value)) return value.filter((_, index) => index !== choice % value.length);
  if (typeof value !== 'string') return null;
  const index = choice % value.length;
  return value.slice(0, index) + (value[index] === '0' ? '1' : '0') + value.slice(index + 1);
}

/** Returns a copy of `message` with one field changed. A replay takes its value from `earlierMessages`. */
export function applyMutation(message, { fieldIndex, type, choice }, earlierMessages) {
  const copy = JSON.parse(JSON.stringify(message));
  const fields = listFields(copy);
  if (fields.length === 0) return copy;
  const { parent, key, name } = fields[fieldIndex % fields.length];
  const earlierValues = listFields(earlierMessages)
    .filter((field) => field.name === name)
    .map((field) => field.parent[field.key]);
  const candidates = type === 'replay' && earlierValues.length > 0 ? earlierValues : HOSTILE_VALUES;
  parent[key] = type === 'alter' ? alterValue(parent[key], choice) : candidates[choice % candidates.length];
  return copy;
}

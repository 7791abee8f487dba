import { createExpenseDraft } from './drafts';
import { computeUnassignedAmount, expenseFormSchema, previewShares } from './expense-form';

const VALUES = {
  title: 'Dinner',
  amount: '30',
  currency: 'GBP',
  date: '2027-03-01',
  category: 'dining',
  notes: '',
  payerId: 'A',
  splitAmong: ['A', 'B'],
  splitMethod: 'equal',
  splitValues: {},
  repeat: '',
  repeatUntil: '',
  occasionId: '',
  documentId: '',
};

test.each([
  [{ amount: '0' }, 'amount', /above zero/],
  [{ amount: '-5' }, 'amount', /Enter an amount/],
  [{ amount: '9'.repeat(30) }, 'amount', /smaller amount/],
  [{ title: ' ' }, 'title', /description/],
  [{ splitAmong: [] }, 'splitAmong', /at least one/],
  [{ splitMethod: 'exact', splitValues: { A: '10', B: '10' } }, 'splitValues', /add up/],
  [{ splitMethod: 'exact', splitValues: { A: 'ten' } }, 'splitValues', /Enter an amount/],
  [{ splitMethod: 'shares', splitValues: { A: '0' } }, 'splitValues', /from 1 to/],
  [{ splitMethod: 'shares', splitValues: { A: 'two' } }, 'splitValues', /whole numbers/],
  [{ repeat: 'monthly', repeatUntil: '2027-02-01' }, 'repeatUntil', /after the first bill/],
])('%j gives an error beside "%s"', (changes, fieldName, message) => {
  expect(expenseFormSchema.safeParse({ ...VALUES, ...changes }).error.issues[0]).toMatchObject({
    path: [fieldName],
    message: expect.stringMatching(message),
  });
});

test('the typed amount of a deselected person is dropped', () => {
  const values = { ...VALUES, splitMethod: 'exact', splitValues: { A: '10', B: '20', C: '5' } };
  expect(expenseFormSchema.parse(values).splitValues).toEqual({ A: 1000, B: 2000 });
});

test('a cleared field overwrites the saved value when the edit is merged', () => {
  expect({ repeat: 'monthly', ...expenseFormSchema.parse(VALUES) }.repeat).toBeUndefined();
});

test('shares are previewed before the description is typed', () => {
  expect(Object.fromEntries(previewShares({ ...VALUES, title: '' }))).toEqual({ A: 1500, B: 1500 });
});

test('the unassigned amount is the total minus the typed parts', () => {
  expect(computeUnassignedAmount({ ...VALUES, splitMethod: 'exact', splitValues: { A: '10' } })).toBe(2000);
});

test('a scanned total becomes the amount of a draft', () => {
  const draft = createExpenseDraft({ documentId: 'receipt', title: 'Garage', total: '1234.50', currency: 'EUR' });
  expect(draft).toEqual({ documentId: 'receipt', title: 'Garage', amount: 123450, currency: 'EUR' });
});

test('a document without a total gives a draft without an amount', () => {
  expect(createExpenseDraft({ documentId: 'passport', title: 'Passport' })).toEqual({
    documentId: 'passport',
    title: 'Passport',
  });
});

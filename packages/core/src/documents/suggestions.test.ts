import fc from 'fast-check';
import { suggestDetails, suggestTitleFromFileName } from './suggestions';

function suggestFromText(text, isMonthFirst = false) {
  return suggestDetails(text, { isMonthFirst });
}

test.each([
  ['Subtotal 10.00\nVAT 2.00\nTotal 12.00\nCash 20.00\nChange 8.00', '12.00'],
  ['Total VAT 2.00\nTotal savings 30.00\nTotal 12.00', '12.00'],
  ['Total 33.92\nRounding -0.02\nCard 33.90', '33.90'],
  ['Tea 3.00\n#@!? 7.50\nCash 10.00\nChange 2.50', '7.50'],
  ['Total ?.5O\nCash 10.00\nChange 2.50', '7.50'],
  ['Tea 3.00\nT0TAI 7.50', '7.50'],
  ['Tea 3.00\nTotal 7 50', '7.50'],
  ['Previous balance £900.00\nAmount due\n£1,234.50', '1234.50'],
  ['Summe 1.234,50 €', '1234.50'],
  ['Total 1 234,50 €', '1234.50'],
  ['Total ₹1,23,456.00', '123456.00'],
  ['Annual premium £412', '412.00'],
  ['Total 17.50% on 12.03.2027', undefined],
  ['Height 1.82', undefined],
])('the total of %j is %s', async (text, total) => {
  expect((await suggestFromText(text)).total).toBe(total);
});

test.each([
  ['Total £5.00', 'GBP'],
  ['Total 5,00 EUR', 'EUR'],
  ['Total $5.00', undefined],
])('the currency of "%s" is %s', async (text, currency) => {
  expect((await suggestFromText(text)).currency).toBe(currency);
});

test.each([
  ['Date: 06/03/2027 12:06', '2027-03-06', undefined],
  ['2027-03-06', '2027-03-06', undefined],
  ['06.03.2027', '2027-03-06', undefined],
  ['March 6th, 2027', '2027-03-06', undefined],
  ['Issued 03/06/2027\nDue 03/25/2027', '2027-03-06', '2027-03-25'],
  ['Renewal date\n13 March 2028', undefined, '2028-03-13'],
  ['Period of cover: 1 May 2027 to 30 April 2028', '2027-05-01', '2028-04-30'],
  ['Date of birth 2 Feb 1984\nDate of expiry\n12 MAR /MARS 31', undefined, '2031-03-12'],
  ['Returns within 7 days. Open Monday 9:00', undefined, undefined],
  ['Tel 01.02.03.04.05', undefined, undefined],
  ['31/02/2027', undefined, undefined],
])('%j is dated %s and expires %s', async (text, date, expiryDate) => {
  expect(await suggestFromText(text)).toMatchObject({ date, expiryDate });
});

test('an ambiguous date follows the member’s locale', async () => {
  expect((await suggestFromText('06/03/2027', true)).date).toBe('2027-06-03');
});

test.each([
  ['~ 3180 |\nNHS MEDICAL CARD\nName: Ada', 'NHS Medical Card'],
  ['Page 1 of 2\n* Thames Water *', 'Thames Water'],
  ['12345', undefined],
])('the title of %j is %s', async (text, title) => {
  expect((await suggestFromText(text)).title).toBe(title);
});

test.each([
  ['Gas_bill 2027.pdf', 'Gas bill 2027'],
  ['Scanner warranty.pdf', 'Scanner warranty'],
  ['IMG_2041.HEIC', undefined],
  ['Screenshot 2027-01-09 at 10.15.00.png', undefined],
  ['5d2c1a9e-77b0-4c1e-9a53-0f6d2b7c8e11.jpg', undefined],
])('the title of the file "%s" is %s', (fileName, title) => {
  expect(suggestTitleFromFileName(fileName)).toBe(title);
});

test('any text gives either no total or a plain decimal', async () => {
  const text = fc.string({ unit: fc.constantFrom('Total', 'Cash', 'Change', ...'£0159.,/- \n'), size: 'medium' });
  await fc.assert(
    fc.asyncProperty(text, async (text) => {
      expect((await suggestFromText(text)).total ?? '0.00').toMatch(/^\d+\.\d\d$/);
    }),
    { seed: 1 },
  );
});

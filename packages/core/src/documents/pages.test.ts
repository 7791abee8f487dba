import { addPageTexts, locatePage, replacePages } from './pages';

const [FIRST_PAGE, SECOND_PAGE] = [{ fileId: 'first' }, { fileId: 'second' }];
const TEXTS = new Map(Object.entries({ first: 'One', second: 'Two' }));

test('the text follows the pages when they are reordered', () => {
  const contents = { pages: [FIRST_PAGE, SECOND_PAGE], ocrText: 'One\n\nTwo' };
  expect(addPageTexts(replacePages(contents, [SECOND_PAGE, FIRST_PAGE]), TEXTS).ocrText).toBe('Two\n\nOne');
});

test('text that a member has edited survives a reordering', () => {
  const contents = { pages: [FIRST_PAGE, SECOND_PAGE], ocrText: 'Corrected', isTextEdited: true };
  expect(addPageTexts(replacePages(contents, [SECOND_PAGE, FIRST_PAGE]), TEXTS).ocrText).toBe('Corrected');
});

test.each([
  [2, { fileId: 'first', indexInFile: 2 }],
  [3, { fileId: 'second', indexInFile: 0 }],
  [4, undefined],
])('page index %i of a three-page PDF and a picture is %j', (pageIndex, expected) => {
  expect(locatePage([{ ...FIRST_PAGE, pageCount: 3 }, SECOND_PAGE], pageIndex)).toEqual(expected);
});

import { openDocument } from '../../services/structure/document';
import { reviewDocument } from '../../services/structure/review';
import { acceptedSource, withMark } from './reviewModel';

test('a Source keeps its raw text and options, and only the repairs that changed something', () => {
  const document = openDocument('Title\na,b\nx,1\ny', ',');
  const review = reviewDocument(document, { startLine: 2 }, { repairHeadings: true, padRows: true });
  expect(acceptedSource({ name: 'N', origin: 'paste', byteCount: 15 }, document, review)).toMatchObject({
    rawText: 'Title\na,b\nx,1\ny',
    reading: { startLine: 2 },
    rows: [
      ['x', '1'],
      ['y', ''],
    ],
    rowCount: 2,
    repairedHeadings: false,
    padded: true,
  });
});

test('a second tap takes a mark off its line', () => {
  expect(withMark({ startLine: 3 }, 'startLine', 3)).toEqual({ startLine: null });
});

test('a mark that the new one crosses is open again', () => {
  expect(withMark({ firstDataLine: 3, lastDataLine: 9 }, 'startLine', 5)).toStrictEqual({
    startLine: 5,
    lastDataLine: 9,
  });
});

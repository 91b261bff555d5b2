import { safeFileName } from './fileName';

test.each([
  ['März 2026', 'März 2026.csv'],
  ['statement.csv', 'statement.csv'],
  ['../../etc/passwd', 'etc passwd.csv'],
  ['a[1]|b: "c"?\n', 'a 1 b c.csv'],
  ['bill\u202efdp', 'bill fdp.csv'],
  ['...', 'Rowloupe.csv'],
  ['NUL', 'Rowloupe NUL.csv'],
])('%j is shared as %j', (title, name) => {
  expect(safeFileName(title, 'csv')).toBe(name);
});

test('a long name is cut between characters, well within the 255 bytes allowed', () => {
  expect(safeFileName(`a${'😀'.repeat(200)}`, 'pdf')).toBe(`a${'😀'.repeat(29)}.pdf`);
  expect(Buffer.byteLength(safeFileName('語'.repeat(200), 'pdf'))).toBe(184);
});

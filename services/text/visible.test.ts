import { cellExcerpt, valueBlock } from './visible';

test('a cell shows its line breaks, control characters and edge spaces', () => {
  expect(cellExcerpt('  a b\r\nc\td\0\u202e ', 40)).toBe('··a b↵c⇥d␀‹202E›·');
});

test('a cut never splits a character', () => {
  expect(cellExcerpt('a😀😀', 2)).toBe('a…');
});

test('a value in full keeps its line breaks', () => {
  expect(valueBlock('a\r\nb\0')).toBe('a\nb␀');
});

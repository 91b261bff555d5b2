import { fakeFile } from '../../test/fakes/fakeDevice';
import { loadFile, takePaste } from './intake';

const LIMIT = 262_144;

test('a file of exactly 256 KiB is taken, and one byte more is refused with both sizes', async () => {
  expect(await loadFile(fakeFile('x'.repeat(LIMIT)))).toMatchObject({ bytes: LIMIT });
  expect((await loadFile(fakeFile('x'.repeat(LIMIT + 1)))).error).toMatch(
    '256.1 KiB (262,145 bytes). The limit is 256 KiB (262,144 bytes)',
  );
});

test.each([LIMIT * 10, 2 ** 31])('a file of %d bytes is refused without being read', async (size) => {
  const file = fakeFile('', 'big.csv', size);
  expect((await loadFile(file)).error).toMatch(size.toLocaleString('en-US'));
  expect(file.read).not.toHaveBeenCalled();
});

test('a file of unknown size is read one byte past the limit at most', async () => {
  const file = fakeFile('x'.repeat(LIMIT * 2), 'big.csv', null);
  expect((await loadFile(file)).error).toMatch('too large. The limit is 256 KiB');
  expect(file.read).toHaveBeenCalledWith(LIMIT + 1);
});

test.each(['latin1', 'utf16le'])('text in %s is refused, with the way to save it again', async (encoding) => {
  expect((await loadFile(fakeFile(Buffer.from('\ufeffKöln', encoding)))).error).toMatch('"CSV UTF-8"');
});

test('the system’s copy is released, also after a failed read', async () => {
  const file = fakeFile('a');
  file.read.mockRejectedValue(new Error('gone'));
  expect((await loadFile(file)).error).toMatch('Could not read this file');
  expect(file.release).toHaveBeenCalledTimes(1);
});

test('a paste is measured in UTF-8 bytes and loses a leading BOM', () => {
  expect(takePaste('é'.repeat(140_000))).toEqual({ fault: { kind: 'too-large', bytes: 280_000 } });
  expect(takePaste('\ufeff"a"').text).toBe('"a"');
});

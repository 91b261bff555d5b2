// These run on the in-memory file system that expo-file-system ships for Jest, as on iOS.
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { loadFile } from '../services/csv/intake';
import { files } from './files';
import { picker } from './incoming';
import { pdf } from './pdf';

jest.mock('expo-document-picker');
jest.mock('expo-print');

const HOUR = 60 * 60 * 1000;

function fileAt(...path) {
  const file = new File(...path);
  file.create({ intermediates: true, overwrite: true });
  file.write('a,b');
  return file;
}

async function pickAndLoad({ uri }, size) {
  getDocumentAsync.mockResolvedValue({ assets: [{ uri, name: 'a.csv', size }] });
  return loadFile(await picker.pick());
}

afterEach(() => jest.useRealTimers());

test.each([3, null])('the system’s copy of a picked file of size %s is read and removed', async (size) => {
  const copy = fileAt(Paths.document.parentDirectory, 'tmp', 'app.rowloupe-Inbox', 'a.csv');
  expect(await pickAndLoad(copy, size)).toEqual({ name: 'a.csv', text: 'a,b', bytes: 3 });
  expect(copy.exists).toBe(false);
});

test('a file anywhere else is the user’s own, and stays', async () => {
  const original = fileAt('file:///cloud/Inbox/a.csv');
  expect((await pickAndLoad(original, 3)).text).toBe('a,b');
  await files.sweep();
  expect(original.textSync()).toBe('a,b');
});

test('an export stays for a day, and is then swept with any copy left behind', async () => {
  jest.useFakeTimers();
  const exported = new File(await files.write('März 1.csv', new Uint8Array([97])));
  jest.advanceTimersByTime(23 * HOUR);
  await files.sweep();
  expect(exported.textSync()).toBe('a');

  const leftovers = [fileAt(Paths.document, 'Inbox', 'old.csv'), fileAt(Paths.cache, 'Print', 'old.pdf')];
  jest.advanceTimersByTime(2 * HOUR);
  await files.sweep();
  expect([exported, ...leftovers].map((file) => file.exists)).toEqual([false, false, false]);
});

test('a PDF is printed on A4 and moved to its readable name', async () => {
  const printed = fileAt(Paths.cache, 'Print', '1234.pdf');
  printToFileAsync.mockResolvedValue({ uri: printed.uri });
  const moved = new File(await pdf.render('<p>', 'Spending.pdf'));
  expect([moved.name, moved.exists, printed.exists]).toEqual(['Spending.pdf', true, false]);
  expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ html: '<p>', width: 595, height: 842 }));
});

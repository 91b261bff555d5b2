import { act, fireEvent, screen } from 'expo-router/testing-library';
import { NewerStoreError } from '../../services/store/store';
import { fakeDevice, fakeFile } from '../fakes/fakeDevice';
import { control, launch, settle, stockedDevice, tap, type } from './app';

test('a cancelled pick does nothing', async () => {
  await launch(fakeDevice());
  await tap('Import file');
  expect(screen.getByText('No tables yet')).toBeTruthy();
  expect(screen.queryByRole('alert')).toBeNull();
});

test('the clipboard is read only on a tap, and an empty one is explained', async () => {
  const device = fakeDevice();
  await launch(device, '/import');
  expect(device.clipboard.read).not.toHaveBeenCalled();
  await tap('Paste from clipboard');
  expect(screen.getByRole('alert', { name: /holds no text/ })).toBeTruthy();
});

test('a long press asks before it deletes', async () => {
  const device = await stockedDevice();
  await launch(device);
  fireEvent(control(/^March/), 'longPress');
  await tap('Cancel');
  expect(await device.store.list('source')).toHaveLength(1);
  fireEvent(control(/^March/), 'longPress');
  await tap('Delete');
  expect([await device.store.list('source'), screen.queryByText('March')]).toEqual([[], null]);
});

test('a new name shows in the Library, and search finds it', async () => {
  await launch(await stockedDevice());
  for (const button of [/^March/, 'Details, rename or delete', 'Rename']) await tap(button);
  type('Name', 'Spring');
  for (const button of ['Save', 'Back', 'Search']) await tap(button);
  type('Search the Library', 'SPR');
  expect([screen.queryByText('Spring'), screen.queryByText('Monthly')]).toEqual([expect.anything(), null]);
});

test('a damaged source is listed as unreadable and can be deleted, while the others open', async () => {
  const device = await stockedDevice();
  jest.spyOn(device.store, 'getSource').mockResolvedValue({ id: 's1', damaged: true, name: 'March' });
  await launch(device);
  await tap(/^March/);
  expect(screen.getByText('This source is unreadable')).toBeTruthy();
  for (const button of ['Back', /^March, Unreadable/, 'Delete', /^Spending/]) await tap(button);
  expect(await device.store.list('source')).toEqual([]);
  expect(screen.getByLabelText('Sum: 50')).toBeTruthy();
});

test('a Library from a newer version asks for an update and offers no reset', async () => {
  const device = fakeDevice();
  device.openStore.mockRejectedValue(new NewerStoreError());
  await launch(device);
  expect(screen.getByText('Update Rowloupe')).toBeTruthy();
  expect(screen.queryAllByRole('button')).toEqual([]);
});

test.each([
  ['/source/gone/statistics', 'This source is gone', 'Go to the Library', '/'],
  ['/recipe/gone', 'This recipe is gone', 'Go to the Library', '/'],
  ['/report/gone', 'This report is gone', 'Back', '/'],
  ['/review?text=lost', 'Nothing to review', 'Go to the Library', '/'],
  ['/nowhere', 'Nothing here', 'Go to the Library', '/'],
  ['/source/s1/result?draft=lost', 'This draft is gone', 'Open the source', '/source/s1'],
  ['/source/s1/statistics?draft=lost', 'This draft is gone', 'Open the source', '/source/s1'],
])('the link %s says "%s" and has a way on', async (url, message, button, path) => {
  await launch(await stockedDevice(), url);
  expect(screen.getByText(message)).toBeTruthy();
  await tap(button);
  expect(screen).toHavePathname(path);
});

test('a file opened with the app lands on Import, and the draft under it survives', async () => {
  const device = await stockedDevice();
  await launch(device, '/source/s1/shape');
  type('Rename shop', 'Payee');
  await act(async () => device.openWith(fakeFile('a,b\nx,1', 'From mail.csv')));
  await settle();
  expect(screen.getByDisplayValue('From mail')).toBeTruthy();
  for (const button of ['Review', 'Accept', 'Back']) await tap(button);
  expect(screen.getByDisplayValue('Payee')).toBeTruthy();
});

test('a screen that crashes gives way to a message', async () => {
  const device = await stockedDevice();
  await device.store.add('report', { id: 'odd', title: 'Odd', createdAt: '2026' });
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  await launch(device, '/report/odd');
  logged.mockRestore();
  expect(screen.getByText('Something went wrong')).toBeTruthy();
});

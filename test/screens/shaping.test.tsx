import { fireEvent, screen } from 'expo-router/testing-library';
import { tableOf } from '../records';
import { control, launch, stockedDevice, tap, type } from './app';

async function openShaping(table) {
  const device = await stockedDevice(table);
  await launch(device, '/source/s1');
  await tap('New shaping');
  return device;
}

test('an untouched draft is left at once, and a changed one asks first', async () => {
  await openShaping();
  await tap('Back');
  await tap('New shaping');
  type('Rename shop', 'Payee');
  for (const button of ['Preview', 'Back', 'Back', 'Keep editing']) await tap(button);
  expect(screen.getByDisplayValue('Payee')).toBeTruthy();
  await tap('Back');
  await tap('Discard');
  expect(screen).toHavePathname('/source/s1');
});

test('a screen reader can move a column', async () => {
  const device = await openShaping();
  fireEvent(control('Move amount'), 'accessibilityAction', { nativeEvent: { actionName: 'up' } });
  for (const button of ['Preview', 'Export CSV', 'Share CSV']) await tap(button);
  expect(device.shared[0].text).toMatch(/^amount,shop\r\n3.20,Bakery/);
});

test('the actions make way where the keyboard leaves too little room for a field', async () => {
  await openShaping();
  const leave = (height) => fireEvent(screen.getByText('Shaping'), 'layout', { nativeEvent: { layout: { height } } });
  leave(180);
  expect(screen.queryByText('Preview')).toBeNull();
  leave(800);
  expect(control('Preview')).toBeTruthy();
});

test('a name that is empty or taken is an inline error that blocks Preview', async () => {
  await openShaping();
  for (const [name, error] of [
    ['amount', 'Name used twice.'],
    [' ', 'Enter a name.'],
  ]) {
    type('Rename shop', name);
    expect(control(error, 'alert')).toBeTruthy();
    expect(control('Preview')).toBeDisabled();
  }
  await tap('Include shop', 'checkbox');
  expect(control('Preview')).toBeEnabled();
});

test('a heading leads to a filter on its column, with a live count', async () => {
  await launch(await stockedDevice(), '/source/s1');
  await tap('amount');
  await tap(/^Filter by this column/);
  type('Value', 'abc');
  expect(control(/^Enter a number/, 'alert')).toBeTruthy();
  expect(control('Preview')).toBeDisabled();
  type('Value', '3.2');
  expect(await screen.findByText('Keeps 1 of 3 rows')).toBeTruthy();
});

test('a decimal sort waits for the separator where the column leaves it open, and the recipe keeps the answer', async () => {
  const device = await openShaping(tableOf('n', '19,582', '2,705'));
  await tap('Add sort');
  expect(control('Preview')).toBeDisabled();
  await tap(/Comma is the decimal/, 'radio');
  await tap('Save as recipe');
  await tap('Save');
  expect((await device.store.list('recipe'))[0]).toMatchObject({
    decimalSep: ',',
    sort: [{ col: 0, mode: 'decimal' }],
  });
});

test('a recipe is edited as a copy, and the original stays', async () => {
  const device = await stockedDevice();
  await launch(device, '/recipe/c1');
  await tap('Edit a copy');
  await tap(/^March/);
  await tap('Remove duplicate rows', 'switch');
  await tap('Save as recipe');
  await tap('Save');
  expect(await device.store.list('recipe')).toMatchObject([
    { name: 'Monthly (copy)', dedupe: true },
    { name: 'Monthly', dedupe: false },
  ]);
});

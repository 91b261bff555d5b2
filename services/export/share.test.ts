import { fakeDevice } from '../../test/fakes/fakeDevice';
import { reportOf, tableOf } from '../../test/records';
import { protectionEffect } from './protection';
import { shareCsv, sharePdf } from './share';

const OPTIONS = { delimiter: ';', protectFormulas: true, bom: true };
const never = () => new Promise(() => {});

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a CSV is written as UTF-8 under a safe name, then shared', async () => {
  const device = fakeDevice();
  await shareCsv(device, 'a/b', tableOf('é|b', '=1|2'), OPTIONS);
  expect(device.shared).toEqual([{ name: 'a b.csv', text: "\ufeffé;b\r\n'=1;2\r\n", mimeType: 'text/csv' }]);
});

test('a PDF is named after its report', async () => {
  const device = fakeDevice();
  await sharePdf(device, reportOf());
  expect(device.shared).toMatchObject([{ name: 'Spending.pdf', mimeType: 'application/pdf' }]);
});

test('a print that never returns fails in time, and nothing is shared', async () => {
  const device = fakeDevice();
  device.pdf.render.mockImplementation(never);
  const outcome = sharePdf(device, reportOf()).catch((failure) => failure.message);
  await jest.runAllTimersAsync();
  expect([await outcome, device.shared]).toEqual(['Could not create file', []]);
});

test('a share sheet that never reports back does not hold the app', async () => {
  const device = fakeDevice();
  device.files.share.mockImplementation(never);
  const sharing = shareCsv(device, 'a', tableOf('a'), OPTIONS);
  await jest.runAllTimersAsync();
  await expect(sharing).resolves.toBeUndefined();
});

test('protection counts headings too, and points out amounts that cleaning would spare', () => {
  expect(protectionEffect(tableOf('=h|sum', '@x|-1.150,00', 'y|-7,20'))).toEqual({
    cells: 3,
    amounts: [{ column: 1, example: '-1.150,00' }],
  });
});

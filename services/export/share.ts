import { writeCsv, type WriteOptions } from '../csv/write';
import type { Device, MimeType } from '../device/device';
import { explained, within } from '../device/failure';
import { reportHtml } from '../report/reportHtml';
import type { Report } from '../store/records';
import type { Table } from '../table/table';
import { safeFileName } from '../text/fileName';

const PRINT_TIMEOUT_MS = 20_000;

/** iOS may never report that its sheet has closed. One that has not failed by now is open. */
const SHEET_OPEN_MS = 3_000;

async function share({ files }: Pick<Device, 'files'>, created: Promise<string>, mimeType: MimeType): Promise<void> {
  const uri = await explained(created, 'Could not create file');
  await explained(within(SHEET_OPEN_MS, files.share(uri, mimeType)), 'Could not open the share sheet');
}

export function shareCsv(
  device: Pick<Device, 'files'>,
  name: string,
  table: Table,
  options: WriteOptions,
): Promise<void> {
  const bytes = new TextEncoder().encode(writeCsv(table, options));
  return share(device, device.files.write(safeFileName(name, 'csv'), bytes), 'text/csv');
}

export function sharePdf(device: Pick<Device, 'files' | 'pdf'>, report: Report): Promise<void> {
  const rendered = device.pdf.render(reportHtml(report, device.pdf.cssMargins), safeFileName(report.title, 'pdf'));
  const created = within(PRINT_TIMEOUT_MS, rendered).then(
    (uri) => uri ?? Promise.reject(new Error('Printing took too long.')),
  );
  return share(device, created, 'application/pdf');
}

import type { Files, Pdf } from '../../services/device/device';

/** The one file that waits to be shared. */
let waiting = { uri: '', name: '' };

function hold(name: string, blob: Blob): string {
  URL.revokeObjectURL(waiting.uri);
  waiting = { uri: URL.createObjectURL(blob), name };
  return waiting.uri;
}

function download(uri: string): void {
  Object.assign(document.createElement('a'), { href: uri, download: waiting.name }).click();
}

function print(uri: string): void {
  document.querySelector('#printed')?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    id: 'printed',
    title: waiting.name,
    src: uri,
    hidden: true,
  });
  frame.onload = () => frame.contentWindow?.print();
  document.body.append(frame);
}

/** A download stands in for sharing a CSV, and the print dialog for sharing a PDF. */
export const files: Files = {
  write: async (name, bytes) => hold(name, new Blob([bytes.slice()], { type: 'text/csv' })),
  share: async (uri, mimeType) => (mimeType === 'text/csv' ? download(uri) : print(uri)),
  sweep: async () => undefined,
};

export const pdf: Pdf = {
  cssMargins: true,
  render: async (html, name) => hold(name, new Blob([html], { type: 'text/html' })),
};

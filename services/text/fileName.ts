import { startOf } from './visible';

/** At three bytes a unit this stays well under the 255 bytes that file systems allow. */
const MAX_UNITS = 60;

/** Path separators, what Windows forbids, what breaks Android's URI parsing, and invisible marks. */
const UNSAFE = /[\u0000-\u001f\u007f-\u009f\u200e\u200f\u202a-\u202e\u2066-\u2069/\\:*?"<>|[\]{}^`%#]/g;
const WINDOWS_DEVICE = /^(con|prn|aux|nul|com\d|lpt\d)$/i;

/** A readable file name that is safe on every system that the file may be shared to. */
export function safeFileName(title: string, extension: 'csv' | 'pdf'): string {
  const words = withoutExtension(title).replace(UNSAFE, ' ').replace(/\s+/g, ' ');
  const name = startOf(words.replace(/^[. ]+/, ''), MAX_UNITS).replace(/[. ]+$/, '');
  if (name === '' || WINDOWS_DEVICE.test(name)) return `${`Rowloupe ${name}`.trim()}.${extension}`;
  return `${name}.${extension}`;
}

export function withoutExtension(fileName: string): string {
  return fileName.replace(/(.)\.(csv|tsv|tab|txt|pdf)$/i, '$1');
}

import type { IncomingFile } from '../../services/device/device';

/** A browser's or Node's file, read as the phone's adapter reads one: never past the given size. */
export function readBlob(
  blob: Pick<Blob, 'size'> & { slice(start: number, end: number): Pick<Blob, 'arrayBuffer'> },
): Pick<IncomingFile, 'size' | 'read'> {
  return { size: blob.size, read: async (maxBytes) => new Uint8Array(await blob.slice(0, maxBytes).arrayBuffer()) };
}

import type { IncomingFile } from '../device/device';
import { unheeded } from '../device/failure';
import { MAX_BYTES } from '../table/limits';
import { describeFault, type Fault } from './fault';

/** Text that is within the size limit, with its size in UTF-8. */
export interface CsvText {
  text: string;
  bytes: number;
}

export type Intake = CsvText | { fault: Fault };

export function decodeBytes(bytes: Uint8Array): Intake {
  if (bytes.length > MAX_BYTES) return { fault: { kind: 'too-large', bytes: bytes.length } };
  try {
    return { text: new TextDecoder('utf-8', { fatal: true }).decode(bytes), bytes: bytes.length };
  } catch {
    return { fault: { kind: 'not-utf8' } };
  }
}

/** A paste takes the same way as a file, so it is measured in bytes and loses a leading BOM. */
export function takePaste(text: string): Intake {
  return decodeBytes(new TextEncoder().encode(text));
}

/** Loads at most one byte past the limit. Rejects when the file cannot be read. */
export async function takeFile(file: Pick<IncomingFile, 'size' | 'read'>): Promise<Intake> {
  if (file.size !== null && file.size > MAX_BYTES) return { fault: { kind: 'too-large', bytes: file.size } };
  const bytes = await file.read(MAX_BYTES + 1);
  return bytes.length > MAX_BYTES ? { fault: { kind: 'too-large', bytes: null } } : decodeBytes(bytes);
}

/** A file's text, or the sentence that says why there is none. */
export type LoadedFile = { name: string } & (CsvText | { error: string });

export async function loadFile(file: IncomingFile): Promise<LoadedFile> {
  const { name } = file;
  try {
    const intake = await takeFile(file);
    return 'fault' in intake ? { name, error: describeFault(intake.fault) } : { name, ...intake };
  } catch {
    return {
      name,
      error: 'Could not read this file. If it is in a cloud folder, download it first, then choose it again.',
    };
  } finally {
    unheeded(file.release());
  }
}

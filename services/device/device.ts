import type { Store } from '../store/store';
import type { Appearance } from '../store/records';

/** A file that the user picked, or opened with the app. */
export interface IncomingFile {
  name: string;
  /** In bytes, or null where the provider does not tell. */
  size: number | null;
  /** The file's bytes. Of a file of unknown size, at most `maxBytes`. */
  read(maxBytes: number): Promise<Uint8Array>;
  /** Removes the copy that the system made for the app. It never touches the user's original. */
  release(): Promise<void>;
}

export interface Picker {
  /** Null when the user cancels. */
  pick(): Promise<IncomingFile | null>;
}

export interface Inbox {
  /** Reports each file opened with the app, the one that launched it too. Returns how to stop. */
  subscribe(listener: (file: IncomingFile) => void): () => void;
}

export type MimeType = 'text/csv' | 'application/pdf';

export interface Files {
  /** Writes a file for sharing and returns its URI. */
  write(name: string, bytes: Uint8Array): Promise<string>;
  /** Opens the share sheet. It resolves alike whether the user shares or cancels. */
  share(uri: string, mimeType: MimeType): Promise<void>;
  /** Removes old exports, and any copy of an incoming file that was left behind. */
  sweep(): Promise<void>;
}

export interface Pdf {
  /** Whether the page's margins must come from its CSS. Otherwise the renderer adds them. */
  cssMargins: boolean;
  /** Renders A4 pages into a file of the given name and returns its URI. */
  render(html: string, name: string): Promise<string>;
}

export interface Ids {
  next(): string;
}

export interface Clipboard {
  /** Empty when there is no text, and when the user denies access. */
  read(): Promise<string>;
  write(text: string): Promise<void>;
}

export interface Haptics {
  tick(): Promise<void>;
  success(): Promise<void>;
}

/** What the system draws around the app. */
export interface Shell {
  /** Makes the keyboard, the system's sheets and the window behind the app follow the choice. */
  setAppearance(appearance: Appearance, background: string): Promise<void>;
  /** Takes the splash screen away. */
  reveal(): Promise<void>;
}

/** Everything that the app needs from the phone. Each entry point hands in its own. */
export interface Device {
  openStore(): Promise<Store>;
  picker: Picker;
  inbox: Inbox;
  files: Files;
  pdf: Pdf;
  ids: Ids;
  clipboard: Clipboard;
  haptics: Haptics;
  shell: Shell;
}

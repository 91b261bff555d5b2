import { Directory, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Files } from '../services/device/device';
import { copyFolders, entriesOf, exportsFolder, newExportFile } from './folders';

const DAY_MS = 24 * 60 * 60 * 1000;

/** The file that launched the app is about to be read. */
const JUST_ARRIVED_MS = 10 * 60 * 1000;

export const files: Files = {
  async write(name, bytes) {
    const file = newExportFile(name);
    file.write(bytes);
    return file.uri;
  },
  share: (uri, mimeType) => shareAsync(uri, { mimeType }),
  async sweep() {
    const now = Date.now();
    const idle = copyFolders().filter(
      (folder) => folder.exists && now - (folder.info().modificationTime ?? now) > JUST_ARRIVED_MS,
    );
    const stale = [
      ...entriesOf(exportsFolder()).filter(({ name }) => now - parseInt(name, 10) > DAY_MS),
      ...entriesOf(new Directory(Paths.cache, 'Print')),
      ...idle.flatMap(entriesOf),
    ];
    for (const entry of stale) entry.delete();
  },
};

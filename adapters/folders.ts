import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

export function entriesOf(folder: Directory): (Directory | File)[] {
  return folder.exists ? folder.list() : [];
}

/** Where iOS puts its copies of opened and picked files. Android hands over the user's original instead. */
export function copyFolders(): Directory[] {
  if (Platform.OS !== 'ios') return [];
  const temporary = entriesOf(new Directory(Paths.document.parentDirectory, 'tmp'));
  const picked = temporary.filter((entry) => entry instanceof Directory).filter(({ name }) => name.endsWith('-Inbox'));
  return [new Directory(Paths.document, 'Inbox'), ...picked];
}

export function exportsFolder(): Directory {
  return new Directory(Paths.cache, 'exports');
}

/** Each export has a folder of its own, named by its time, since a receiving app may read the file much later. */
export function newExportFile(name: string): File {
  const folder = new Directory(exportsFolder(), `${Date.now()}-${randomUUID()}`);
  folder.create({ intermediates: true });
  return new File(folder, name);
}

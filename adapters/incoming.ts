import { getDocumentAsync } from 'expo-document-picker';
import { File, FileMode } from 'expo-file-system';
import { addEventListener, getInitialURL } from 'expo-linking';
import type { Inbox, IncomingFile, Picker } from '../services/device/device';
import { unheeded } from '../services/device/failure';
import { isFileUrl, isSystemCopy, nameInUrl } from '../services/device/fileUrl';
import { copyFolders } from './folders';

function readAtMost(file: File, maxBytes: number): Uint8Array {
  const handle = file.open(FileMode.ReadOnly);
  try {
    return handle.readBytes(maxBytes);
  } finally {
    handle.close();
  }
}

function incomingFile(uri: string, name: string, size: number | null): IncomingFile {
  return {
    name,
    size,
    // `bytes` works with every provider but loads all there is, so it needs a size that was checked.
    read: async (maxBytes) => (size === null ? readAtMost(new File(uri), maxBytes) : new File(uri).bytes()),
    async release() {
      if (
        isSystemCopy(
          uri,
          copyFolders().map((folder) => folder.uri),
        )
      )
        new File(uri).delete();
    },
  };
}

export const picker: Picker = {
  async pick() {
    // Providers label CSV in many ways, so every type is offered and the content decides.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
    return assets ? incomingFile(assets[0].uri, assets[0].name, assets[0].size || null) : null;
  },
};

function sizeOf(uri: string): number | null {
  try {
    return new File(uri).size || null;
  } catch {
    // Reading fails next, and that is shown to the user.
    return null;
  }
}

let launchUrlTaken = false;

export const inbox: Inbox = {
  subscribe(listener) {
    const receive = (url: string | null): void => {
      if (url && isFileUrl(url)) listener(incomingFile(url, nameInUrl(url), sizeOf(url)));
    };
    if (!launchUrlTaken) unheeded(getInitialURL().then(receive));
    launchUrlTaken = true;
    const subscription = addEventListener('url', ({ url }) => receive(url));
    return () => subscription.remove();
  },
};

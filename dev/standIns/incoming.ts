import { getDocumentAsync } from 'expo-document-picker';
import type { Inbox, IncomingFile, Picker } from '../../services/device/device';
import { readBlob } from './blob';

function incomingFile(file: File): IncomingFile {
  return { name: file.name, ...readBlob(file), release: async () => undefined };
}

export const picker: Picker = {
  async pick() {
    const { assets } = await getDocumentAsync({ base64: false });
    if (!assets?.[0].file) return null;
    URL.revokeObjectURL(assets[0].uri);
    return incomingFile(assets[0].file);
  },
};

/** Dropping a file on the page stands in for "Open with". */
export const inbox: Inbox = {
  subscribe(listener) {
    const listening = new AbortController();
    const { signal } = listening;
    addEventListener('dragover', (event) => event.preventDefault(), { signal });
    addEventListener(
      'drop',
      (event) => {
        const file = event.dataTransfer?.files[0];
        if (!file) return;
        event.preventDefault();
        listener(incomingFile(file));
      },
      { signal },
    );
    return () => listening.abort();
  },
};

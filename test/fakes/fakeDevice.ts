import { memoryStore } from './memoryStore';

export function fakeFile(content, name = 'table.csv', size = Buffer.byteLength(content)) {
  return {
    name,
    size,
    read: jest.fn(async (maxBytes) => new Uint8Array(Buffer.from(content).subarray(0, maxBytes))),
    release: jest.fn(async () => {}),
  };
}

/** A device that records what is written and shared. */
export function fakeDevice(store = memoryStore()) {
  const written = new Map();
  const shared = [];
  const listeners = new Set();
  let lastId = 0;
  const keep = (name, content) => {
    const uri = `file:///exports/${written.size}`;
    written.set(uri, { name, text: Buffer.from(content).toString() });
    return uri;
  };
  const succeeds = () => jest.fn(async () => {});
  return {
    store,
    shared,
    openWith: (file) => listeners.forEach((listener) => listener(file)),
    openStore: jest.fn(async () => store),
    picker: { pick: jest.fn(async () => null) },
    inbox: {
      subscribe(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
    },
    files: {
      write: jest.fn(async (name, bytes) => keep(name, bytes)),
      share: jest.fn(async (uri, mimeType) => void shared.push({ ...written.get(uri), mimeType })),
      sweep: succeeds(),
    },
    pdf: { cssMargins: true, render: jest.fn(async (html, name) => keep(name, html)) },
    ids: { next: () => `id-${++lastId}` },
    clipboard: { read: jest.fn(async () => ''), write: succeeds() },
    haptics: { tick: succeeds(), success: succeeds() },
    shell: { setAppearance: succeeds(), reveal: succeeds() },
  };
}

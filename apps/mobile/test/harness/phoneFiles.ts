// Stands in for expo-file-system, expo-document-picker and expo-sharing, which share one disk.

/** Each file's text, by its address. */
export const disk = new Map<string, string>();

/** What the member will choose in the picker, and what another app has shared. */
export const offered = {
  picked: [] as { uri: string; name: string }[],
  shared: [] as { value: string; name?: string }[],
};

const SHARING_FOLDER = 'file:///cache/expo-sharing';

export const Paths = { cache: { uri: 'file:///cache' } };

class Entry {
  uri: string;
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
  }
  get exists() {
    return [...disk.keys()].some((uri) => uri.startsWith(this.uri));
  }
  delete() {
    for (const uri of disk.keys()) {
      if (uri.startsWith(this.uri)) disk.delete(uri);
    }
  }
}

export class Directory extends Entry {
  create() {}
}

export class File extends Entry {
  write(text) {
    disk.set(this.uri, text);
  }
  moveSync(destination) {
    destination.write(disk.get(this.uri));
    this.delete();
  }
}

export async function getDocumentAsync() {
  const assets = offered.picked.splice(0);
  return assets.length
    ? { canceled: false, assets }
    : { canceled: true, assets: null };
}

export const shareAsync = jest.fn();

export const getSharedPayloads = () => offered.shared;

/** As the library does, it copies each file into a folder of its own. */
export const getResolvedSharedPayloadsAsync = jest.fn(async () =>
  offered.shared.map(({ value, name }) => {
    const contentUri = `${SHARING_FOLDER}/${name}`;
    disk.set(contentUri, disk.get(value));
    return { value, contentUri, originalName: name };
  }),
);

export function clearSharedPayloads() {
  offered.shared = [];
  new Directory(SHARING_FOLDER).delete();
}

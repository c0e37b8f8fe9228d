import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { TextFile } from './types';

const folder = (): Directory => new Directory(Paths.cache, 'exports');

/** Opens the share sheet. The file stays afterwards, because the receiving app may still be reading it. */
export async function saveFile(file: TextFile): Promise<void> {
  eraseSavedFiles();
  folder().create();
  const saved = new File(folder(), file.name);
  saved.write(file.text);
  await shareAsync(saved.uri, { mimeType: file.mimeType, UTI: file.uti });
}

export function eraseSavedFiles(): void {
  if (folder().exists) folder().delete();
}

import type { TextFile } from './types';

let downloadUrl: string | undefined;

/** Downloads the file. */
export async function saveFile(file: TextFile): Promise<void> {
  eraseSavedFiles();
  const blob = new Blob([file.text], { type: file.mimeType });
  const link = document.createElement('a');
  link.href = downloadUrl = URL.createObjectURL(blob);
  link.download = file.name;
  link.click();
}

export function eraseSavedFiles(): void {
  if (downloadUrl) URL.revokeObjectURL(downloadUrl);
}

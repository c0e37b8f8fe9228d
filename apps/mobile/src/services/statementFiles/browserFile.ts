import type { StatementFile } from './types';

/** Read at once: a browser refuses to send a file whose timestamp has moved since it was chosen. */
export async function browserFile(file: File): Promise<StatementFile> {
  const part = new Blob([await file.arrayBuffer()]);
  return { name: file.name, part, release: () => undefined };
}

import { getDocumentAsync } from 'expo-document-picker';
import { browserFile } from './browserFile';
import { phoneFile } from './phoneFile';
import type { StatementFile } from './types';

/** Opens the system's picker on every kind of file, since banks' formats have no agreed types. Empty when cancelled. */
export async function pickFiles(): Promise<StatementFile[]> {
  const { assets } = await getDocumentAsync({ multiple: true, base64: false });
  return Promise.all(
    (assets ?? []).map(({ file, uri, name }) =>
      file ? browserFile(file) : phoneFile(uri, name),
    ),
  );
}

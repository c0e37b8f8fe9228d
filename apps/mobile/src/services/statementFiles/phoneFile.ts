import { File } from 'expo-file-system';
import type { StatementFile } from './types';

/** A `file:` address is the app's own copy. A `content:` address is lent by another app, and is left alone. */
export function phoneFile(uri: string, name?: string | null): StatementFile {
  const shown = name || decodeURIComponent(uri).replace(/.*[/:]/, '');
  // React Native's FormData streams a file from its address.
  const part = { uri, name: shown, type: 'application/octet-stream' };
  return {
    name: shown,
    part: part as unknown as Blob,
    release() {
      const copy = uri.startsWith('file:') ? new File(uri) : null;
      if (copy?.exists) copy.delete();
    },
  };
}

import type { OutputOf } from '@finance-habit/contract';
import { http } from './http';
import { tokenSource } from './tokens';

const TIMEOUT_MS = 5 * 60_000;

interface Sending {
  /** Gets the share of the bytes that has left. */
  onProgress: (share: number) => void;
  signal: AbortSignal;
}

/** Throws an `ApiError` unless the files are saved, or kept for an answer. */
export async function sendStatements(
  files: readonly { name: string; part: Blob }[],
  { onProgress, signal }: Sending,
): Promise<OutputOf<'POST /statements'>> {
  const form = new FormData();
  for (const { name, part } of files) form.append('file', part, name);
  const { data } = await http.post('/statements', form, {
    tokenSource: tokenSource(),
    timeout: TIMEOUT_MS,
    // On a phone axios would call it a plain form. The platform adds the boundary.
    headers: { 'Content-Type': 'multipart/form-data' },
    onUploadProgress: ({ progress }) => onProgress(progress ?? 0),
    signal,
  });
  return data;
}

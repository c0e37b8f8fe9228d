import { createHash } from 'node:crypto';
import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { looksLikeStatement, MAX_BYTES } from '../../banks/statements';
import { OperatorError } from '../../db/operatorError';

export interface Destination {
  url: URL;
  key: string;
}

export interface Attempt {
  /** Only `away` is worth another try with the same bytes. */
  outcome: 'sent' | 'skipped' | 'refused' | 'away';
  message: string;
  /** Names the bytes that were sent. */
  digest?: string;
}

interface Reply {
  added?: number;
  message?: string;
}

const TIMEOUT_MS = 5 * 60_000;
const STORED = 201;
const WAITING = 202;
const KEY_ENDED = 401;
const PASSING_STATUSES = [408, 429];

/** Reads the file once, so that the bytes that were judged are those that leave. Throws when the key has ended. */
export async function sendStatement(
  destination: Destination,
  path: string,
  sentBefore: ReadonlySet<string> = new Set(),
): Promise<Attempt> {
  if ((await stat(path)).size > MAX_BYTES) {
    return { outcome: 'skipped', message: 'not sent, as it is too large' };
  }
  const bytes = await readFile(path);
  const digest = createHash('sha256').update(bytes).digest('hex');
  if (sentBefore.has(digest)) {
    return { outcome: 'skipped', message: 'sent before' };
  }
  if (!(await looksLikeStatement(bytes))) {
    const message = 'not sent, as it does not look like a statement';
    return { outcome: 'skipped', message };
  }
  return { ...(await post(destination, basename(path), bytes)), digest };
}

async function post(
  { url, key }: Destination,
  name: string,
  bytes: Buffer<ArrayBuffer>,
): Promise<Attempt> {
  const body = new FormData();
  body.append('file', new Blob([bytes]), name);
  const response = await fetch(url, {
    method: 'POST',
    headers: { authorization: `Bearer ${key}` },
    body,
    // A redirect would hand the statement to an address that nobody checked.
    redirect: 'manual',
    signal: AbortSignal.timeout(TIMEOUT_MS),
  }).catch(() => null);
  if (!response) {
    return { outcome: 'away', message: `${url.origin} did not answer` };
  }
  const { status } = response;
  const { added, message } = (await response.json().catch(() => ({}))) as Reply;
  if (status === STORED) {
    return { outcome: 'sent', message: `${added} added` };
  }
  if (status === WAITING) {
    return { outcome: 'sent', message: 'waiting for an answer in the app' };
  }
  if (status === KEY_ENDED && message) throw new OperatorError(message);
  const isPassing = status >= 500 || PASSING_STATUSES.includes(status);
  return {
    outcome: isPassing ? 'away' : 'refused',
    message: message ?? `${url.origin} answered ${status}`,
  };
}

import envPaths from 'env-paths';
import { createHash } from 'node:crypto';
import { appendFile, mkdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Destination } from './sendStatement';

export interface SentLog {
  digests: ReadonlySet<string>;
  add: (digest: string) => Promise<void>;
}

/** What a key has sent, kept across restarts so that an upload that the member undid does not come back. */
export async function openSentLog({ key }: Destination): Promise<SentLog> {
  const folder = envPaths('finance-habit', { suffix: '' }).log;
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const name = createHash('sha256').update(key).digest('hex').slice(0, 16);
  const file = join(folder, `sent-${name}`);
  const lines = await readFile(file, { encoding: 'utf8', flag: 'a+' });
  const digests = new Set(lines.split('\n'));
  return {
    digests,
    add(digest) {
      digests.add(digest);
      return appendFile(file, `${digest}\n`);
    },
  };
}

import { link, mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { existsSync } from 'node:fs';
import { dirname } from 'node:path';
import { newId } from './ids';
import { OperatorError } from './operatorError';
import { KEY_BYTES } from './sealing';

/** The key that wraps every other key. It is never kept in the database. */
export type KeySource = { file: string } | { base64: string };

export function hasServerKey(source: KeySource): boolean {
  return 'base64' in source || existsSync(source.file);
}

/** A missing key file is made from `orCreate`, and without that is a refusal. */
export async function loadServerKey(
  source: KeySource,
  { orCreate }: { orCreate?: Buffer } = {},
): Promise<Buffer> {
  if ('base64' in source) return decode(source.base64, 'SERVER_KEY');
  if (!existsSync(source.file)) {
    if (!orCreate) {
      throw new OperatorError(
        `The server key is missing: this data was sealed with a key that should be at ${source.file}. Put it back, or set KEY_FILE or SERVER_KEY. To restore a backup that carries its key, set BACKUP_PASSPHRASE. Nothing was changed.`,
      );
    }
    await createKeyFile(source.file, orCreate);
  }
  return decode(await readFile(source.file, 'utf8'), source.file);
}

// Linked into place whole, so that a crash or a second process never leaves half a key.
async function createKeyFile(file: string, key: Buffer): Promise<void> {
  const unfinished = `${file}.${newId()}`;
  await mkdir(dirname(file), { recursive: true, mode: 0o700 });
  await writeFile(unfinished, `${key.toString('base64')}\n`, {
    mode: 0o600,
    flush: true,
  });
  try {
    await link(unfinished, file);
  } catch (error) {
    if (!existsSync(file)) throw error;
  } finally {
    await rm(unfinished);
  }
}

function decode(text: string, origin: string): Buffer {
  const key = Buffer.from(text.trim(), 'base64');
  if (key.length === KEY_BYTES) return key;
  throw new OperatorError(
    `${origin} must hold ${KEY_BYTES} bytes in base64, as "openssl rand -base64 32" prints.`,
  );
}

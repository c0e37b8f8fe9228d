import envPaths from 'env-paths';
import { mkdirSync } from 'node:fs';
import { join, resolve } from 'node:path';
import type { DatabaseLocation } from '../db/engine';
import type { KeySource } from '../db/serverKey';

export interface Storage {
  location: DatabaseLocation;
  keySource: KeySource;
}

export function storageFromEnvironment(): Storage {
  const { DATA_DIR, DATABASE_URL, KEY_FILE, SERVER_KEY } = process.env;
  const folder = resolve(
    DATA_DIR || envPaths('finance-habit', { suffix: '' }).data,
  );
  if (!DATABASE_URL) mkdirSync(folder, { recursive: true, mode: 0o700 });
  return {
    location: DATABASE_URL
      ? { url: DATABASE_URL }
      : { file: join(folder, 'finance-habit.sqlite') },
    keySource: SERVER_KEY
      ? { base64: SERVER_KEY }
      : { file: resolve(KEY_FILE || join(folder, 'server.key')) },
  };
}

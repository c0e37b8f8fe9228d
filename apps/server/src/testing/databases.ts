import { sql } from 'kysely';
import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { connect, type DatabaseLocation } from '../db/engine';

export interface ScratchDatabase {
  location: DatabaseLocation;
  drop: () => Promise<void>;
}

/** With TEST_DATABASE_URL set, every test database is a new one on that PostgreSQL server. */
export const POSTGRES_URL: string | undefined = process.env.TEST_DATABASE_URL;

export async function scratchDatabase(
  onDisk: boolean,
): Promise<ScratchDatabase> {
  if (POSTGRES_URL) return scratchPostgres(POSTGRES_URL);
  if (onDisk) return scratchFile();
  return { location: { file: ':memory:' }, drop: async () => undefined };
}

export async function scratchFile(): Promise<ScratchDatabase> {
  const folder = await mkdtemp(join(tmpdir(), 'finance-habit-'));
  return {
    location: { file: join(folder, 'finance-habit.sqlite') },
    drop: () => rm(folder, { recursive: true, force: true }),
  };
}

export async function scratchPostgres(
  serverUrl: string,
): Promise<ScratchDatabase> {
  const name = `scratch_${randomBytes(8).toString('hex')}`;
  const administer = async (statement: string): Promise<void> => {
    const db = await connect({ url: serverUrl });
    await sql
      .raw(statement)
      .execute(db)
      .finally(() => db.destroy());
  };
  await administer(`create database ${name}`);
  const url = new URL(serverUrl);
  url.pathname = name;
  return {
    location: { url: url.href },
    drop: () => administer(`drop database ${name} with (force)`),
  };
}

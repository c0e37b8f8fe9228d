import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { dirname, join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { ROOT } from './run.js';

const SKIPPED = /^(node_modules|dist|test|\..*|.*\.test\.\w+)$/;

function describe(path) {
  const stats = fs.statSync(path, { throwIfNoEntry: false });
  if (!stats?.isDirectory()) return `${path} ${stats?.mtimeMs} ${stats?.size}`;
  return fs
    .readdirSync(path)
    .filter((name) => !SKIPPED.test(name))
    .map((name) => describe(join(path, name)))
    .join();
}

export function stateOf(paths) {
  const listing = paths.map((path) => describe(join(ROOT, path))).join();
  return createHash('sha1').update(listing).digest('hex');
}

function read(file) {
  return fs.existsSync(file) ? fs.readFileSync(file, 'utf8') : undefined;
}

function isRunning(pid) {
  try {
    return process.kill(pid, 0);
  } catch {
    return false;
  }
}

async function acquire(lock) {
  fs.mkdirSync(dirname(lock), { recursive: true });
  for (;;) {
    try {
      return fs.writeFileSync(lock, String(process.pid), { flag: 'wx' });
    } catch (error) {
      if (error.code !== 'EEXIST') throw error;
      const holder = Number(read(lock));
      if (holder && !isRunning(holder)) fs.rmSync(lock, { force: true });
      await pause(100);
    }
  }
}

/** Runs `work` unless `stamp` already records `state`. Commands that start together do it once. */
export async function unlessFresh(stamp, state, work) {
  const file = join(ROOT, stamp);
  if (read(file) === state) return;
  const lock = join(ROOT, '.cache', `${stamp.replace(/\W/g, '-')}.lock`);
  await acquire(lock);
  try {
    if (read(file) === state) return;
    await work();
    fs.mkdirSync(dirname(file), { recursive: true });
    fs.writeFileSync(file, state);
  } finally {
    fs.rmSync(lock, { force: true });
  }
}

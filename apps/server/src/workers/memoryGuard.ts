import { Worker } from 'node:worker_threads';

const CHECK_EVERY_MS = 100;

/**
 * Aborts this process past `megabytes`. The heap limit does not count buffers, such as a
 * PDF's unpacked streams, and only another thread can look while this one is busy.
 */
export function guardMemory(megabytes: number): void {
  new Worker(watchFor(megabytes), { eval: true }).unref();
}

export function watchFor(megabytes: number): string {
  return `setInterval(() => {
    if (process.memoryUsage.rss() > ${megabytes * 2 ** 20}) process.kill(process.pid, 'SIGABRT');
  }, ${CHECK_EVERY_MS})`;
}

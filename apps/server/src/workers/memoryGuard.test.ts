import { spawnSync } from 'node:child_process';
import { expect, test } from 'vitest';
import { watchFor } from './memoryGuard';

test('a busy process that fills buffers is ended', () => {
  const script = `new worker_threads.Worker(${JSON.stringify(watchFor(150))}, { eval: true });
    const held = Buffer.alloc(200e6, 1);
    while (held.length);`;
  const { signal } = spawnSync(process.execPath, ['-e', script], {
    timeout: 60_000,
  });
  expect(signal).toBe('SIGABRT');
});

import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { eachDay } from '@finance-habit/core/calendar';
import { expect, it, onTestFinished } from 'vitest';
import { inspect } from '.';

it('closes every day while rows arrive weekly, and ends with all of them', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'inspect-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const path = join(folder, 'a.csv');
  const dates = eachDay({ from: '2026-03-01', to: '2026-03-10' });
  const rows = dates.map((day) => `${day},FERNLEAF GROCER,-10.00`);
  await writeFile(path, ['Date,Description,Amount', ...rows].join('\n'));

  const result = await inspect([path], {
    currency: 'USD',
    days: true,
    every: 7,
  });

  const days = result.days as { date: string; asOf: string }[];
  expect(days.map(({ date }) => date)).toEqual(dates);
  expect(days.map(({ asOf }) => Number(asOf.slice(8)))).toEqual([
    1, 1, 1, 1, 1, 1, 1, 8, 8, 10,
  ]);
  expect(result.spend).toBe('100.00');
});

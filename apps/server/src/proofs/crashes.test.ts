import fc from 'fast-check';
import { setTimeout as pause } from 'node:timers/promises';
import { addDays } from '@finance-habit/core/calendar';
import { SEEDED } from '@finance-habit/core/testing';
import { expect, onTestFinished, test } from 'vitest';
import { openSite, TestMember, uploadStatement } from '../testing';

const KILLS = Number(process.env.KILLS ?? 8);
const ROWS_A_FILE = 400;
const LONGEST_LIFE_MS = 600;

// Each file follows the one before and spans several months, so that it writes several records.
function statement(number) {
  const rows = Array.from({ length: ROWS_A_FILE }, (_, index) => {
    const day = addDays('2005-01-01', (number * ROWS_A_FILE + index) >> 2);
    return `${day},FERNLEAF GROCER,-${index + 1}.00`;
  });
  return ['Date,Description,Amount', ...rows].join('\n');
}

/** Repeats a write until the server dies. Any other failure fails the test. */
async function untilKilled(write) {
  try {
    for (;;) await write();
  } catch (error) {
    if (!(error instanceof TypeError)) throw error;
  }
}

test(
  `${KILLS} kills lose no acknowledged write and leave no import half there`,
  { timeout: 60_000 + KILLS * 20_000 },
  async () => {
    const site = await openSite();
    onTestFinished(site.close);
    let server = await site.serve();
    const totals = { imports: 0, edits: 0, unacknowledged: 0 };
    const lives = fc.sample(fc.noBias(fc.nat(LONGEST_LIFE_MS)), {
      ...SEEDED,
      numRuns: KILLS,
    });

    for (const life of lives) {
      const member = await TestMember.signUp(server.url);
      await uploadStatement(member, statement(0));
      const { transactions: first, links } = await member.sync();
      let imports = 1;
      const excluded = [];
      await Promise.all([
        untilKilled(async () => {
          await uploadStatement(member, statement(imports), {
            linkId: links[0].id,
          });
          imports++;
        }),
        untilKilled(async () => {
          const { id } = first[excluded.length % ROWS_A_FILE];
          await member.call('PATCH /transactions/:id', {
            params: { id },
            body: { excluded: true },
          });
          excluded.push(id);
        }),
        pause(life).then(() => server.stop('SIGKILL')),
      ]);

      server = await site.serve();
      member.url = server.url;
      const { transactions, uploads, month } = await member.sync();
      expect([imports, imports + 1]).toContain(uploads.length);
      expect(transactions).toHaveLength(uploads.length * ROWS_A_FILE);
      const kept = transactions
        .filter((row) => row.excluded)
        .map(({ id }) => id);
      expect(kept).toEqual(expect.arrayContaining(excluded));
      const spend = transactions
        .filter((row) => row.date.startsWith(month.month) && !row.excluded)
        .reduce((sum, row) => sum + Number(row.amount), 0);
      expect(Number(month.spend)).toBe(spend);
      totals.imports += imports - 1;
      totals.edits += excluded.length;
      totals.unacknowledged += uploads.length - imports;
    }
    console.log(`Acknowledged during ${KILLS} kills:`, totals);
    expect(totals.imports + totals.edits).toBeGreaterThan(0);
  },
);

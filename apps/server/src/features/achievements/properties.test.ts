import { MILESTONE_KINDS } from '@finance-habit/core/achievements';
import { addDays, eachDay } from '@finance-habit/core/calendar';
import { SEEDED } from '@finance-habit/core/testing';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { linkSandbox } from '../../testing';
import { households, type Household } from './testing/household';
import { months, move, type Plan } from './testing/lines';
import { cutDiningTo, giveUp, saveFor } from './testing/steps';

const { household } = households();
const TIMEOUT_MS = 180_000;
const LAST_DAY = '2025-08-05';
const GOALS_DAY = '2025-03-01';
const OPENINGS = { checking: 2500, savings: 0, card: -1200 };

const day = fc.integer({ min: 1, max: 28 });
const extra = fc.oneof(
  fc
    .tuple(day, fc.integer({ min: 40, max: 500 }))
    .map(([on, amount]) => move(on, amount, 'savings')),
  fc
    .tuple(day, fc.integer({ min: 100, max: 700 }))
    .map(([on, amount]) => move(on, amount, 'card')),
  fc
    .tuple(day, fc.integer({ min: 20, max: 900 }))
    .map(([on, amount]) => [[on, amount, 'LUMEN ELECTRONICS', 'card']]),
  day.map((on) => [[on, 12, 'OVERDRAFT FEE']]),
);
const plan = fc.record({
  pay: fc.constantFrom(1900, 2300, 2900),
  groceries: fc.constantFrom(300, 600),
  dining: fc.constantFrom(0, 200, 400, 900),
  more: fc.array(extra, { maxLength: 3 }).map((rows) => rows.flat()),
}) as fc.Arbitrary<Plan>;

const history = fc
  .tuple(fc.array(plan, { minLength: 8, maxLength: 8 }), fc.nat(6))
  .map(([plans, subscribed]) =>
    months(
      ...plans.map((one, index) => ({
        ...one,
        dining: index < 2 ? 400 : one.dining,
        more: [
          ...one.more,
          ...(index < subscribed ? [[10, 15, 'NETFLIX.COM']] : []),
        ],
      })),
    ),
  );

async function setGoals(home: Household) {
  await saveFor(home, 1000);
  await cutDiningTo(home, 250);
  await giveUp(home, 'dining');
}

describe('badges, for any history', () => {
  it(
    'are the same, with the same dates, imported at once or received day by day',
    async () => {
      const families = new Set<string>();
      await fc.assert(
        fc.asyncProperty(history, async (lines) => {
          const daily = await household(lines, OPENINGS);
          for (const today of eachDay({ from: '2025-01-01', to: LAST_DAY })) {
            await daily.reach(today);
            if (today === GOALS_DAY) await setGoals(daily);
          }
          const { first_link: _daily, ...received } = await daily.earned();

          const atOnce = await household(lines, OPENINGS);
          const { first_link: _once, ...imported } = await (
            await atOnce.reach(LAST_DAY)
          ).earned();
          const needsGoals = /^(goal_getter|new_normal|streak)/;
          expect(
            Object.fromEntries(
              Object.entries(received).filter(
                ([code]) => !needsGoals.test(code),
              ),
            ),
          ).toEqual(imported);

          const withGoals = await (
            await household(lines, OPENINGS)
          ).reach(GOALS_DAY);
          await setGoals(withGoals);
          expect(await (await withGoals.reach(LAST_DAY)).earned()).toEqual({
            ...received,
            first_link: GOALS_DAY,
          });
          const inParts = await (
            await household(lines, OPENINGS)
          ).reach(GOALS_DAY);
          await setGoals(inParts);
          for (let left = 140; left >= 0; left -= 14) {
            await inParts.reach(addDays(LAST_DAY, -left));
          }
          const told = await withGoals.milestones(...MILESTONE_KINDS);
          expect(await inParts.milestones(...MILESTONE_KINDS)).toEqual(told);
          expect(told).not.toEqual([]);
          for (const code of Object.keys(received))
            families.add(code.replace(/_[\d.]+$/, ''));
        }),
        { ...SEEDED, numRuns: 4, endOnFailure: true },
      );
      expect(families.size).toBeGreaterThanOrEqual(10);
    },
    TIMEOUT_MS,
  );

  const rowEdit = fc.constantFrom(
    { excluded: true },
    { isTransfer: true },
    { isTransfer: false },
    { userCategory: 'health', alwaysForMerchant: true },
    { userCategory: 'dining' },
    { userCategory: 'income' },
  );
  const editRow = fc
    .tuple(fc.nat(), rowEdit)
    .map(([index, body]) => async (home: Household) => {
      const { transactions } = await home.member.sync();
      const id = transactions[index % transactions.length]?.id;
      if (id)
        await home.member.request('PATCH /transactions/:id', {
          params: { id },
          body,
        });
    });
  const account = fc.constantFrom('checking', 'savings', 'card');
  const unlink = account.map((name) => async (home: Household) => {
    if (home.accounts.has(name)) await home.unlink(name);
  });

  it(
    'are never removed or redated by edits, imports or unlinking',
    async () => {
      const deliver = fc
        .tuple(account, fc.integer({ min: 1, max: 60 }))
        .map(([name, days]) => async (home: Household) => {
          const { user } = await home.member.sync();
          home.accounts.add(name);
          await home.reach(addDays(user.today, days), '2025-01-01');
        });
      const trySample = fc.constant(async (home: Household) => {
        await linkSandbox(home.member, 'newcomer');
        const [{ id }] = (await home.member.sync()).links;
        await home.member.call('DELETE /links/:id', { params: { id } });
        home.accounts.clear();
      });
      const steps = fc.array(
        fc.oneof(editRow, editRow, unlink, deliver, trySample),
        { minLength: 4, maxLength: 10 },
      );
      await fc.assert(
        fc.asyncProperty(history, steps, async (lines, taken) => {
          const home = await (
            await household(lines, OPENINGS)
          ).reach('2025-05-10');
          let held = await home.earned();
          for (const step of taken) {
            await step(home);
            const now = await home.earned();
            expect(now).toMatchObject(held);
            held = now;
          }
        }),
        { ...SEEDED, numRuns: 10, endOnFailure: true },
      );
    },
    TIMEOUT_MS,
  );
});

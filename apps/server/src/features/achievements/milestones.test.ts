import { SEEDED } from '@finance-habit/core/testing';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { households } from './testing/household';
import { months, move, repeat, type Plan } from './testing/lines';
import {
  cutDiningTo,
  giveUp,
  resolveToDineLess,
  saveFor,
} from './testing/steps';

const { after } = households();
const SPENDING_LESS = ['lightest', 'spentLess', 'withinTarget', 'stepHeld'];

/** Joins on 1 April 2025 with three usual months, and then lives `plans`. */
function joined(...plans: Plan[]) {
  return after('2025-04-01', months(...repeat(3), ...plans));
}

describe('a personal best', () => {
  it('names the lightest month, and shows the months that it beat', async () => {
    const home = await joined({}, {}, { dining: 200 });
    await home.reach('2025-07-03');
    const { milestones } = await home.member.sync();
    const best = milestones.find(({ kind }) => kind === 'lightest');
    expect(best).toMatchObject({
      date: '2025-06-30',
      title: 'Your lightest month of flexible spending in 6 months',
      body: '$800 on food, shopping, travel and the like in June, where $1,000 had been typical.',
      inFeed: true,
    });
    expect(best.proof.figures).toHaveLength(6);
  });

  it.each([
    ['groceries', { groceries: 800 }],
    ['cash', { more: [[8, 200, 'ATM WITHDRAWAL']] }],
    ['a bill', { more: [[8, 200, 'CITY WATER']] }],
  ])('is not given when the money moved to %s', async (_, plan) => {
    const home = await joined({}, {}, { dining: 200, ...plan });
    await home.reach('2025-07-03');
    expect(await home.milestones(...SPENDING_LESS)).toEqual([]);
  });

  it('goes when a correction makes it untrue', async () => {
    const more: Plan['more'] = [[8, 300, 'TRANSFER TO SAVINGS']];
    const home = await joined({}, {}, { dining: 200, more });
    await home.reach('2025-07-03');
    expect(await home.milestones('lightest')).toHaveLength(1);
    await home.edit('TRANSFER TO SAVINGS', { isTransfer: false });
    expect(await home.milestones('lightest')).toEqual([]);
  });

  it.each([
    [2400, ['2025-06-30 The most you have kept in 6 months']],
    [4000, []],
  ])('for the most kept, on a pay of %d', async (pay, found) => {
    const home = await joined({}, {}, { pay });
    await home.reach('2025-07-03');
    expect(await home.milestones('mostKept')).toEqual(found);
  });

  it('for a streak comes between its badges, and outlives the habit', async () => {
    const home = await joined(...repeat(4, { dining: 0 }));
    const { id } = await giveUp(home, 'dining');
    await home.reach('2025-06-20');
    await home.member.call('DELETE /habits/:id', { params: { id } });
    await giveUp(home, 'dining');
    await home.reach('2025-07-20');
    expect(await home.milestones('longestStreak')).toEqual([
      '2025-04-14 Your longest streak yet: 14 days',
      '2025-05-28 Your longest streak yet: 58 days',
    ]);
  });
});

describe('milestones that go on', () => {
  it('tell each month on track that no badge tells', async () => {
    const home = await joined({}, {});
    await home.reach('2025-06-03');
    expect(await home.milestones('monthOnTrack')).toEqual([
      '2025-03-31 March made it 2 months on track in a row',
      '2025-05-31 May made it 4 months on track in a row',
    ]);
    const { milestones } = await home.member.sync();
    const inFeed = milestones.filter((one) => one.inFeed);
    expect(inFeed.map(({ date }) => date)).toEqual(['2025-05-31']);
  });

  it('tell the quarter of a goal that no badge tells, and round totals put away', async () => {
    const saving: Plan = { pay: 2300, more: [[3, 300, 'TRANSFER TO SAVINGS']] };
    const home = await joined(...repeat(4, saving));
    await home.reach('2025-04-02');
    await saveFor(home, 1200);
    await home.reach('2025-08-03');
    expect(await home.milestones('putAway')).toEqual([
      '2025-05-31 $500 put away since you joined',
      '2025-07-31 $1,000 put away since you joined',
    ]);
    expect(await home.milestones('goalQuarter')).toEqual([
      expect.stringContaining('Three quarters of the way to “Lisbon”'),
    ]);
  });

  it('tell a step that held, once, unless its badge does', async () => {
    const dearer = months(
      { dining: 200 },
      {},
      {},
      ...repeat(4, { dining: 200 }),
    );
    const home = await after('2025-04-01', dearer);
    await resolveToDineLess(home);
    await home.reach('2025-07-31');
    expect(await home.earned('made_it_stick')).toEqual({});
    expect(await home.milestones('stepHeld')).toEqual([
      '2025-05-27 Your step on dining held',
    ]);
    const clear = await joined(...repeat(2, { dining: 200 }));
    await resolveToDineLess(clear);
    await clear.reach('2025-05-31');
    expect(await clear.earned()).toHaveProperty('made_it_stick');
    expect(await clear.milestones('stepHeld')).toEqual([]);
  });

  it('tell steady saving only in a month with nothing else, and not twice running', async () => {
    const rising = [1, 2, 3, 4, 5, 6, 7, 8].map((month): Plan => ({
      pay: 1000,
      dining: 400 + 200 * month,
      more: [[3, 20, 'TRANSFER TO SAVINGS']],
    }));
    const home = await after('2025-01-10', months(...rising));
    await home.reach('2025-09-03');
    expect(await home.milestones('savingRun', 'monthKept')).toEqual([
      '2025-04-30 4 months in a row of putting money away',
      '2025-07-31 7 months in a row of putting money away',
    ]);
  });

  it('total what was spent less, but not against one dear month', async () => {
    const lighter = await joined(...repeat(2, { dining: 100 }));
    await lighter.reach('2025-06-03');
    expect(await lighter.milestones('spentLess')).toEqual([
      '2025-05-31 $500 less spent since you joined',
    ]);
    const dear = months({}, {}, { dining: 3000 }, ...repeat(3));
    const usual = await (await after('2025-04-01', dear)).reach('2025-07-03');
    expect(await usual.milestones('spentLess')).toEqual([]);
  });

  it('never praise spending less when spending only rises', async () => {
    const month = fc.record({
      rise: fc.nat(120),
      diningShare: fc.nat(100),
      elsewhere: fc.constantFrom('ATM WITHDRAWAL', 'CITY WATER', 'NETFLIX.COM'),
      elsewhereShare: fc.nat(90),
    });
    const year = fc.array(month, { minLength: 11, maxLength: 11 });
    await fc.assert(
      fc.asyncProperty(year, async (drawn) => {
        let spend = 1000;
        const plans = drawn.map((one): Plan => {
          spend += one.rise;
          const away = Math.floor((spend * one.elsewhereShare) / 100);
          const dining = Math.floor(((spend - away) * one.diningShare) / 100);
          const groceries = spend - away - dining;
          return { dining, groceries, more: [[9, away, one.elsewhere]] };
        });
        const home = await joined(...plans);
        await cutDiningTo(home, 300);
        await resolveToDineLess(home);
        await home.reach('2026-03-03');
        expect(await home.milestones(...SPENDING_LESS)).toEqual([]);
      }),
      { ...SEEDED, numRuns: 25 },
    );
  }, 60_000);
});

describe('since you joined', () => {
  it('starts as the usual month alone', async () => {
    const { sinceJoining } = await (await joined()).member.sync();
    expect(sinceJoining).toMatchObject({
      joinedOn: '2025-04-01',
      before: { from: '2025-01-01', to: '2025-03-31', amount: '2000.00' },
      lately: null,
      changes: [],
    });
  });

  it('is honest when things got worse', async () => {
    const more = move(3, -150, 'savings');
    const home = await joined(
      ...repeat(4, { dining: 700, groceries: 500, more }),
    );
    await home.reach('2025-08-01');
    expect((await home.member.sync()).sinceJoining).toMatchObject({
      lately: { from: '2025-05-01', to: '2025-07-31', amount: '2200.00' },
      putAway: '-600.00',
      goalsReached: [],
      changes: [
        { category: 'dining', before: '400.00', lately: '700.00' },
        { category: 'groceries', before: '600.00', lately: '500.00' },
      ],
    });
  });
});

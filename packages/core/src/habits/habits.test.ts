import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addDays } from '../calendar';
import { aHistory, anAccount, aRow, dollars, SEEDED } from '../testing';
import {
  bestDays,
  habitProblems,
  firstTestedOn,
  habitStanding,
  replayHabit,
  startHabit,
  streakOn,
  tidyHabitDraft,
  withRule,
  type HabitDraft,
  type HabitRule,
} from '.';

const MONDAY = '2026-03-02';
const NO_DINING: HabitRule = {
  scope: 'category',
  scopeValue: 'dining',
  limitType: 'count',
  limit: 0,
  period: 'day',
};

const habit = (rule: Partial<HabitRule> = {}, since = MONDAY) =>
  startHabit(
    { id: 'h', name: 'Cook', currency: 'USD' },
    { ...NO_DINING, ...rule },
    since,
  );
const day = (offset: number) => addDays(MONDAY, offset);
const meal = (offset: number, amount = 20, more = {}) =>
  aRow(day(offset), amount, 'Olive Table', { category: 'dining', ...more });
const through = (offset: number) => [anAccount(day(-70), day(offset))];

describe('replayHabit', () => {
  it('resets a streak of 4 only once the day of the breach has closed', () => {
    const history = aHistory([meal(4)], through(5));
    expect(streakOn(replayHabit(habit(), history, day(4)), day(4))).toBe(4);
    const periods = replayHabit(habit(), history, day(5));
    expect(streakOn(periods, day(5))).toBe(0);
    expect(bestDays(habit(), periods)).toBe(4);
  });

  it('counts pending rows, but no transfers, exclusions or refunds', () => {
    const rows = [
      meal(0, 20, { excluded: true }),
      meal(1, 20, { isTransfer: true }),
      meal(2, -20),
      meal(3, 20, { pending: true }),
    ];
    const periods = replayHabit(habit(), aHistory(rows, through(5)), day(4));
    expect(periods.map(({ streak }) => streak)).toEqual([1, 2, 3, 0]);
  });

  it('starts a weekly habit with the first whole week, and includes the limit', () => {
    const rule = {
      period: 'week',
      limitType: 'amount',
      limit: dollars(50),
    } as const;
    const rows = [meal(3, 500), meal(7, 30), meal(13, 20), meal(14, 50.01)];
    const history = aHistory(rows, through(30));
    expect(replayHabit(habit(rule, day(2)), history, day(21))).toMatchObject([
      { from: day(7), to: day(13), closesOn: day(14), outcome: 'kept' },
      { from: day(14), outcome: 'broken' },
    ]);
  });

  it('waits for data before a pass, but not before a breach', () => {
    const periods = replayHabit(
      habit(),
      aHistory([meal(3)], through(1)),
      day(4),
    );
    expect(periods.map(({ outcome, streak }) => [outcome, streak])).toEqual([
      ['kept', 1],
      ['kept', 2],
      ['waiting', 2],
      ['broken', 0],
    ]);
  });

  it('runs no streak across a gap in the data', () => {
    const coverage = [
      { from: day(-70), to: day(1) },
      { from: day(3), to: day(9) },
    ];
    const history = aHistory([], [anAccount(day(0), day(0), { coverage })]);
    const periods = replayHabit(habit(), history, day(5));
    expect(periods.map(({ streak }) => streak)).toEqual([1, 2, 2, 1, 2]);
  });

  it('does not judge an amount that was set in another currency', () => {
    const inEuros = { ...habit({ limitType: 'amount' }), currency: 'EUR' };
    expect(replayHabit(inEuros, aHistory([], through(9)), day(5))).toEqual([]);
  });

  it('never lengthens a streak by adding a purchase', () => {
    const offset = fc.integer({ min: 0, max: 40 });
    fc.assert(
      fc.property(
        fc.array(offset),
        offset,
        fc.constantFrom('day' as const, 'week' as const),
        (offsets, extra, period) => {
          const one = habit({ period, limit: 1 });
          const [before = [], after = []] = [offsets, [...offsets, extra]].map(
            (days) => {
              const rows = days.map((at) => meal(at));
              return replayHabit(one, aHistory(rows, through(42)), day(42));
            },
          );
          after.forEach(({ streak }, index) =>
            expect(streak).toBeLessThanOrEqual(before[index]?.streak ?? -1),
          );
        },
      ),
      SEEDED,
    );
  });
});

describe('firstTestedOn', () => {
  it('needs a period that used over half the limit, from a year before', () => {
    const isTested = (limit: number, ...offsets: number[]) =>
      firstTestedOn(
        { ...habit(), limit },
        aHistory(
          offsets.map((at) => meal(at)),
          through(9),
        ),
      ) !== null;
    expect(isTested(0, -365)).toBe(true);
    expect(isTested(0, -366)).toBe(false);
    expect(isTested(2, -1, -2)).toBe(false);
    expect(isTested(2, 3, 3)).toBe(true);
  });
});

describe('habitProblems', () => {
  const problems = (more: Partial<HabitDraft>) =>
    habitProblems(
      tidyHabitDraft(
        { ...NO_DINING, name: 'Cook', limit: '0', ...more },
        'USD',
      ),
      'USD',
    );

  it('accepts a limit of nothing, and an amount with a comma', () => {
    expect(problems({})).toEqual({});
    expect(problems({ limitType: 'amount', limit: ' 12,50' })).toEqual({});
  });

  it('names each field that is wrong', () => {
    expect(problems({ name: ' ', scopeValue: 'income', limit: '1.5' })).toEqual(
      {
        name: 'nameMissing',
        scopeValue: 'categoryMissing',
        limit: 'countInvalid',
      },
    );
    expect(
      problems({
        scope: 'merchant',
        scopeValue: '',
        limitType: 'amount',
        limit: '-5',
      }),
    ).toEqual({ scopeValue: 'merchantMissing', limit: 'amountInvalid' });
  });
});

it('keeps a best of five days when a daily habit becomes weekly', () => {
  const history = aHistory([meal(5)], through(6));
  const weekly = withRule(
    habit(),
    { ...NO_DINING, period: 'week' },
    history,
    day(6),
  );
  expect(habitStanding(weekly, history, day(6))).toMatchObject({
    bestStreak: 0,
    bestDays: 5,
  });
});

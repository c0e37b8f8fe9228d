import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  addDays,
  DAYS_PER_MONTH,
  eachDay,
  monthOf,
  weekdayOf,
  weekOf,
} from '../calendar';
import { standingsOf } from '../goals';
import {
  categoryOf,
  FLEXIBLE_CATEGORIES,
  flowsOf,
  groupBy,
  isFlexible,
} from '../ledger';
import { median, total } from '../money';
import { aRow, SEEDED } from '../testing';
import { coach } from '.';
import { findCandidates } from './candidates';
import { GOAL_RULES } from './rules';
import {
  bought,
  goalsOf,
  historyThrough,
  monthly,
  PAY,
  RENT,
  saved,
  settingOn,
} from './testing/household';

const SHOPS = [
  ['dining', 'Copper Kettle'],
  ['coffee', 'Cart'],
  ['shopping', 'Parcels'],
  ['health', 'Pharmacy'],
  ['other', 'Unknown'],
];

const level = fc.record({
  chance: fc.integer({ min: 10, max: 70 }),
  ticket: fc.integer({ min: 8, max: 30 }),
});

/** A household whose ways change in May, with a favourite weekday, a payday treat and bills that move. */
const household = fc
  .record({
    noise: fc.array(fc.nat(99), { minLength: 97, maxLength: 97 }),
    levels: fc.array(fc.tuple(level, level), { minLength: 5, maxLength: 5 }),
    treats: fc.constantFrom(0, 120),
    fridays: fc.constantFrom(0, 60),
    rise: fc.integer({ min: 0, max: 12 }),
    lastSaved: fc.constantFrom('2026-05', '2026-12'),
    gift: fc.constantFrom(100, 6000),
    target: fc.constantFrom(900, 2000, 5000, 40_000),
    cut: fc.integer({ min: 50, max: 300 }),
  })
  .map(
    ({
      noise,
      levels,
      treats,
      fridays,
      rise,
      lastSaved,
      gift,
      target,
      cut,
    }) => {
      const days = eachDay({ from: '2026-01-01', to: '2026-07-20' });
      const rows = SHOPS.flatMap(([category, name], shop) =>
        days.flatMap((day, index) => {
          const { chance, ticket } = levels[shop][Number(day > '2026-05-25')];
          const roll = (index * 37 + shop * 11 + noise[index % 97]) % 100;
          return roll < chance
            ? [bought(day, ticket + (roll % 5), category, name)]
            : [];
        }),
      );
      const extras = [
        ...days
          .filter((day) => weekdayOf(day) === 4)
          .map((day) => bought(day, fridays, 'entertainment', 'Club')),
        ...monthly('27', (day) => bought(day, treats, 'personal_care', 'Spa')),
        ...monthly('08', (day) =>
          bought(day, day < '2026-06' ? 60 : 60 + rise, 'utilities', 'Fibre'),
        ),
        ...monthly(
          '08',
          (day) => bought(day, 15, 'subscriptions', 'Flicks'),
          '2026-04',
        ),
        ...monthly('26', (day) => saved(day), lastSaved),
        aRow('2026-06-08', -gift, 'Aunt'),
      ].filter(({ amount }) => amount !== 0);
      const wishes = [
        { target },
        { target: cut, category: 'dining' },
        { target: 90_000, start: '2026-07-10' },
      ];
      return {
        rows: [
          ...PAY,
          ...RENT.map((row) => ({ ...row, amount: 90_000 })),
          ...rows,
          ...extras,
        ],
        wishes,
      };
    },
  );

const inMonth = (rows, month) =>
  rows.filter(({ date }) => monthOf(date) === month);
const ticket = (rows) => Math.round(median(rows.map(({ amount }) => amount)));
const monthlyOf = (amount, days) => (amount * DAYS_PER_MONTH) / days;

/** Each rule's figures, worked out again from nothing but its evidence. */
const FOLLOWS = {
  realityCheck(facts, rows) {
    const months = [...groupBy(rows, ({ date }) => monthOf(date)).values()];
    if (facts.type === 'reduce')
      return expect(facts.best).toBe(Math.min(...months.map(total)));
    const best = Math.max(...months.map((month) => flowsOf(month).net));
    if (facts.sharesLeftOver) expect(facts.best).toBeLessThan(best);
    else expect(facts.best).toBe(best);
  },
  slipping(facts, rows) {
    if (facts.type === 'reduce') expect(facts.amount).toBe(total(rows));
    else expect(facts.amount).toBeLessThanOrEqual(-total(rows));
  },
  ahead: (facts, rows) =>
    expect(facts.amount).toBeLessThanOrEqual(-total(rows)),
  bestLever({ now, managed, effect }, rows) {
    expect([now.amount, managed.amount]).toEqual([
      total(inMonth(rows, now.month)),
      total(inMonth(rows, managed.month)),
    ]);
    expect(effect.amount).toBe(now.amount - managed.amount);
  },
  moreVisits({ visits, backTo, effect }, rows) {
    expect(visits).toBe(rows.length);
    expect(effect.amount).toBeLessThanOrEqual(
      monthlyOf((visits - backTo) * (ticket(rows) + 1), 28),
    );
  },
  biggerTickets({ visits, before, after, effect }, rows) {
    expect([visits, after]).toEqual([rows.length, ticket(rows)]);
    expect(effect.amount).toBeLessThanOrEqual(
      monthlyOf((after - before) * visits, 28) + 1,
    );
  },
  costlyDay({ weekday, spent, weeks, effect }, rows) {
    expect(rows.every(({ date }) => weekdayOf(date) === weekday)).toBe(true);
    expect([spent, weeks]).toEqual([
      total(rows),
      new Set(rows.map(({ date }) => date)).size,
    ]);
    expect(effect.amount).toBe(Math.round(monthlyOf(spent / 2, 56)));
  },
  paydaySurge: ({ daily }, rows) =>
    expect(daily).toBe(Math.round(total(rows) / 9)),
  roomToSave({ smallestSurplus, effect }, rows) {
    const cycles = groupBy(rows, ({ date }) => monthOf(addDays(date, -24)));
    const left = (cycle) =>
      flowsOf(cycle).net + total(cycle.filter((row) => row.isTransfer));
    expect(smallestSurplus).toBe(Math.min(...[...cycles.values()].map(left)));
    expect(effect.amount).toBeLessThanOrEqual(smallestSurplus / 2);
  },
  missedContribution: ({ effect }, rows) =>
    expect(effect.amount).toBe(-ticket(rows)),
  priceRise: ({ before, after }, rows) =>
    expect(rows.map(({ amount }) => amount)).toEqual([
      before,
      before,
      before,
      after,
    ]),
  freedMoney: ({ lastCharged, effect }, rows) =>
    expect([lastCharged, effect.amount]).toEqual([
      rows.at(-1).date,
      ticket(rows),
    ]),
  windfall({ deposit, effect }, rows) {
    expect(deposit).toBe(-total(rows));
    expect(effect.amount).toBeLessThanOrEqual(deposit / 2);
  },
  reduceRunway({ spent, target, daysLeft, leftPerWeek }, rows) {
    expect([spent, leftPerWeek]).toEqual([
      total(rows),
      Math.round((7 * (target - total(rows))) / daysLeft),
    ]);
  },
  substitution({ subject, rise }, rows, action) {
    const usual =
      total(rows.filter((row) => categoryOf(row) === subject.category)) - rise;
    expect(Math.abs(usual / 4 - action.limit)).toBeLessThanOrEqual(51);
  },
  reached(facts, rows) {
    if (facts.type === 'reduce') expect(facts.amount).toBe(total(rows));
    else expect(facts.amount).toBeLessThanOrEqual(-total(rows));
  },
};

test('every finding follows from its evidence, and cuts only flexible spending', () => {
  const fired = new Set();
  fc.assert(
    fc.property(household, ({ rows, wishes }) => {
      for (const day of [
        '2026-06-03',
        '2026-06-14',
        '2026-06-25',
        '2026-07-02',
        '2026-07-12',
      ]) {
        const started = wishes.filter(({ start = '' }) => start <= day);
        for (const { finding } of findCandidates(
          settingOn(historyThrough(day, rows), started),
        )) {
          const { facts, evidence, action } = finding;
          fired.add(facts.rule);
          expect(evidence.every(({ date }) => date <= day)).toBe(true);
          expect(
            JSON.stringify(facts, (_, value) =>
              Number.isNaN(value) ? 'NaN' : value,
            ),
          ).not.toContain('NaN');
          if (action.type === 'habit')
            expect(FLEXIBLE_CATEGORIES.includes(action.subject.category)).toBe(
              true,
            );
          FOLLOWS[facts.rule](facts, evidence, action);
        }
      }
    }),
    { ...SEEDED, numRuns: 30 },
  );
  expect([...fired].sort()).toEqual(GOAL_RULES.map(({ name }) => name).sort());
}, 60_000);

test('the coach keeps to one card a day and three a week, and a dismissed card stays dismissed', () => {
  fc.assert(
    fc.property(household, ({ rows, wishes }) => {
      const all = historyThrough('2026-07-20', rows);
      const goals = goalsOf(all, wishes.slice(0, 2));
      let cards = [];
      for (const today of eachDay({ from: '2026-06-01', to: '2026-07-05' })) {
        const history = all.on(today);
        const standings = standingsOf(goals, history, today);
        const turn = () =>
          coach({
            cards,
            commitments: [],
            history,
            standings,
            habits: [],
            today,
            now: today,
            changedFrom: '2026-01-01',
            otherCardsToday: [],
          }).cards;
        cards = turn().map((card) => ({ ...card, state: 'dismissed' }));
        expect(turn().map(({ id, state }) => [id, state])).toEqual(
          cards.map(({ id }) => [id, 'dismissed']),
        );
      }
      expect(cards.length).toBeGreaterThan(0);
      expect(new Set(cards.map(({ date }) => date)).size).toBe(cards.length);
      for (const week of groupBy(
        cards,
        ({ date }) => weekOf(date).from,
      ).values())
        expect(week.length).toBeLessThanOrEqual(3);
    }),
    { ...SEEDED, numRuns: 8 },
  );
}, 60_000);

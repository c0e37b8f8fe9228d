import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addDays, daysBetween, eachDay, weekdayOf } from '../calendar';
import { groupBy } from '../ledger';
import { SEEDED } from '../testing';
import { editCards } from './editor';
import { answer } from './learning';
import {
  bought,
  every,
  historyThrough,
  knownOf,
  PAY,
  RENT,
  SAVING,
} from './testing/household';

function turn(day, rows, cards, { wishes = [], ...more } = {}) {
  const yesterday = addDays(day, -1);
  const started = wishes.filter(({ start }) => start <= day);
  return editCards({
    ...knownOf(historyThrough(day, rows), started, { cards }),
    now: `${day}T09:00:00Z`,
    hour: 9,
    lastDay: yesterday,
    lastKnown: yesterday,
    changedFrom: day,
    doubtedIds: [],
    ...more,
  });
}

const live = (from, to, rows, cards = [], more = {}) =>
  eachDay({ from, to }).reduce(
    (told, day) => turn(day, rows, told, more),
    cards,
  );

const USUAL = [
  ...PAY,
  ...RENT,
  ...SAVING,
  ...every(7, 52, '2026-12-30', (day) =>
    bought(day, 20 + (Number(day.slice(-2)) % 9)),
  ),
];
const extra = (amount, count, last) =>
  every(3, count, last, (day) =>
    bought(day, amount + (Number(day.slice(-2)) % 9)),
  );
const rises = (cards) => cards.filter(({ topic }) => topic.startsWith('more'));

describe('the editor', () => {
  test('says a lasting rise once, whichever rule finds it', () => {
    expect(
      rises(
        live('2026-05-20', '2026-08-20', [
          ...USUAL,
          ...extra(20, 27, '2026-08-20'),
        ]),
      ),
    ).toHaveLength(1);
  });

  test('says it again when it has grown, and then what it was', () => {
    const rows = [
      ...USUAL,
      ...extra(20, 30, '2026-08-29'),
      ...extra(90, 10, '2026-09-28'),
    ];
    const [first, second] = rises(live('2026-05-20', '2026-09-28', rows));
    expect(second.before).toEqual({ date: first.date, level: first.level });
  });

  test('keeps a dismissed rise away', () => {
    const rows = [...USUAL, ...extra(20, 40, '2026-09-28')];
    const cards = live('2026-05-20', '2026-06-30', rows).map((card) =>
      answer(card, 'dismissed', null, '2026-06-30'),
    );
    expect(rises(live('2026-07-01', '2026-09-28', rows, cards))).toEqual(
      rises(cards),
    );
  });

  test('withdraws a card whose charge is taken away, and waits while its rows are in doubt', () => {
    const charge = bought('2026-06-10', 400, 'other', 'Newcomer');
    const unusual = (cards) => cards.filter(({ kind }) => kind === 'unusual');
    const cards = turn('2026-06-10', [...USUAL, charge], []);
    expect(unusual(cards)).toHaveLength(1);
    expect(
      unusual(turn('2026-06-11', USUAL, cards, { changedFrom: charge.date })),
    ).toEqual([]);
    expect(
      unusual(
        turn('2026-06-10', [...USUAL, charge], [], { doubtedIds: [charge.id] }),
      ),
    ).toEqual([]);
  });

  test('makes no burst of a week of unusual charges that arrive together', () => {
    const charges = ['A', 'B', 'C'].map((name, index) =>
      bought(addDays('2026-06-05', index), 900, 'other', name),
    );
    const cards = turn(
      '2026-06-10',
      [...USUAL, ...charges],
      turn('2026-05-01', USUAL, []),
    );
    expect(cards.filter(({ kind }) => kind === 'unusual')).toHaveLength(1);
  });

  test('keeps its limits on any spending, and changes nothing when it runs twice', () => {
    const purchase = fc.tuple(
      fc.nat(200),
      fc.integer({ min: 5, max: 300 }),
      fc.constantFrom('dining', 'shopping', 'cash'),
    );
    const wishes = [
      { target: 6000, start: '2026-05-01' },
      { target: 60, category: 'dining', start: '2026-05-01' },
    ];
    fc.assert(
      fc.property(
        fc.array(purchase, { minLength: 40, maxLength: 120 }),
        (made) => {
          const rows = [
            ...USUAL,
            ...made.map(([day, amount, category]) =>
              bought(addDays('2026-01-01', day), amount, category, category),
            ),
          ];
          const cards = live('2026-04-27', '2026-07-13', rows, [], {
            wishes,
          }).filter(({ topic }) => topic !== 'summary');
          for (const own of groupBy(cards, ({ date }) => date).values()) {
            expect(own.length).toBeLessThanOrEqual(3);
            expect(own.filter(({ goal }) => goal).length).toBeLessThanOrEqual(
              1,
            );
          }
          for (const { date, period } of cards)
            if (period === 'weekly') expect(weekdayOf(date)).toBe(0);
          for (const [first, second] of groupBy(
            rises(cards),
            ({ topic }) => topic,
          ).values())
            if (second)
              expect(daysBetween(first.date, second.date)).toBeGreaterThan(56);
          const once = turn('2026-07-13', rows, cards, {
            wishes,
            changedFrom: null,
          });
          expect(
            turn('2026-07-13', rows, once, { wishes, changedFrom: null }),
          ).toEqual(once);
        },
      ),
      { ...SEEDED, numRuns: 5 },
    );
  });
});

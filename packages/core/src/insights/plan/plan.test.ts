import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addDays } from '../../calendar';
import { dollars, SEEDED } from '../../testing';
import { categorySubject, overlap } from '../subject';
import {
  bought,
  every,
  historyThrough,
  monthly,
  PAY,
  RENT,
  SAVING,
  sceneOf,
} from '../testing/household';
import { commitmentOf } from './commitment';
import { sumOf } from './plan';
import { plansOf } from './plans';

const TODAY = '2026-07-01';
const habit = (gap, amount, category, merchant) =>
  every(gap, Math.floor(180 / gap), '2026-06-30', (day) =>
    bought(day, amount + (Number(day.slice(-2)) % 7), category, merchant),
  );
const ROWS = [
  ...PAY,
  ...RENT,
  ...SAVING,
  ...habit(5, 20, 'dining', 'Grill'),
  ...habit(9, 25, 'dining', 'Noodles'),
  ...habit(6, 30, 'cash', 'ATM'),
  ...habit(30, 40, 'health', 'Chemist'),
];
const plans = (...wishes) => [
  ...plansOf(
    sceneOf(
      TODAY,
      ROWS,
      wishes.map((wish) => ({ start: TODAY, end: '2027-07-01', ...wish })),
    ),
  ).values(),
];

describe('a plan', () => {
  test('asks nothing of a goal that usual saving reaches', () => {
    expect(plans({ target: 3000 })).toMatchObject([
      { verdict: 'enough', steps: [] },
    ]);
  });

  test('that falls short offers a date and an amount, and each of them works', () => {
    const [{ verdict, works }] = plans({ target: 20_000 });
    expect(verdict).toBe('short');
    for (const wish of [
      { target: 20_000, end: works.targetDate },
      { target: works.targetAmount / 100 },
    ])
      expect(plans(wish)[0].verdict).toBe('closes');
  });

  test('counts fees for use as avoidable, and no fixed one', () => {
    const rows = [
      ...PAY,
      ...RENT,
      ...habit(10, 5, 'fees', 'Foreign Fee'),
      ...monthly('05', (day) => bought(day, 23, 'fees', 'Union')),
    ];
    const [{ steps }] = plansOf(
      sceneOf(TODAY, rows, [{ start: TODAY, target: 30_000 }]),
    ).values();
    const { step } = steps.find((one) => one.step.kind === 'fees');
    expect(step.usual - step.monthly).toBe(dollars(23));
  });

  test('for a reduce goal names its merchants', () => {
    const [{ steps, gap }] = plans({ target: 180, category: 'dining' });
    expect(steps.map(({ step }) => step.subject.merchant.name)).toEqual([
      'Grill',
      'Noodles',
    ]);
    expect(sumOf(steps)).toBe(gap);
  });

  test('adds up, never cuts medicine, and never counts a saving twice', () => {
    const wish = fc.oneof(
      fc.record({ target: fc.integer({ min: 500, max: 15_000 }) }),
      fc.record({
        target: fc.integer({ min: 20, max: 200 }),
        category: fc.constant('dining'),
      }),
    );
    fc.assert(
      fc.property(
        fc.uniqueArray(wish, {
          minLength: 1,
          maxLength: 3,
          selector: (one) => one.category ?? one.target,
        }),
        (wishes) => {
          const all = plans(...wishes);
          for (const { verdict, steps, gap } of all) {
            expect(steps.length).toBeLessThanOrEqual(3);
            expect(sumOf(steps) >= gap).toBe(verdict !== 'short');
          }
          const subjects = all.flatMap(({ steps }) =>
            steps.flatMap(({ step }) => step.subject ?? []),
          );
          expect(subjects.some(({ category }) => category === 'health')).toBe(
            false,
          );
          for (const subject of subjects)
            expect(
              subjects.filter((other) => overlap(subject, other)),
            ).toHaveLength(1);
        },
      ),
      { ...SEEDED, numRuns: 30 },
    );
  });
});

describe('a follow-up', () => {
  const step = {
    kind: 'cap',
    subject: categorySubject('dining'),
    usual: dollars(229),
    monthly: dollars(50),
  };
  const taken = {
    id: 'a',
    cardId: 'a',
    index: 0,
    goalId: null,
    step,
    acceptedOn: '2026-06-01',
    endedOn: null,
    isRunning: true,
  };
  const after = (...blocks) => {
    const rows = [90, 280, 263, 400, ...blocks].map((amount, index) =>
      bought(addDays('2026-02-20', 28 * index), amount),
    );
    return commitmentOf(taken, historyThrough('2026-07-27', rows), null);
  };

  test.each([
    [70, 'clearChange'],
    [87, 'lower'],
    [215, 'backToUsual'],
    [260, 'noChange'],
  ])(
    'on %d against a usual 211, whose lowest was 90, is %s',
    (amount, result) => {
      expect(after(amount).followUps[0].result).toBe(result);
    },
  );

  test('counts a dear stretch against a light one, and holds after two good ones', () => {
    expect(after(111, 311)).toMatchObject({
      heldOn: null,
      gained: expect.closeTo(0, -2.5),
    });
    expect(after(111, 111).heldOn).toBe('2026-07-28');
  });
});

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { dayInMonth, eachDay } from '../calendar';
import { carriedTo, compassReader } from '../compass';
import { money } from '../money';
import { aHistory, anAccount, aRow, dollars, SEEDED } from '../testing';
import {
  baselineOn,
  goalPreviews,
  monthEndPreview,
  previewOf,
  readChange,
  stillToComeIn,
} from '.';

const percent = (changePct) => ({ changePct, weeklyAmount: null });
const eachWeek = (amount) => ({
  changePct: null,
  weeklyAmount: dollars(amount),
});

/** Every month: rent of 800 on the 1st, and coffee of 50 four times. */
const HISTORY = aHistory(
  ['2026-03', '2026-04', '2026-05'].flatMap((month) => [
    aRow(`${month}-01`, 800, 'Landlord', { category: 'housing' }),
    ...[4, 11, 18, 25].map((day) =>
      aRow(dayInMonth(month, day), 50, 'Copper Kettle', { category: 'coffee' }),
    ),
  ]),
  [anAccount('2026-03-01', '2026-06-30')],
);

function setting(day, key = 'coffee') {
  const { monthly, targets } = baselineOn(HISTORY, day);
  return { monthly, targets, target: targets.find((one) => one.key === key) };
}

describe('the whole month', () => {
  it.each([1, 15, 30])('drops by 100 for half of 200, on day %i', (day) => {
    const { monthly, target } = setting(dayInMonth('2026-06', day));
    const { month, week } = previewOf(monthly, target, percent(-50));
    expect(month).toEqual({ before: 1000_00, after: 900_00, change: -100_00 });
    expect(week.change).toBe(-23_08);
  });

  it('turns a weekly amount into a month and back', () => {
    const { monthly, target } = setting('2026-06-15', 'copper kettle');
    const { month, week } = previewOf(monthly, target, eachWeek(-12));
    expect([month.change, week.change]).toEqual([-52_00, -12_00]);
  });

  it('never saves more than is spent', () => {
    const { monthly, target } = setting('2026-06-15');
    fc.assert(
      fc.property(fc.integer({ min: -500, max: 500 }), (amount) => {
        const preview = previewOf(monthly, target, eachWeek(amount));
        expect(preview.target.after).toBeGreaterThanOrEqual(0);
        expect(preview.month.change).toBe(preview.target.change);
      }),
      SEEDED,
    );
  });

  it('uses the daily mean before a full month, and nothing before 30 days', () => {
    const history = aHistory(
      [aRow('2026-05-20', 80)],
      [anAccount('2026-05-11', '2026-06-19')],
    );
    expect(baselineOn(history, '2026-06-08')).toBeNull();
    expect(baselineOn(history, '2026-06-19')).toMatchObject({
      months: 0,
      monthly: dollars(60),
    });
  });
});

describe('the rest of this month', () => {
  /** Rent on the 1st, insurance on the 12th, a phone bill on the 27th, and 10 each of coffee and shopping a day. */
  const BILLS = {
    1: [800, 'housing'],
    12: [75, 'insurance'],
    27: [150, 'utilities'],
  };
  function ending(
    key,
    change,
    { day = '2026-06-15', today = day, extra = [] } = {},
  ) {
    const rows = eachDay({ from: '2026-02-01', to: day }).flatMap((date) =>
      [[10, 'coffee'], [10, 'shopping'], BILLS[Number(date.slice(8))]]
        .filter(Boolean)
        .map(([amount, category]) =>
          aRow(date, amount, category, { category }),
        ),
    );
    const history = aHistory(
      [...rows, ...extra],
      [anAccount('2026-02-01', day)],
    );
    const reading = compassReader(history, { from: day, to: day })(day);
    const carried = carriedTo(today, reading);
    const target = baselineOn(history, day).targets.find(
      (one) => one.key === key,
    );
    const stillToCome = stillToComeIn(reading, carried)(target);
    const underWay = { ...carried, forecast: carried.outlook.forecast };
    return monthEndPreview(underWay, { ...target, stillToCome }, change);
  }
  const saved = (...how) => -ending(...how).forecast.change / 100;

  it('moves the compass by what is still to come', () => {
    const extra = [aRow('2026-06-10', 130, 'Garage')];
    const { forecast, pace } = ending('coffee', percent(-50), { extra });
    expect(forecast.change / 100).toBeCloseTo(-75, -1);
    expect([pace.before.state, pace.after.state]).toEqual([
      'drifting',
      'on_track',
    ]);
  });

  it('cuts a bill that is due, and none that is paid, even that day', () => {
    expect(saved('utilities', percent(-100))).toBe(150);
    expect(saved('housing', percent(-50))).toBeCloseTo(0);
    expect(
      saved('insurance', percent(-100), { day: '2026-06-12' }),
    ).toBeCloseTo(0);
    expect(saved('coffee', percent(-50), { day: '2026-06-30' })).toBeCloseTo(0);
  });

  it('cuts only its part of the everyday spending to come, whatever one-off lifts its average', () => {
    const extra = [
      aRow('2026-05-20', 9200, 'Builder', { category: 'shopping' }),
    ];
    expect(saved('shopping', percent(-30), { extra })).toBeCloseTo(45, -1);
  });

  it('counts from today, not from the last day with data', () => {
    expect(saved('coffee', percent(-100), { today: '2026-06-24' })).toBeCloseTo(
      60,
      -1,
    );
  });

  it('spreads an extra weekly amount over the days left', () => {
    expect(saved('housing', eachWeek(12))).toBe(-26);
  });
});

describe('goals', () => {
  const { targets, target } = setting('2026-06-15');
  const saving = {
    category: null,
    baseline: null,
    amount: money(0),
    targetAmount: dollars(3650),
    targetDate: '2027-06-15',
    measuredOn: '2026-06-15',
    dailyRate: dollars(1),
    share: 0.5,
  };
  const previews = (...goals) =>
    goalPreviews(goals, targets, target, dollars(-100), '2026-06-15');

  it('shares one saving between save goals', () => {
    const both = previews(saving, saving);
    expect(both).toHaveLength(2);
    for (const { amount, arrival } of both) {
      expect(amount).toEqual({ before: dollars(365), after: dollars(965) });
      expect(arrival.after < arrival.before).toBe(true);
    }
  });

  it('moves a reduce goal only in its own category', () => {
    const reducing = {
      ...saving,
      baseline: dollars(200),
      amount: dollars(200),
      targetAmount: dollars(75),
    };
    expect(
      previews(
        { ...reducing, category: 'dining' },
        { ...reducing, category: 'coffee' },
      ),
    ).toMatchObject([
      { amount: { after: dollars(100) }, progress: { before: 0, after: 0.8 } },
    ]);
  });
});

it.each([
  [{}, 'oneChange'],
  [{ changePct: -10, weeklyAmount: '5' }, 'oneChange'],
  [{ changePct: -101 }, 'percentInvalid'],
  [{ changePct: 51 }, 'percentInvalid'],
  [{ changePct: 2.5 }, 'percentInvalid'],
  [{ weeklyAmount: '0.00' }, 'amountInvalid'],
  [{ weeklyAmount: '1.005' }, 'amountInvalid'],
  [{ changePct: -100 }, percent(-100)],
  [{ weeklyAmount: '-7.50' }, eachWeek(-7.5)],
])('reads the change %j', (draft, expected) => {
  expect(readChange(draft, 'USD')).toEqual(expected);
});

import fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';
import { SEEDED } from '../testing';
import {
  addDays,
  dayOfMonth,
  daysBetween,
  daysInMonth,
  eachDay,
  isDay,
  joinRanges,
  monthOf,
  shiftMonths,
  weekdayOf,
  weekOf,
} from '.';

test('adding days and counting them agree', () => {
  fc.assert(
    fc.property(fc.integer({ min: -9000, max: 9000 }), (days) => {
      expect(daysBetween('2026-03-08', addDays('2026-03-08', days))).toBe(days);
    }),
    SEEDED,
  );
});

test('months know their length', () => {
  const months = ['2027-02', '2028-02', '2027-04', '2027-12'];
  expect(months.map(daysInMonth)).toEqual([28, 29, 30, 31]);
  expect(shiftMonths('2027-01-31', 1)).toBe('2027-02-28');
  expect(shiftMonths('2027-01-31', -2)).toBe('2026-11-30');
});

test('weeks run from Monday to Sunday', () => {
  expect(weekOf('2027-01-03')).toEqual({
    from: '2026-12-28',
    to: '2027-01-03',
  });
});

test.each(['America/Sao_Paulo', 'Pacific/Apia', 'Australia/Lord_Howe'])(
  'clock changes in %s move no week or month',
  async (zone) => {
    vi.stubEnv('TZ', zone);
    vi.resetModules();
    onTestFinished(() => void vi.unstubAllEnvs());
    const calendar = await import('.');
    for (const day of eachDay({ from: '2011-01-01', to: '2012-12-31' })) {
      const monday = addDays(day, -weekdayOf(day));
      expect(calendar.weekOf(day)).toEqual({
        from: monday,
        to: addDays(monday, 6),
      });
      const isLast = dayOfMonth(addDays(day, 1)) === 1;
      expect(calendar.monthRange(monthOf(day)).to === day).toBe(isLast);
    }
  },
);

test('only real days are days', () => {
  expect(['2028-02-29', '2027-02-29', '2027-2-1'].map(isDay)).toEqual([
    true,
    false,
    false,
  ]);
});

test('ranges join across an allowed gap and no wider one', () => {
  const ranges = [
    { from: '2027-01-09', to: '2027-01-20' },
    { from: '2026-12-01', to: '2027-01-01' },
  ];
  expect(joinRanges(ranges, 7)).toEqual([
    { from: '2026-12-01', to: '2027-01-20' },
  ]);
  expect(joinRanges(ranges, 6)).toHaveLength(2);
});

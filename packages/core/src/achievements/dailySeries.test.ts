import fc from 'fast-check';
import { expect, it } from 'vitest';
import { SEEDED } from '../testing';
import { highestOver, lowestOver } from './dailySeries';

const values = fc.array(
  fc.oneof(
    { arbitrary: fc.integer({ min: 1, max: 9 }), weight: 12 },
    { arbitrary: fc.constant(NaN), weight: 1 },
  ),
  { maxLength: 40, size: 'max' },
);

it('gives the extreme of each whole window, and NaN where a day is unknown', () => {
  fc.assert(
    fc.property(values, fc.integer({ min: 1, max: 7 }), (list, days) => {
      const each = (extreme) =>
        list.map((_, end) =>
          end < days - 1
            ? NaN
            : extreme(...list.slice(end + 1 - days, end + 1)),
        );
      expect([...lowestOver(list, days)]).toEqual(each(Math.min));
      expect([...highestOver(Float64Array.from(list), days)]).toEqual(
        each(Math.max),
      );
    }),
    SEEDED,
  );
});

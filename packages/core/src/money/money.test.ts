import fc from 'fast-check';
import { expect, test } from 'vitest';
import { SEEDED } from '../testing';
import {
  apportion,
  formatAmount,
  fromDecimal,
  money,
  parseDecimal,
  parseTypedAmount,
  roundMoney,
  sumMoney,
  toDecimal,
} from '.';

test('money refuses fractions', () => {
  expect(() => money(1.5)).toThrow(RangeError);
});

test('any amount survives the trip through a decimal string', () => {
  const currencies = fc.constantFrom('USD', 'JPY', 'KWD');
  fc.assert(
    fc.property(fc.integer(), currencies, (units, currency) => {
      const text = toDecimal(money(units), currency);
      expect(parseDecimal(text, currency)).toBe(units);
      expect(fromDecimal(text)).toBe(units);
    }),
    SEEDED,
  );
});

test.each(['', '.', '1.005', '1e3', '12,50', '99999999999999'])(
  '"%s" is no dollar amount',
  (text) => expect(parseDecimal(text, 'USD')).toBeNull(),
);

test.each([
  ['12,50', 'EUR', 1250],
  ['12.5', 'USD', 1250],
  ['$ 1,200', 'USD', 120000],
  ['1.200,50', 'EUR', 120050],
  ['1 200', 'JPY', 1200],
  ['1.200', 'KWD', 1200],
  ['1,2,3', 'USD', null],
  ['twelve', 'USD', null],
  ['', 'USD', null],
])('typing "%s" in %s gives %s', (text, currency, units) => {
  expect(parseTypedAmount(text, currency)).toBe(units);
});

test('apportioned parts add up, and each is within one unit', () => {
  const thirds = fc.array(fc.integer({ min: -1e6, max: 1e6 }), {
    minLength: 1,
  });
  fc.assert(
    fc.property(thirds, (numerators) => {
      const parts = numerators.map((numerator) => numerator / 3);
      const whole = roundMoney(parts.reduce((a, b) => a + b));
      const rounded = apportion(parts, whole);
      expect(sumMoney(rounded)).toBe(whole);
      rounded.forEach((part, index) =>
        expect(Math.abs(part - parts[index])).toBeLessThanOrEqual(1),
      );
    }),
    SEEDED,
  );
});

test('an amount that rounds to nothing has no sign', () => {
  const style = { locale: 'en-US', currency: 'USD', rounded: true };
  expect(formatAmount('-0.20', style)).toBe('$0');
});

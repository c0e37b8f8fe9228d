import { formatFor } from './format';

const format = formatFor('en-US', 'USD', '2026-06-15');

test.each([
  ['-1234.50', {}, '−$1,234.50'],
  [1250, { signed: true }, '+$12.50'],
  ['0.00', { signed: true }, '$0.00'],
  ['-0.40', { rounded: true }, '$0'],
  ['-12.50', { absolute: true }, '$12.50'],
  [1250, { currency: 'JPY' }, '¥1,250'],
])('money %j with %j reads %s', (amount, options, text) => {
  expect(format.money(amount, options)).toBe(text);
});

test('a date names its year only when it is another one', () => {
  expect(format.day('2026-01-01')).toBe('Jan 1');
  expect(format.day('2018-12-31')).toBe('Dec 31, 2018');
  expect(format.moment('2018-12-15T12:00:00Z')).toContain('2018');
  expect(format.moment('2026-06-15T12:00:00Z')).not.toContain('2026');
  expect(format.range({ from: '2018-12-01', to: '2018-12-14' })).toBe(
    'Dec 1 – Dec 14, 2018',
  );
  expect(format.range({ from: '2025-12-29', to: '2026-01-04' })).toBe(
    'Dec 29, 2025 – Jan 4',
  );
  expect(format.month('2026-05')).toBe('May');
  expect(format.month('2018-12')).toBe('December 2018');
});

test('weeks start on Monday, in the given language', () => {
  expect(formatFor('es', 'EUR', '2026-06-15').weekday(0)).toBe('lunes');
});

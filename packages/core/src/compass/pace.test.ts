import { expect, test } from 'vitest';
import { aHistory, anAccount, aRow, dollars } from '../testing';
import { paceOf, usualMonth } from '.';

const history = aHistory(
  ['2026-03-10', '2026-04-10', '2026-05-10'].map((day) => aRow(day, 3000)),
  [anAccount('2026-03-01', '2026-06-15')],
);

test.each([
  [1575, 'on_track'],
  [1575.01, 'drifting'],
  [1700, 'drifting'],
  [1800, 'drifting'],
  [1800.01, 'off_course'],
])('%s by day 15 of 30 against 3,000 a month is %s', (spent, state) => {
  const usual = usualMonth(history, '2026-06-15');
  expect(paceOf(dollars(spent), usual, '2026-06-15')).toMatchObject({
    state,
    expected: dollars(1500),
  });
});

test('under 30 covered days there is no usual month', () => {
  expect(usualMonth(history, '2026-03-29')).toBeNull();
});

test('without a full month, the daily mean stands in', () => {
  expect(usualMonth(history, '2026-03-30')).toMatchObject({
    average: dollars(3100),
    early: true,
  });
});

import { expect, test } from 'vitest';
import { coverageOf, statementPeriod } from '.';
import { aSource } from './testing/statements';

const range = (from, to) => ({ from: `2026-${from}`, to: `2026-${to}` });
const file = (days, period = null) =>
  aSource(
    days.map((day) => [`2026-${day}`, 'Shop', 1]),
    { period },
  );

test.each([
  ['first row to last', ['03-10', '03-20'], null, range('03-10', '03-20')],
  [
    'from the 1st after a quiet week',
    ['03-07', '03-20'],
    null,
    range('03-01', '03-20'),
  ],
  [
    'as stated',
    ['03-10', '03-20'],
    range('02-25', '03-31'),
    range('02-25', '03-31'),
  ],
  [
    'widened to every row',
    ['03-10', '04-09'],
    range('03-15', '03-31'),
    range('03-10', '04-09'),
  ],
  [
    'without long empty edges',
    ['03-10', '03-20'],
    range('01-01', '06-14'),
    range('03-10', '03-20'),
  ],
  [
    'through yesterday when recent',
    ['05-10', '06-12'],
    null,
    range('05-10', '06-14'),
  ],
  ['no further when older', ['05-10', '06-11'], null, range('05-10', '06-11')],
  [
    'never the future',
    ['05-10', '06-20'],
    range('05-10', '06-30'),
    range('05-10', '06-15'),
  ],
  ['a quiet month', [], range('05-01', '05-31'), range('05-01', '05-31')],
  ['nothing when it says nothing', [], null, null],
])('a statement covers %s', (_, days, stated, expected) => {
  expect(statementPeriod([file(days, stated)], '2026-06-15')).toEqual(expected);
});

test('the accounts of one file share a period', () => {
  const sources = [file(['03-10']), file(['04-20']), file([])];
  expect(statementPeriod(sources, '2026-06-15')).toEqual(
    range('03-10', '04-20'),
  );
});

test('seven days between statements count as covered, and eight do not', () => {
  const march = range('03-01', '03-20');
  expect(coverageOf([range('03-28', '04-30'), march])).toHaveLength(1);
  expect(coverageOf([range('03-29', '04-30'), march])).toHaveLength(2);
});

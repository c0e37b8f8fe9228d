import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { coveredBy, gapsIn, statementPeriod } from '.';
import { addDays, eachDay } from '../calendar';
import { SEEDED } from '../testing';
import { aLedger, aSource, linesOf, upload } from './testing/statements';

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

describe('stray dates and holes', () => {
  const busy = (from, to) => eachDay(range(from, to));
  function covered(days, stated = null) {
    const sources = [
      aSource(
        days.map((day) => [day, 'Shop', 1]),
        { period: stated },
      ),
    ];
    const period = statementPeriod(sources, '2026-12-15');
    return coveredBy({ period, gaps: gapsIn(sources, period) });
  }

  test('a row far from the others changes no coverage', () => {
    const distance = fc.oneof(
      fc.integer({ min: -40_000, max: -33 }),
      fc.integer({ min: 115, max: 40_000 }),
    );
    fc.assert(
      fc.property(distance, (days) => {
        expect(
          covered([...busy('03-10', '05-31'), addDays('2026-03-10', days)]),
        ).toEqual([range('03-10', '05-31')]);
      }),
      SEEDED,
    );
  });

  test('rows far ahead do not make an old file current', () => {
    expect(
      covered([...busy('11-10', '11-30'), ...busy('12-24', '12-31')]),
    ).toEqual([range('11-10', '11-30')]);
  });

  test.each([
    ['months', '05-20', range('05-20', '06-30')],
    ['one calendar month', '03-03', range('03-03', '06-30')],
  ])('a busy file does not cover a hole of %s', (_, next, after) => {
    expect(
      covered([...busy('01-01', '01-31'), ...busy(next, '06-30')]),
    ).toEqual([range('01-01', '01-31'), after]);
  });

  test('a holiday, a quarterly rhythm and a silence that the bank vouches for stay covered', () => {
    const whole = range('01-01', '09-30');
    const quarterly = Array.from({ length: 24 }, (_, at) =>
      addDays('2020-01-01', 91 * at),
    );
    expect(
      covered([...busy('01-01', '07-15'), ...busy('08-14', '09-30')]),
    ).toEqual([whole]);
    expect(covered(quarterly)).toEqual([
      { from: quarterly[0], to: quarterly[23] },
    ]);
    expect(
      covered([...busy('01-01', '01-31'), ...busy('09-01', '09-30')], whole),
    ).toEqual([whole]);
  });

  test('a short file shows no rhythm to break, so it covers its first row to its last', () => {
    expect(covered(['2026-01-31', '2026-02-01', '2026-03-15'])).toEqual([
      range('01-31', '03-15'),
    ]);
    expect(covered([...busy('01-10', '01-27'), '2026-06-15'])).toEqual([
      range('01-10', '06-15'),
    ]);
  });

  test('a stated period does not vouch for decades', () => {
    const stated = { from: '1970-01-01', to: '2026-03-31' };
    expect(covered(['1970-01-01', ...busy('03-01', '03-31')], stated)).toEqual([
      range('03-01', '03-31'),
    ]);
  });

  test('a stray row does not end the holds of the next file', () => {
    const shops = busy('03-01', '03-10').map((day) => [day, 'Shop', 1]);
    const { ledger } = upload(aLedger(), [...shops, ['2099-01-01', 'Odd', 2]]);
    const next = upload(ledger, [
      ['2026-03-10', 'Grill', 40, { pending: true }],
    ]);
    expect(linesOf(next.ledger)).toContain('2026-03-10 4000 pending');
  });
});

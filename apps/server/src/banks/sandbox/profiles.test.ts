import { addDays, eachDay, monthRange } from '@finance-habit/core/calendar';
import { compassReader, snapshotsOver } from '@finance-habit/core/compass';
import { deriveLedger } from '@finance-habit/core/intake';
import { buildHistory } from '@finance-habit/core/ledger';
import { anAccount } from '@finance-habit/core/testing';
import { expect, test } from 'vitest';
import { sandboxAccounts } from '.';

function snapshots(login, range) {
  const sources = sandboxAccounts(login, { from: '', to: range.to });
  const accounts = sources.map(({ type, key }) =>
    anAccount('', '', { id: type, type, mask: key, coverage: [] }),
  );
  const ledger = deriveLedger({
    accounts,
    deliveries: sources.map(({ type, key, period, ...source }) => ({
      ...source,
      id: type,
      uploadId: 'feed',
      accountId: type,
      layout: '',
      mask: key,
      covered: [period],
    })),
    rowsOf: ({ rows }) => rows,
    choices: new Map(),
    merchantRules: new Map(),
    firstKeys: new Map(),
  });
  const history = buildHistory(ledger.accounts, ledger.rows, 'USD');
  return snapshotsOver(compassReader(history, range), range);
}

const warnsInFullColour = ({ state, calm }) => state !== 'on_track' && !calm;

test.each([1, 2, 3])(
  'steady is never warned in full colour (seed %i)',
  (seed) => {
    const linkedOn = '2027-01-06';
    const range = {
      from: addDays(linkedOn, -450),
      to: addDays(linkedOn, 1100),
    };
    const days = snapshots({ profile: 'steady', seed, linkedOn }, range);
    expect(days).toHaveLength(1551);
    expect(days.filter(warnsInFullColour)).toEqual([]);
  },
);

test('drifting is warned in full colour on whichever day it is linked', () => {
  const missed = [monthRange('2027-01'), monthRange('2027-02')]
    .flatMap(eachDay)
    .flatMap((day) =>
      snapshots(
        { profile: 'drifting', seed: 1, linkedOn: day },
        { from: day, to: day },
      ),
    )
    .filter((day) => !warnsInFullColour(day));
  expect(missed).toEqual([]);
});

import { coversDay, dayNumber } from '@finance-habit/core/calendar';
import {
  bankDate,
  type LedgerRow,
  type SourceAccount,
  type SourceRow,
} from '@finance-habit/core/intake';
import { within, type Account } from '@finance-habit/core/ledger';
import { recogniser } from '@finance-habit/core/merchants';
import { spreadOf } from '../../banks/statements/values/tally';
import type { AccountOrigin } from '../../db/collections/ledger';
import { maskOf } from '../ingest';

/** The reasons to doubt that a file belongs to an account. */
export type Doubt = 'otherNumber' | 'otherRows' | 'otherType' | 'otherShops';

export type Likeness = 'same' | 'similar' | 'unknown' | Doubt;

export interface KnownAccount {
  account: Account;
  origin: AccountOrigin | undefined;
  /** Oldest first. */
  rows: readonly LedgerRow[];
}

const SAMPLED_ROWS = 300;
const POSTING_OFFSETS = [0, 1, -1, 2, -2, 3, -3, 4, -4];
const TELLING_AMOUNTS = 3;
const AMOUNTS_TO_OVERRULE_A_NUMBER = 10;
const SAME_ROWS_SHARE = 0.7;
const OTHER_ROWS_SHARE = 0.4;
const TELLING_SHOP_ROWS = 10;
const SIMILAR_SHOPS_SHARE = 0.4;
const OTHER_SHOPS_SHARE = 0.1;

export function isDoubt(likeness: Likeness): likeness is Doubt {
  return !['same', 'similar', 'unknown'].includes(likeness);
}

/** How much a file's account resembles one that the member has, strongest evidence first. */
export function likenessOf(
  source: SourceAccount,
  layout: string,
  known: KnownAccount,
): Likeness {
  const { account } = known;
  const keys = known.origin?.keys ?? [];
  if (source.key && keys.includes(source.key)) return 'same';
  // One layout may spell the number out and another mask it, and our own export gives the name.
  const mask = maskOf(source);
  const isOtherNumber =
    source.key !== null &&
    keys.length > 0 &&
    (mask ? mask !== account.mask : source.name !== account.name);

  const { shared, agreeing, held } = compareAmounts(source.rows, known);
  const needed = isOtherNumber
    ? AMOUNTS_TO_OVERRULE_A_NUMBER
    : Math.min(TELLING_AMOUNTS, amountsIn(source.rows), amountsIn(known.rows));
  // A few amounts in common prove little where the account has many more on those days.
  const compared = agreeing < TELLING_AMOUNTS ? Math.max(shared, held) : shared;
  if (agreeing >= Math.max(1, needed, compared * SAME_ROWS_SHARE))
    return 'same';
  if (isOtherNumber) return 'otherNumber';
  if (compared >= TELLING_AMOUNTS && agreeing <= compared * OTHER_ROWS_SHARE) {
    return 'otherRows';
  }
  if (source.type && source.type !== account.type) return 'otherType';

  const share = familiarShare(source, known);
  if (share >= SIMILAR_SHOPS_SHARE && known.origin?.readings[layout]) {
    return 'similar';
  }
  const isTelling =
    Math.min(source.rows.length, known.rows.length) >= TELLING_SHOP_ROWS;
  return isTelling && share < OTHER_SHOPS_SHARE ? 'otherShops' : 'unknown';
}

function amountsIn(rows: readonly { amount: number }[]): number {
  return new Set(rows.map(({ amount }) => amount)).size;
}

/**
 * On the days that both have: how many amounts the file shows, how many of them the account holds
 * too, and how many it holds in all. An amount counts once, since two cards may pay the same daily fare.
 */
function compareAmounts(
  rows: readonly SourceRow[],
  { account, rows: known }: KnownAccount,
): { shared: number; agreeing: number; held: number } {
  const first = known[0]?.date ?? '';
  const last = known.at(-1)?.date ?? '';
  const overlap = rows.filter(
    ({ date }) =>
      date >= first && date <= last && coversDay(account.coverage, date),
  );
  const shared = spreadOf(overlap, SAMPLED_ROWS);
  if (shared.length === 0) return { shared: 0, agreeing: 0, held: 0 };
  const mark = (day: number, amount: number): string => `${day} ${amount}`;
  const held = new Set(
    known.map((row) => mark(dayNumber(bankDate(row)), row.amount)),
  );
  const agreeingWith = (sign: 1 | -1): SourceRow[] =>
    shared.filter(({ date, amount }) =>
      POSTING_OFFSETS.some((days) =>
        held.has(mark(dayNumber(date) + days, sign * amount)),
      ),
    );
  // A file read the wrong way round mirrors all of its account's rows, and in their words.
  // A savings account mirrors only the transfers to it.
  const beside = within(known, {
    from: overlap[0]?.date ?? '',
    to: overlap.at(-1)?.date ?? '',
  });
  const texts = new Set(beside.map(({ description }) => description));
  const mayBeTurned =
    overlap.length >= beside.length * SAME_ROWS_SHARE &&
    shared.some(({ description }) => texts.has(description));
  const [straight, turned] = [
    agreeingWith(1),
    mayBeTurned ? agreeingWith(-1) : [],
  ];
  const agreeing = turned.length > straight.length ? turned : straight;
  // The account's last day may have been downloaded before it was over.
  const isPast = ({ date }: { date: string }): boolean => date < last;
  return {
    shared: amountsIn([...shared.filter(isPast), ...agreeing]),
    agreeing: amountsIn(agreeing),
    held: amountsIn(
      beside.filter(({ date }) => date > (overlap[0]?.date ?? '')),
    ),
  };
}

function familiarShare(source: SourceAccount, known: KnownAccount): number {
  const merchants = new Set(known.rows.map((row) => row.merchantKey));
  const recognise = recogniser(known.account);
  const rows = spreadOf(source.rows, SAMPLED_ROWS);
  const familiar = rows.filter(({ description, amount }) => {
    const { key } = recognise({ description, inflow: amount < 0 });
    return key !== '' && merchants.has(key);
  });
  return familiar.length / Math.max(1, rows.length);
}

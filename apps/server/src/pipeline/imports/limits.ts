import {
  earlierDay,
  laterDay,
  shiftMonths,
  type DayRange,
} from '@finance-habit/core/calendar';
import type { SourceAccount } from '@finance-habit/core/intake';
import { MAX_ROWS } from '../../banks/statements';
import { deliveries } from '../../db/collections/ledger';
import type { Member } from '../../db/member';
import { textsFor } from '../../i18n';

/** A busy household makes about 5,000 rows a year. */
export const LIMITS = {
  rowsPerUpload: MAX_ROWS,
  rows: 250_000,
  /** Overlapping files are each kept whole, so that any one can be undone. */
  uploadedRows: 2_000_000,
  accounts: 100,
  years: 60,
};

type Limit = keyof typeof LIMITS;

/** Keeping even an empty statement costs about this many rows. */
const LEAST_ROWS_PER_DELIVERY = 50;

export class PastLimit extends Error {
  readonly code = 'past_limit';

  constructor(readonly limit: Limit) {
    super(textsFor('en').refusals.pastLimit[limit](LIMITS[limit]));
  }
}

export function checkLimit(limit: Limit, count: number): void {
  if (count > LIMITS[limit]) throw new PastLimit(limit);
}

export function rowsIn(sources: readonly SourceAccount[]): number {
  return sources.reduce((sum, { rows }) => sum + rows.length, 0);
}

/** What can be known before a file's rows are merged. */
export function checkArrival(
  member: Member,
  sources: readonly SourceAccount[],
  period: DayRange,
): void {
  const uploaded = member
    .all(deliveries)
    .reduce(
      (sum, one) => sum + Math.max(one.rowCount, LEAST_ROWS_PER_DELIVERY),
      0,
    );
  checkLimit('uploadedRows', uploaded + rowsIn(sources));
  const held = member.ledger.accounts.flatMap(({ coverage }) => coverage);
  const first = sources
    .flatMap(({ rows }) => rows.map(({ date }) => date))
    .concat(held.map(({ from }) => from))
    .reduce(earlierDay, period.from);
  const last = held.map(({ to }) => to).reduce(laterDay, period.to);
  if (first < shiftMonths(last, -12 * LIMITS.years))
    throw new PastLimit('years');
}

import { daysBetween } from '@finance-habit/core/calendar';
import type {
  LedgerRow,
  SourceAccount,
  SourceRow,
} from '@finance-habit/core/intake';
import type { AccountType } from '@finance-habit/core/ledger';
import {
  recogniser,
  type Recogniser,
  type Recognition,
} from '@finance-habit/core/merchants';
import type { Layout } from '../../banks/statements';
import { spreadOf } from '../../banks/statements/values/tally';

const SAMPLED_ROWS = 100;
const PAYMENT_ARRIVES_WITHIN_DAYS = 4;
const NAMES_CARD =
  /(^|[^a-z])(credit|card|visa|master ?card|amex|tarjeta|kreditkarte|carte)/i;

export interface TypeClues {
  layout: Layout;
  fileName: string;
  /** The member's other accounts' rows. */
  known: readonly LedgerRow[];
}

/** The type of an account whose file states none. Null when it may be a card and nothing settles it, so the member is asked. */
export function likelyType(
  { rows, currency }: SourceAccount,
  { layout, fileName, known }: TypeClues,
): AccountType | null {
  const asChecking = recogniser({ type: 'checking', currency });
  const asCard = recogniser({ type: 'credit', currency });
  const read = (as: Recogniser, row: SourceRow, inflow: boolean): Recognition =>
    as({ ...row, inflow });
  // Most of a card's rows are purchases, whichever way round the file was read.
  const outflows = rows.filter(({ amount }) => amount > 0);
  const inflows = rows.filter(({ amount }) => amount < 0);
  const [debits, credits] = (
    inflows.length > outflows.length ? [inflows, outflows] : [outflows, inflows]
  ).map((side) => spreadOf(side, SAMPLED_ROWS)) as [SourceRow[], SourceRow[]];

  const unmatched = known.filter(
    (row) =>
      row.trait === 'cardPayment' && row.amount > 0 && !row.transferPairId,
  );
  const isPaidIn = (row: SourceRow): boolean =>
    unmatched.some(
      ({ amount, date }) =>
        amount === Math.abs(row.amount) &&
        Math.abs(daysBetween(date, row.date)) <= PAYMENT_ARRIVES_WITHIN_DAYS,
    );
  const isThanked = (row: SourceRow): boolean =>
    read(asChecking, row, true).trait === 'cardPayment';
  if (credits.some((row) => isThanked(row) || isPaidIn(row))) return 'credit';

  const isWage = (row: SourceRow): boolean =>
    read(asChecking, row, true).category === 'income';
  const isFromCurrentAccount = (row: SourceRow): boolean => {
    const { category, trait } = read(asChecking, row, false);
    return (
      category === 'housing' || trait === 'savings' || trait === 'cardPayment'
    );
  };
  const paid = spreadOf(inflows, SAMPLED_ROWS);
  if (paid.some(isWage) || debits.some(isFromCurrentAccount)) return 'checking';

  // Without a wage, "payment received" pays off a card. A transfer may just as well feed a current account.
  const isPayment = (row: SourceRow): boolean =>
    read(asCard, row, true).trait === 'cardPayment';
  const isTransfer = (row: SourceRow): boolean =>
    read(asChecking, row, true).category === 'transfer' ||
    read(recogniser({ type: 'savings', currency }), row, true).trait ===
      'savings';
  // A wallet calls every row a payment, whichever way it goes.
  if (debits.filter(isPayment).length * 2 > debits.length) return 'checking';
  if (credits.some((row) => isPayment(row) && !isTransfer(row)))
    return 'credit';
  const mayBeCard =
    layout.outflow === 'positive' ||
    NAMES_CARD.test(fileName) ||
    unmatched.some(({ isTransfer }) => !isTransfer);
  return mayBeCard ? null : 'checking';
}

import { daysBetween } from '@finance-habit/core/calendar';
import type {
  LedgerRow,
  SourceAccount,
  SourceRow,
} from '@finance-habit/core/intake';
import { categoryIs, type AccountType } from '@finance-habit/core/ledger';
import { recogniser, type Recognition } from '@finance-habit/core/merchants';
import type { Layout } from '../../banks/statements';
import { spreadOf } from '../../banks/statements/values/tally';

const SAMPLED_ROWS = 100;
const PAYMENT_ARRIVES_WITHIN_DAYS = 4;
const NAMES_CARD =
  /(^|[^a-z])(credit ?card|card|visa|mastercard|amex|tarjeta|kreditkarte|carte)/i;

type Reader = (row: SourceRow) => Recognition;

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
  const reader = (type: AccountType, inflow: boolean): Reader => {
    const recognise = recogniser({ type, currency });
    return (row) => recognise({ ...row, inflow });
  };
  const asSpent = reader('checking', false);
  const asReceived = reader('checking', true);
  const asOnCard = reader('credit', true);
  const asSaved = reader('savings', true);
  const outflows = rows.filter(({ amount }) => amount > 0);
  const inflows = rows.filter(({ amount }) => amount < 0);
  // Most of a card's rows are purchases, whichever way round the file was read.
  const isTurned = inflows.length > outflows.length;
  const debits = spreadOf(isTurned ? inflows : outflows, SAMPLED_ROWS);
  const credits = spreadOf(isTurned ? outflows : inflows, SAMPLED_ROWS);
  const isPurchase = (row: SourceRow): boolean =>
    !categoryIs(asSpent(row).category, 'mayBeIncome') &&
    !categoryIs(asSpent(row).category, 'move');
  if (isTurned && !debits.some(isPurchase)) return 'checking';

  const unmatched = known.filter(
    (row) =>
      row.trait === 'cardPayment' && row.amount > 0 && !row.transferPairId,
  );
  const paysOffCard = (row: SourceRow): boolean =>
    asReceived(row).trait === 'cardPayment' ||
    unmatched.some(
      ({ amount, date }) =>
        amount === Math.abs(row.amount) &&
        Math.abs(daysBetween(date, row.date)) <= PAYMENT_ARRIVES_WITHIN_DAYS,
    );
  const isWage = (row: SourceRow): boolean =>
    asReceived(row).category === 'income';
  const hasWage = (isTurned ? debits : credits).some(isWage);
  if (!hasWage && credits.some(paysOffCard)) return 'credit';

  const isPayment = (row: SourceRow): boolean =>
    asOnCard(row).trait === 'cardPayment';
  const needsCurrentAccount = (row: SourceRow): boolean => {
    const { category, trait } = asSpent(row);
    return (
      category === 'housing' || trait === 'savings' || trait === 'cardPayment'
    );
  };
  // A wallet calls every row a payment, whichever way it goes.
  const isWallet = debits.filter(isPayment).length * 2 > debits.length;
  if (hasWage || isWallet || debits.some(needsCurrentAccount))
    return 'checking';

  // Without a wage, "payment received" pays off a card. A transfer may just as well feed a current account.
  const payments = credits.filter(
    (row) => isPayment(row) && asSaved(row).trait !== 'savings',
  );
  if (payments.some((row) => asReceived(row).category !== 'transfer')) {
    return 'credit';
  }
  const mayBeCard =
    payments.length > 0 ||
    layout.outflow === 'positive' ||
    NAMES_CARD.test([fileName, ...layout.headers].join(' ')) ||
    unmatched.some(({ isTransfer }) => !isTransfer);
  return mayBeCard ? null : 'checking';
}

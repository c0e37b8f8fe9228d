import { monthOf } from '../calendar';
import { ruleFor } from '../intake/choices';
import type { LedgerRow, MerchantRules } from '../intake/ledger';
import { categoryIs, isCounted } from '../ledger';
import { areChosenSums, isRound } from './behaviour';

/** Of a typical month: one purchase this large decides the dial alone. */
const OUTSIZED_SHARE = 0.6;
/** Of a typical month: smaller round sums are top-ups and gift cards. */
const LARGE_SUM_SHARE = 0.08;
const MIN_CHOSEN_SUMS = 2;

/** Those of one payee's rows whose meaning only the member knows. */
export function unclearRows(
  payee: readonly LedgerRow[],
  rules: MerchantRules,
  typicalMonth: number,
): LedgerRow[] {
  const isDoubtful = (row: LedgerRow): boolean =>
    row.amount < 0 ||
    isUnnamed(row) ||
    row.amount >= typicalMonth * LARGE_SUM_SHARE;
  if (!payee.some(isDoubtful)) return [];
  const open = payee.filter((row) => isCounted(row) && !isAnswered(row, rules));
  const paid = payee.filter((row) => row.amount > 0);
  if (hidesMoves(paid, typicalMonth)) return open;
  return open.filter((row) =>
    row.amount > 0
      ? isUnnamed(row) || isOutsized(row, paid, typicalMonth)
      : isUnexplained(row, paid),
  );
}

function isAnswered(row: LedgerRow, rules: MerchantRules): boolean {
  return (
    row.userCategory !== null ||
    row.userTransfer !== null ||
    row.userAside !== undefined ||
    ruleFor(row, rules) !== null
  );
}

export function isUnnamed({ found }: LedgerRow): boolean {
  return found === 'other' || found === 'people';
}

/** A refund from somewhere that was never paid is only a guess. */
function isUnexplained(inflow: LedgerRow, paid: readonly LedgerRow[]): boolean {
  return inflow.category === 'refund'
    ? paid.every(isUnnamed)
    : isUnnamed(inflow) || inflow.found === 'cash';
}

/** A name can suggest a trade by chance. Shops do not charge large round sums again and again. */
function hidesMoves(paid: readonly LedgerRow[], typicalMonth: number): boolean {
  const large = paid.filter(
    (row) =>
      row.amount >= typicalMonth * LARGE_SUM_SHARE &&
      isRound(row.amount) &&
      row.found !== 'cash' &&
      row.trait !== 'cardPayment',
  );
  return large.length >= MIN_CHOSEN_SUMS && areChosenSums(paid);
}

/** Far above anything that this payee got in another month. A history's first rent is no surprise. */
function isOutsized(
  row: LedgerRow,
  paid: readonly LedgerRow[],
  typicalMonth: number,
): boolean {
  const usual = categoryIs(row.found, 'bill') ? 1 : OUTSIZED_SHARE;
  const share = isRound(row.amount) ? usual / 2 : usual;
  return (
    row.amount >= typicalMonth * share &&
    row.found !== 'cash' &&
    row.trait !== 'cardPayment' &&
    !paid.some(
      (other) =>
        other.amount * 2 > row.amount &&
        monthOf(other.date) !== monthOf(row.date),
    )
  );
}

import { dayNumber } from '../calendar';
import { categoryIs, groupBy } from '../ledger';
import { chosenAsTransfer } from './choices';
import type { Ledger, LedgerRow } from './ledger';
import { Matching, nearestOffset } from './matching';

const PAIR_WITHIN_DAYS = 4;
const PAYS_BILL =
  /(?<!card )\b(e?payment|paymnt|pymt|pmt|autopay|direct debit)\b/i;

/** From each leg of a move between two linked accounts to its other leg. */
export function pairTransfers(
  { accounts, rows, merchantRules }: Ledger,
  cardIds: ReadonlySet<string>,
): Map<LedgerRow, LedgerRow> {
  const pairs = new Map<LedgerRow, LedgerRow>();
  if (accounts.length < 2) return pairs;

  const isWorded = (row: LedgerRow): boolean =>
    chosenAsTransfer(row, merchantRules) ??
    (categoryIs(row.found, 'move') ||
      row.trait === 'cardPayment' ||
      row.trait === 'transferWording');
  // A purchase or a wage that happens to have the same amount is no leg.
  const mayBeLeg = (row: LedgerRow): boolean =>
    isWorded(row) ||
    (chosenAsTransfer(row, merchantRules) === null &&
      (row.found === 'other' || row.found === 'people') &&
      !(row.amount > 0 && cardIds.has(row.accountId)));

  // A shop's own card is paid under the shop's name.
  const mayPayCard = (row: LedgerRow): boolean =>
    !cardIds.has(row.accountId) &&
    chosenAsTransfer(row, merchantRules) === null &&
    (row.found === 'shopping' || row.found === 'groceries') &&
    PAYS_BILL.test(row.description);

  const inflows = groupBy(
    rows.filter((row) => row.amount < 0 && mayBeLeg(row)),
    (row): number => -row.amount,
  );
  const outflows = groupBy(
    rows.filter(
      (row) => inflows.has(row.amount) && (mayBeLeg(row) || mayPayCard(row)),
    ),
    (row): number => row.amount,
  );
  for (const [amount, sent] of outflows) {
    const matching = new Matching(inflows.get(amount) ?? [], sent);
    const nearby = {
      keyOf: (row: LedgerRow) => dayNumber(row.date),
      attempts: 2 * PAIR_WITHIN_DAYS + 1,
      lookUp: (row: LedgerRow, attempt: number) =>
        dayNumber(row.date) + nearestOffset(attempt),
    };
    matching.apply({
      ...nearby,
      known: isWorded,
      arriving: isWorded,
      accepts: crossesAccounts,
    });
    matching.apply({
      ...nearby,
      arriving: mayBeLeg,
      accepts: (a, b) => crossesAccounts(a, b) && (isWorded(a) || isWorded(b)),
    });
    matching.apply({
      ...nearby,
      known: (row) => row.trait === 'cardPayment',
      accepts: crossesAccounts,
    });
    for (const [a, b] of matching.pairs) pairs.set(a, b).set(b, a);
  }
  return pairs;
}

function crossesAccounts(a: LedgerRow, b: LedgerRow): boolean {
  return a.accountId !== b.accountId && a.currency === b.currency;
}

import { addDays, dayNumber, touches } from '../calendar';
import { groupBy } from '../ledger';
import type { Ledger, LedgerRow } from './ledger';
import { Matching } from './matching';

const WALLET =
  /\b(paypal|pp ?\*|venmo|cash ?app|apple cash|mercado ?pago|paytm|alipay|wechat|amazon pay|crv ?\*)/i;
/** The bank books it from a day before the wallet does to five days after. */
const MOST_DAYS_LATER = 5;
const DAYS_LATER = [0, 1, 2, 3, 4, MOST_DAYS_LATER, -1];
/** An account is that wallet when it lists most of what the bank paid through it. A few equal amounts are chance. */
const LEAST_LISTED_SHARE = 0.6;

export function walletIn({ description }: LedgerRow): string | undefined {
  return WALLET.exec(description)?.[1]?.toLowerCase().replace(' ', '');
}

/**
 * From each bank or card row that only funded a wallet's payment to the wallet's own row, which names the shop.
 * `pairs` are the transfers already found: a top-up funds no one payment.
 */
export function walletFundings(
  { accounts, rows }: Ledger,
  pairs: ReadonlyMap<LedgerRow, LedgerRow>,
): Map<LedgerRow, LedgerRow> {
  const fundings = new Map<LedgerRow, LedgerRow>();
  if (accounts.length < 2) return fundings;
  const unpaired = rows.filter((row) => !pairs.has(row));
  const byWallet = groupBy(unpaired.filter(walletIn), walletIn);
  for (const [wallet, through] of byWallet) {
    const amounts = new Set(through.map((row) => row.amount));
    const alike = groupBy(
      unpaired.filter(
        (row) => amounts.has(row.amount) && walletIn(row) !== wallet,
      ),
      (row) => row.accountId,
    );
    for (const { id, type, currency, coverage } of accounts) {
      const own = alike.get(id);
      if (type === 'credit' || !own) continue;
      const funding = through.filter(
        (row) =>
          row.accountId !== id &&
          row.currency === currency &&
          touches(coverage, {
            from: addDays(row.date, -MOST_DAYS_LATER),
            to: row.date,
          }),
      );
      const needed = funding.length * LEAST_LISTED_SHARE;
      if (own.length < needed) continue;
      const matching = new Matching(own, funding);
      const listed = matching.apply({
        keyOf: (row) => `${row.amount} ${dayNumber(row.date)}`,
        attempts: DAYS_LATER.length,
        lookUp: (row, attempt) =>
          `${row.amount} ${dayNumber(row.date) - (DAYS_LATER[attempt] ?? 0)}`,
      });
      if (listed < needed) continue;
      for (const [row, funded] of matching.pairs) fundings.set(funded, row);
    }
  }
  return fundings;
}

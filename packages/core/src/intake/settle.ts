import type { Category } from '../ledger';
import { linkedCardTest } from './cardPayments';
import { chosenAsTransfer, ruleFor } from './choices';
import type { Ledger, LedgerRow } from './ledger';
import { findRefunds } from './refunds';
import { pairTransfers } from './transferPairs';

/**
 * Works out everything about a row that depends on other rows, on coverage or on the member's rules.
 * It starts from the facts each time, so the order in which they arrived leaves no trace.
 */
export function settle(ledger: Ledger): Ledger {
  const { accounts, merchantRules } = ledger;
  const cards = accounts.filter((account) => account.type === 'credit');
  const cardIds = new Set(cards.map((card) => card.id));
  const pairs = pairTransfers(ledger, cardIds);
  const refunds = findRefunds(ledger.rows);
  const paysLinkedCard = linkedCardTest(cards);

  const rows = ledger.rows.map((row) => {
    const otherLeg = pairs.get(row);
    const paysCard = row.trait === 'cardPayment' && row.amount > 0;
    const looksLikeTransfer =
      (paysCard && paysLinkedCard(row, otherLeg)) ||
      otherLeg !== undefined ||
      row.found === 'transfer';
    const isTransfer =
      chosenAsTransfer(row, merchantRules) ?? looksLikeTransfer;
    const givesBack =
      row.amount < 0 && (refunds.has(row) || cardIds.has(row.accountId));
    const rule = ruleFor(row, merchantRules);
    const category = isTransfer
      ? 'transfer'
      : rule && rule !== 'transfer'
        ? rule
        : ownCategory(row, givesBack);
    const transferPairId = otherLeg?.id ?? null;
    const refundOfId =
      category === 'refund' ? (refunds.get(row)?.id ?? null) : null;
    return row.isTransfer === isTransfer &&
      row.category === category &&
      row.transferPairId === transferPairId &&
      row.refundOfId === refundOfId
      ? row
      : { ...row, isTransfer, category, transferPairId, refundOfId };
  });
  return { ...ledger, rows };
}

/** As `settle`, after a change to `touched` alone. Legs have equal amounts, so few other rows can change. */
export function settleAround(
  ledger: Ledger,
  touched: readonly LedgerRow[],
): Ledger {
  const amounts = new Set(touched.map((row) => Math.abs(row.amount)));
  const affected = ledger.rows.filter((row) =>
    amounts.has(Math.abs(row.amount)),
  );
  // One card payment's pair decides about later payments of any amount.
  if (affected.some((row) => row.trait === 'cardPayment'))
    return settle(ledger);

  // An inflow is told from a refund by its merchant's purchases.
  const payers = new Set(
    affected.filter((row) => row.amount < 0).map((row) => row.merchantKey),
  );
  const places: number[] = [];
  const scope = ledger.rows.filter((row, place) => {
    const matters =
      amounts.has(Math.abs(row.amount)) ||
      (payers.size > 0 && payers.has(row.merchantKey));
    if (matters) places.push(place);
    return matters;
  });
  const rows = ledger.rows.slice();
  for (const [at, row] of settle({ ...ledger, rows: scope }).rows.entries()) {
    if (amounts.has(Math.abs(row.amount))) rows[places[at] as number] = row;
  }
  return { ...ledger, rows };
}

function ownCategory(row: LedgerRow, givesBack: boolean): Category {
  if (row.found !== 'transfer' && row.found !== 'other') return row.found;
  if (row.amount >= 0) return 'other';
  return givesBack ? 'refund' : 'income';
}

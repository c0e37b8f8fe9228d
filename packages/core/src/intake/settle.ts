import { categoryIs, categoryOf, type Category } from '../ledger';
import { linkedCardTest } from './cardPayments';
import { chosenAsTransfer, ruleFor } from './choices';
import type { Ledger, LedgerRow } from './ledger';
import { findRefunds, returnedInFull } from './refunds';
import { pairTransfers } from './transferPairs';
import { walletFundings, walletIn } from './wallets';

/**
 * Works out everything about a row that depends on other rows, on coverage or on the member's rules.
 * It starts from the facts each time, so the order in which they arrived leaves no trace.
 */
export function settle(ledger: Ledger): Ledger {
  const { accounts, merchantRules } = ledger;
  const cards = accounts.filter((account) => account.type === 'credit');
  const cardIds = new Set(cards.map((card) => card.id));
  const pairs = pairTransfers(ledger, cardIds);
  const fundings = walletFundings(ledger, pairs);
  const refunds = findRefunds(ledger.rows.filter((row) => !fundings.has(row)));
  const paysLinkedCard = linkedCardTest(cards);

  const sorted = ledger.rows.map((row) => {
    const otherLeg = pairs.get(row) ?? fundings.get(row);
    const paysCard = row.trait === 'cardPayment' && row.amount > 0;
    const looksLikeTransfer =
      (paysCard && paysLinkedCard(row, otherLeg)) ||
      otherLeg !== undefined ||
      categoryIs(row.found, 'move');
    const isTransfer =
      chosenAsTransfer(row, merchantRules) ?? looksLikeTransfer;
    const givesBack =
      row.amount < 0 && (refunds.has(row) || cardIds.has(row.accountId));
    const known = ruleFor(row, merchantRules) ?? row.found;
    const category = categoryOf({
      isTransfer,
      userCategory: null,
      category: isTransfer ? known : ownCategory(row, known, givesBack),
    });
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
  const returned = returnedInFull(sorted);
  const rows = sorted.map((row) =>
    named(
      setAside(row, returned.has(row)),
      merchantRules.get(row.merchantKey)?.name,
    ),
  );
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
  // One card payment's pair decides about later payments of any amount, and a wallet is known by all its rows.
  if (affected.some((row) => row.trait === 'cardPayment' || walletIn(row))) {
    return settle(ledger);
  }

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

/** For a row that is no transfer, whatever its wording or its merchant's rule says. */
function ownCategory(
  row: LedgerRow,
  known: Category,
  givesBack: boolean,
): Category {
  const category = categoryIs(known, 'move') ? row.found : known;
  if (!categoryIs(category, 'move') && category !== 'other') return category;
  if (row.amount >= 0) return 'other';
  return givesBack ? 'refund' : 'income';
}

function setAside(row: LedgerRow, isReturned: boolean): LedgerRow {
  const isOneOff = row.userAside === 'oneOff' && !row.isTransfer;
  const excludedAs = isReturned ? 'returned' : isOneOff ? 'oneOff' : undefined;
  const excluded = row.userAside === 'excluded' || excludedAs !== undefined;
  return row.excluded === excluded && row.excludedAs === excludedAs
    ? row
    : { ...row, excluded, excludedAs };
}

function named(row: LedgerRow, name: string | undefined): LedgerRow {
  const { foundName, merchantName } = row;
  if (name === undefined) {
    return foundName === undefined
      ? row
      : { ...row, merchantName: foundName, foundName: undefined };
  }
  return name === merchantName
    ? row
    : {
        ...row,
        merchantName: name,
        foundName: foundName ?? merchantName ?? '',
      };
}

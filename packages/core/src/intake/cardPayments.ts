import { coversDay } from '../calendar';
import type { Account } from '../ledger';
// Not through the index, which would put the brand list in the app.
import { cardNamedIn } from '../merchants/cards';
import { wordsOf } from '../merchants/words';
import type { LedgerRow } from './ledger';

/**
 * Answers, for card payments taken oldest first, whether each went to a linked card whose
 * history covers it. Only then are the purchases behind it counted already.
 */
export function linkedCardTest(
  cards: readonly Account[],
): (payment: LedgerRow, otherLeg: LedgerRow | undefined) => boolean {
  const pairedBefore = new Map<string, string>();
  return (payment, otherLeg) => {
    if (otherLeg) {
      pairedBefore.set(payment.merchantKey, otherLeg.accountId);
      return true;
    }
    return cards.some(
      (card) =>
        card.currency === payment.currency &&
        coversDay(card.coverage, payment.date) &&
        mayName(payment, card, pairedBefore.get(payment.merchantKey)),
    );
  };
}

function mayName(
  payment: LedgerRow,
  card: Account,
  pairedCardId: string | undefined,
): boolean {
  const { ending, issuer } = cardNamedIn(payment.description);
  if (ending && card.mask) return ending === card.mask;
  if (!ending && issuer.length === 0) return true;
  const name = wordsOf(card.name);
  return pairedCardId === card.id || issuer.some((word) => name.includes(word));
}

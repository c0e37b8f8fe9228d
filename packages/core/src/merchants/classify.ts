import type { AccountType, Category, Trait } from '../ledger';
import type { Cue } from './fileHints';
import type { Identity } from './identify';
import type { Kind } from './kind';
import type { Payee } from './payee';
import { wordSet } from './words';

const CARD_WORDS = wordSet('card visa mastercard');
/** Banks coin their accounts' names from these. */
const SAVINGS_PRODUCT = /sav(ings|er)$/;

export interface Evidence extends Identity {
  payee: Payee;
  cues: readonly Cue[];
  /** The file's own category. */
  filed: Kind | undefined;
  accountType: AccountType;
}

export interface Verdict {
  category: Category;
  trait: Trait | null;
}

const plain = (category: Category): Verdict => ({ category, trait: null });
const SAVINGS: Verdict = { category: 'transfer', trait: 'savings' };
const INVESTING: Verdict = { category: 'investing', trait: 'savings' };
const CARD_PAID: Verdict = { category: 'transfer', trait: 'cardPayment' };
/** Spending, until the ledger finds the card among the linked accounts. */
const PAYS_CARD: Verdict = { category: 'debt', trait: 'cardPayment' };

export function classifyOutflow(evidence: Evidence): Verdict {
  const { cues, filed, kind, brand, payee, accountType } = evidence;
  const marked = markedMove(filed);
  if (marked) return marked;
  if (cues.includes('fee') && (!filed || filed === 'fees')) {
    // A landlord's "service charge" and a gym's "monthly fee" are not the bank's.
    const isOwnFee =
      kind && /^(housing|health|education|childcare)$/.test(kind);
    if (!isOwnFee) return plain('fees');
  }
  const isCharge = cues.includes('interest') || /^fees?$/.test(lastWord(payee));
  if (isCharge && !filed && (!kind || kind === 'card')) {
    return plain('fees');
  }
  if (accountType !== 'credit' && paysCard(evidence)) return PAYS_CARD;
  const move = ownMove(evidence);
  if (move) return move;
  if (!filed && cues.includes('cash') && !cues.includes('purchase')) {
    return plain('cash');
  }
  const found = finer(filed, kind);
  if (found === 'taxi') return { category: 'transport', trait: 'taxi' };
  if (found === 'card') return plain('debt');
  if (found && found !== 'people' && found !== 'savings') return plain(found);
  return unexplained(found === 'people', cues, brand !== undefined);
}

export function classifyInflow(evidence: Evidence): Verdict {
  const { cues, filed, kind, brand, accountType } = evidence;
  const has = (cue: Cue): boolean => cues.includes(cue);
  if (filed === 'income' || filed === 'refund') return plain(filed);
  const marked = markedMove(filed);
  if (marked) return marked;
  if (has('pay') && accountType !== 'credit') return plain('income');
  if (has('refund')) return plain('refund');
  if (has('interest')) return plain('income');
  const isPayment =
    has('payment') ||
    has('transfer') ||
    has('ownAccount') ||
    has('fromOwnAccount');
  if (
    has('thanks') ||
    filed === 'card' ||
    (accountType === 'credit' &&
      (isPayment || has('creditCard')) &&
      (!brand || kind === 'card') &&
      !has('purchase'))
  ) {
    return CARD_PAID;
  }
  const move = ownMove(evidence);
  if (move) return move;
  if (has('fromOwnAccount')) return plain('transfer');
  if (has('loan')) return { category: 'debt', trait: 'loan' };
  const isPerson = (filed ?? kind) === 'people';
  if (!isPerson && !has('cash') && (filed || has('purchase'))) {
    return plain('refund');
  }
  return unexplained(isPerson, cues, brand !== undefined);
}

// The file's category wins, except where ours is a finer part of it.
function finer(
  filed: Kind | undefined,
  kind: Kind | undefined,
): Kind | undefined {
  const refines =
    (filed === 'dining' && kind === 'coffee') ||
    ((filed === 'transport' || filed === 'travel') && kind === 'taxi');
  const suitsOutflow = filed !== 'income' && filed !== 'refund';
  return filed && suitsOutflow && !refines ? filed : kind;
}

function paysCard({ cues, filed, kind, payee }: Evidence): boolean {
  if (filed === 'card') return true;
  if (kind === 'card') return true;
  if (cues.includes('purchase')) return false;
  if (cues.includes('creditCard')) return !kind || cues.includes('payment');
  const isNamedCard = CARD_WORDS.has(lastWord(payee));
  return (
    !kind &&
    isNamedCard &&
    (cues.includes('payment') || cues.includes('transfer'))
  );
}

function lastWord({ tokens, from, to }: Payee): string {
  return to > from ? (tokens[to - 1]?.word ?? '') : '';
}

/** The file is believed, whatever the text suggests: a pot may be called "Holiday" or "Bonus". */
function markedMove(filed: Kind | undefined): Verdict | null {
  if (filed === 'savings') return SAVINGS;
  if (filed === 'investing') return INVESTING;
  return filed === 'transfer' ? plain('transfer') : null;
}

function ownMove(evidence: Evidence): Verdict | null {
  const { cues, kind, payee, accountType } = evidence;
  if (kind === 'investing') return INVESTING;
  // "Roundup Grill" is a restaurant, and "transfer from checking, rent" is rent.
  if (kind && kind !== 'people') return null;
  const isTransfer = cues.includes('transfer');
  const isAlone = payee.to - payee.from === 1 && !cues.includes('purchase');
  if (
    cues.includes('savings') ||
    (cues.includes('saving') && (isTransfer || isAlone)) ||
    (isTransfer && payee.tokens.some(({ word }) => SAVINGS_PRODUCT.test(word)))
  ) {
    return SAVINGS;
  }
  if (kind === 'people') return null;
  if (cues.includes('ownAccount')) return plain('transfer');
  return accountType === 'savings' && isTransfer ? SAVINGS : null;
}

function unexplained(
  isPerson: boolean,
  cues: readonly Cue[],
  isBrand: boolean,
): Verdict {
  const isWorded =
    !isBrand &&
    !cues.includes('purchase') &&
    (cues.includes('transfer') || cues.includes('payment'));
  return {
    category: isPerson ? 'people' : 'other',
    trait: isWorded ? 'transferWording' : null,
  };
}

import type { AccountType } from '@finance-habit/core/ledger';
import { fold } from '../values/text';
import { namesBalance, wholeFigureKindOf } from './figures';
import { exactly, holding } from './list';

export type Status = 'posted' | 'pending' | 'void';

const PENDING =
  holding(`pending, pend, authori[sz]ed, authori[sz]ations?, hold, processing, in progress, uncleared, unposted, unbilled, not (yet )?(booked|posted), reserv*,
  pendiente, pendente, en attente, en cours, a venir, in attesa, in sospeso, non contabilizzato, vorgemerkt*, offen, ausstehend, in behandeling, prel, venter, afventer, varaus,
  oczekuj*, blokada, blokace, в обработке, 未確定, 处理中`);

const VOID =
  holding(`declined, denied, reverted, failed, failure, cancell?ed, rejected, void, voided, expired, removed, scheduled,
  rechazad[oa], cancelad[oa], anulad[oa], denegad[oa], recusad[oa], fallid[oa], refusee?, annulee?, rejetee?, echouee?, rifiutat[oa], annullat[oa],
  abgelehnt, storniert, fehlgeschlagen, geweigerd, geannuleerd, mislukt, odrzucon*, anulowan*, zamitnut*, отклон*, отмен*, 交易关闭, 失败, 취소`);

export function statusOf(cell: string): Status {
  const folded = fold(cell);
  if (VOID.test(folded)) return 'void';
  return PENDING.test(folded) ? 'pending' : 'posted';
}

const RESERVATION = holding('(?<!pre )authori[sz]ation$, ^memo$');

/** For a row's type or flag. */
export function isReservation(cell: string): boolean {
  return RESERVATION.test(fold(cell));
}

// The whole description must match, apart from a date or an amount: "New Balance" and "Total" are shops.
const DATE_TAIL =
  '(?: (?:as|of|at|on|per|am|vom|au|al|em|a|den|[a-z]{3}|\\d+))*';

const OPENING = exactly(
  `(opening|beginning|starting|start|initial|previous|prior|old)( ledger| statement| account)? balance, (balance )?brought forward, balance (forward|b f|b fwd|from previous statement), b f,
  saldo (anterior|inicial|iniziale|precedente|pocz.tkowe|initial), (ancien solde|solde (initial|precedent|anterieur|d ouverture)),
  anfangssaldo, anfangsbestand, alter (kontostand|saldo), saldovortrag, beginsaldo, (ingaende|inngaende) (saldo|balans), alkusaldo, algsaldo, sakuma atlikums, likutis pradziai, po..te.n. z.statek, nyito egyenleg, devir, dev(ir|reden) bakiye*, saldo awal,
  входящии остаток, 繰越, 前月繰越, 期初余额`,
  DATE_TAIL,
);

const CLOSING = exactly(
  `(closing|ending|end|final|daily|current|available|ledger|statement|end of day)( ledger| statement| account)? bal(ance)?, balance, (balance )?carried forward, balance (c f|c fwd), c f,
  s ?a ?l ?d ?o, sdo( [a-z]+)+, saldo (final|finale|actual|atual|do dia|del dia|total|total disponivel dia|disponivel|disponible|contabile|ko.cowe|akhir), (nouveau solde|solde( final| de cloture)?),
  endsaldo, schlusssaldo, endbestand, (neuer )?kontostand, neuer saldo, tagessaldo, eindsaldo, utgaende (saldo|balans), loppu?saldo, beigu atlikums, likutis pabaigai, kone.n. z.statek, zaro egyenleg, исходящии остаток, 期末余额`,
  DATE_TAIL,
);

const TURNOVER = exactly(
  'total (debits|credits|withdrawals|deposits|in|out), ((debit|credit) )?turnover, kaive, apgrozijums, apyvarta',
);

const LONGEST_BALANCE_LABEL = 60;
// Every row is tested, and nearly all fail this far cheaper pattern first.
const MAY_BE_BALANCE =
  /bal|s ?[ao] ?l ?d|^sdo |forward|stand|^[bc]\W?f|devir|bakiye|egyenleg|statek|atlikums|likutis|total |turnover|k.ive|apgroz|apyvarta|остаток|繰越|余额/i;

/** For a row that states a balance or a period's turnover, and moves no money. */
export function balanceRowKind(
  text: string,
): 'opening' | 'closing' | 'turnover' | null {
  if (text.length > LONGEST_BALANCE_LABEL || !MAY_BE_BALANCE.test(text))
    return null;
  const folded = fold(text);
  if (OPENING.test(folded)) return 'opening';
  if (TURNOVER.test(folded)) return 'turnover';
  if (CLOSING.test(folded)) return 'closing';
  const kind =
    folded.startsWith('new balance') || !namesBalance(folded)
      ? null
      : wholeFigureKindOf(text);
  return kind === 'opening' || kind === 'closing' ? kind : null;
}

const ACCOUNT_KINDS: [AccountType, RegExp][] = [
  [
    'savings',
    holding(
      'saving*, saver, isa, money ?(market|mrkt), ahorros?, poupanca, epargne, livret, risparmio, spar(konto|buch), tagesgeld*, spaar*, svgs',
    ),
  ],
  [
    'checking',
    holding(
      'checking, chequing, cheque, current, debit, everyday, bank, corriente, corrente, courant, giro*, betaalrekening, cacc',
    ),
  ],
  [
    'credit',
    holding(
      'credit, credit ?(card|line), c?card, visa, mastercard, amex, tarjeta, cartao, carte, kreditkarte',
    ),
  ],
  [
    'other',
    holding('other, loan, mortgage, brokerage, investment*, cash, oth'),
  ],
];

/** From an account's name, or a format's code for its type. */
export function accountTypeOf(name: string): AccountType | null {
  const folded = fold(name);
  if (/\bcredit card\b/.test(folded)) return 'credit';
  return ACCOUNT_KINDS.find(([, words]) => words.test(folded))?.[0] ?? null;
}

const YET_TO_COME = holding(
  'upcoming, scheduled, futur*, proxim*, agendad*, programad*, a venir, geplante*, kommande, kommende',
);

/** For the title of a list of payments. */
export function listsFuturePayments(title: string): boolean {
  return YET_TO_COME.test(fold(title));
}

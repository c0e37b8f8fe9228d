import { calendarMeaningOf } from '../values/calendarWords';
import { fold } from '../values/text';
import { holding } from './list';

/** What a label says of the figure beside it. `carried` passes from page to page, and `balance` may be either end. */
export type FigureKind =
  'opening' | 'closing' | 'carried' | 'balance' | 'total';

const BALANCE = holding(
  `balances?, bal, *saldo*, *saldi, solde, *kontostand, *bestand, balans, zustatek, zostatok, egyenleg, stanje, bakiye*, sold, baki, likutis, atlikums, so du,
  остаток, залишок, баланс, салдо, υπολοιπο, יתר*, *رصيد, 残高, 余额, 餘額, 結餘, 结余, 잔액, คงเหลือ`,
);
const EARLIER = holding(
  `previous, prior, last, anterior, precedente?, ancien, alter?, letzte*, vorig*, forrige, foregaende, tidligere, edellinen, edellisen, poprzedni*, predchozi*, elozo, onceki, sebelumnya, предыдущ*, 上期, 上月, 前月, 前回, 전월`,
);
const OPENING = holding(
  `opening, open, beginning, begin*, start*, initial, old, inicial, iniziale, ouverture, debut, anterieur, anfang*, eroffnung*, oud, ingaende, inngaende, primo, alku*, poczatkow*, pocatecni, pociatocny, nyito, pocetno, devir, devreden, awal, dau ky, פתיחה,
  входящ*, начал*, вхідн*, початок, 期初, 承前, 기초`,
);
const CLOSING = holding(
  `closing, close, ending, end*, final*, new, statement, outstanding, nuevo, novo, nuovo, cierre, corte, nouveau, fermeture, cloture, fin, neuer?, schluss*, eind*, nieuw*, utgaende, ultimo, loppu*, koncow*, konecny, zaro, kapanis, akhir, cuoi ky, סגירה,
  исходящ*, конец, вихідн*, кінець, 期末, 本期, 기말`,
);
const CARRIED = holding(
  `(brought|carried|balance) (forward|fwd), [bc] (f|fwd), *ubertrag, *vortrag, zwischensaldo, report, a reporter, reporte, riporto, suma y sigue, transporte?, 繰越`,
);
const BILL = holding(
  'statement, bill, invoice, month, f[a]?[ck]?tura*, facture, *rechnung, afschrift, *utskrift, *utdrag, *auszug, lasku*, extracto, estratto, releve, 账单',
);
const PAYMENT = holding(
  'pay*, paid, pago*, pagamento*, paiement, reglement, *zahlung*, *betal*, *maksu, splata, interest, juros, *zins*, fees?, 还款, 利息',
);
const OWED = holding(
  `total (amount )?(dues?|payable|outstanding), amount (due|owed), total a pagar, total (da|desta) fatura, montant du, zu zahlen*, te betalen, att betala, 应还款?金额, 請求金額`,
);
/** Figures that are named like a balance and that the rows don't lead to. */
const BESIDE_THE_POINT = holding(
  `avail*, dispon*, verfugbar*, average, avg, medio, promedio, moyen, minim*, lowest, highest, limit*, subject, transfers?, points?, rewards?, miles, overdraft, доступн*, 可用, 最低, 积分`,
);
const TOTAL = holding(
  `(sub ?|grand )?totals?, sum, summary, net, turnover, totale?s?, totaux, totais, totaal, totalt, *summe, gesamt*, summa, suma, razem, celkem, osszesen, yhteensa, i alt, toplam, итого, всего, 合計, 合计, 합계`,
);

export function isTotalLabel(text: string): boolean {
  return TOTAL.test(fold(text));
}

export function namesBalance(folded: string): boolean {
  return BALANCE.test(folded);
}

/** A card's first row may bring over what the bill before it left owing. */
function isEarlierBill(folded: string): boolean {
  return (
    EARLIER.test(folded) &&
    (BALANCE.test(folded) || BILL.test(folded)) &&
    !PAYMENT.test(folded)
  );
}

/** Looser than `balanceRowKind`, since a figure counts only where the rows add up to it. */
export function figureKindOf(label: string): FigureKind | null {
  // Some labels are spaced out, letter by letter.
  const folded = fold(label).replace(/^(\S )+\S$/, (spaced) =>
    spaced.replaceAll(' ', ''),
  );
  if (/^(avail|dispon|доступн).* \d\d \d\d/.test(folded)) return 'balance';
  if (BESIDE_THE_POINT.test(folded)) return null;
  if (
    BALANCE.test(folded) &&
    (OPENING.test(folded) || EARLIER.test(folded)) &&
    !/new|nouveau/.test(folded)
  )
    return 'opening';
  if (isEarlierBill(folded)) return 'opening';
  if (CARRIED.test(folded)) return 'carried';
  if (BALANCE.test(folded)) return CLOSING.test(folded) ? 'closing' : 'balance';
  if (OWED.test(folded)) return 'balance';
  return TOTAL.test(folded) ? 'total' : null;
}

const LEAST_PAYMENT = holding(
  'min(imum)? (\\w+ )?(payment|due|amount), pago minimo, pagamento minimo, paiement minim*, mindest(betrag|zahlung|rate), minimalna splata, минимальныи платеж, 最低还款, 最低應繳',
);
const CARD_TERMS = holding(
  'credit (limit|line), due date, limite*, *kreditlimit, verfugungsrahmen, vencimi?ento, лимит, 额度, 額度',
);

export function speaksOfCard(texts: readonly string[]): boolean {
  const folded = texts.map(fold);
  return [LEAST_PAYMENT, CARD_TERMS].every((words) =>
    folded.some((text) => words.test(text)),
  );
}

const FILLER = holding(
  'account, ledger, favo*, deres, owed, owing, skyldig*, belop*, betrag, bedrag, importe, montant, valor, contab*, comptable, cuenta, conta, compte, euros?, period*, page, this, from, amount, transactions?, credit*, debit*, deposits?, withdrawals?, blatt, seite, konto*',
);
const LABEL_WORDS = new RegExp(
  [CARRIED, OWED, BALANCE, EARLIER, OPENING, CLOSING, BILL, TOTAL, FILLER]
    .map(({ source }) => source)
    .join('|'),
);

/** For a row's description, which must hold nothing else: "New Balance Outlet" and "Total Access" are shops. */
export function wholeFigureKindOf(description: string): FigureKind | null {
  const kind = figureKindOf(description);
  let rest = kind ? fold(description) : '';
  while (LABEL_WORDS.test(rest)) rest = rest.replace(LABEL_WORDS, ' ');
  const words = rest.match(/\p{L}{4,}/gu) ?? [];
  return words.every((word) => calendarMeaningOf(word) !== undefined)
    ? kind
    : null;
}

import { fold } from '../values/text';
import { exactly, holding } from './list';

export type Direction = 'out' | 'in';

const OUT_MARK = exactly('dr, db, d, s, dbit, debit, od, af');
const IN_MARK = exactly('cr, c, h, crdt, credit, bij');

/** For the letters beside an amount, as in "12.50 CR". */
export function directionOfMark(word: string): Direction | null {
  const mark = word.toLowerCase();
  if (OUT_MARK.test(mark)) return 'out';
  return IN_MARK.test(mark) ? 'in' : null;
}

/** Names for the two sides of an account, as column headings or as a flag on each row. */
export const OUT_SIDE = `debit, debits, debited, dr, out, outflow*, outgoing*, withdraw*, expense*, spent, spend, spending, charge, charges,
  debet*, debito*, debe, cargo*, retiro*, egreso*, gasto*, salida*, saida*, despesa*, addebit*, uscit*, dare, depense*, sortie*, retrait*,
  soll, belastung*, lastschrift*, ausgang, ausgaben?, auszahlung*, af, uit, uttag, ut, ud, haevet, utgift*, otto, menot,
  obci..eni*, wydat*, wyp.at*, v.daj*, odchoz., isplat*, duguje, breme, terheles, kiadas, borc, c[iy]kan, c[iy]k[iy](s|th), keluar, ghi no,
  расход*, списани*, дебет, витрат*, χρεωση, חובה, مدين, 出金, 支出, 引出, 引き出, 払戻, 支払, 借, 출금, 찾으신, ถอน`;

export const IN_SIDE = `credit, credits, credited, cr, in, inflow*, incoming*, deposit*, income, received, receipts, lodgements?,
  credito*, haber, abono*, ingreso*, entrada*, receita*, accredit*, entrat*, avere, recette*, entree*, depots?,
  haben, gutschrift*, eingang, einnahmen?, einzahlung*, bij, kredit, insattning*, inn, ind, innskudd, indsat, inntekt*, pano, tulot,
  uznani*, wp.yw*, wp.at*, p..jem, p..jmy, p..choz., uplat*, potra.uje, dobro, jovairas, bevetel, alacak, giren, giri(s|th), masuk, ghi co,
  приход*, поступлени*, зачислени*, пополнени*, кредит, доход*, πιστωση, זכות, دائن, 入金, 收入, 収入, 存入, 預入, 預け入, 預り, 預かり, 贷, 입금, 맡기신, ฝาก`;

const OUT_FLAG = exactly(
  `${OUT_SIDE}, d, s, db, dbit, exp, money out, paid out, sent, д`,
);
const IN_FLAG = exactly(`${IN_SIDE}, c, h, k, crdt, money in, paid in, к`);

/** For a cell that says nothing but the direction. */
export function directionOfFlag(cell: string): Direction | null {
  if (cell === '-' || cell === '+') return cell === '-' ? 'out' : 'in';
  const flag = fold(cell);
  if (OUT_FLAG.test(flag)) return 'out';
  return IN_FLAG.test(flag) ? 'in' : null;
}

const NEUTRAL_FLAG = exactly('neutral, neutro, neutre');

/** For a flag which says that no money came or went, as on a conversion within a wallet. */
export function isNeutralFlag(cell: string): boolean {
  return NEUTRAL_FLAG.test(fold(cell));
}

const CARD_PAID =
  holding(`payment (received|thank)*, thank ?you, (autopay|automatic|online|mobile|internet|ach) (payment|pymt|pmt) (received|thank)*,
  pagamento recebido, su pago, pago recibido, paiement (recu|merci), zahlung erhalten`);

const COMES_IN =
  holding(`payroll, salary, wages?, paychecks?, ^income$, direct dep*, dir dep, deposit, interest (paid|earned|payment|credit), dividends?, refund*, reversal,
  returns?, cashback, reimburs*, transfer (from|in), received, incoming, (bank|direct|ach|giro) credit,
  nomina, salario, sueldo, abono, ingreso, deposito, devolucion, reembolso, estorno, recebid[oa], proventos, salaire, remboursement, recu, stipendio, accredito, rimborso,
  gehalt, lohn, *gutschrift, *erstattung, salaris, lon, lonn, palkka, wynagrodzenie, mzda, зарплата, 給与, 工资, 급여`);

const GOES_OUT =
  holding(`purchases?, sale, pos, atm, withdraw*, debit, fees?, charge, bill pay*, card payment, standing order, transfer (to|out), payment to, sent, outgoing,
  subscription, grocer*, ^shop(s|ping)$, dining, supermar*, restaurant*, cafe, coffee, pharmacy, fuel, parking,
  compra, retiro, saque, tarifa, comision, recibo, achat, prelevement, prlv, retrait, carte, prelievo, addebito,
  *lastschrift*, kartenzahlung, abbuchung, incasso, betaalautomaat, kortkop, varekjop`);

function isCardRepayment(folded: string): boolean {
  return CARD_PAID.test(folded);
}

/** What a row's wording suggests. One row can mislead, so callers count many or have no better sign. */
export function directionOfWording(
  text: string,
  isCard: boolean,
): Direction | null {
  const folded = fold(text);
  if (isCardRepayment(folded) || COMES_IN.test(folded)) return 'in';
  if (
    isCard &&
    /^(\w+ )?(payment|pymt|autopay|direct debit|pago|pagamento)( |$)/.test(
      folded,
    )
  )
    return 'in';
  return GOES_OUT.test(folded) ? 'out' : null;
}

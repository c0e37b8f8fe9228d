import { currencyOf } from '../values/currency';
import { fold } from '../values/text';
import {
  directionOfWording,
  IN_SIDE,
  OUT_SIDE,
  type Direction,
} from './directions';
import { exactly, holding } from './list';

const OUT = holding(OUT_SIDE);
const IN = holding(IN_SIDE.replace(' in,', ' in(?= ?$| [a-z]{1,3}$| amount),'));

const DATE =
  holding(`date*, *date, day, posted, booked, created, completed, settled, when, time ?stamp, *datum*, *dato, *dag, buchung, (?!uttag)*tag, valuta, wertstellung, fecha*, f (valor|operacion), dia, data*, *paiva*, pvm, kuupaev, dags*, *nap, kelt, tarih*, tanggal, tarikh, ngay,
  дата*, ημερομηνια, ημ νια, תאריך, *تاريخ, 日付, 日期, 日時, 年月日, 取引日, 利用日, 取扱日, 时间, 時間, 일자, 일시, 날짜, วันที่`);

const AMOUNT =
  holding(`amount*, *amount, amt, value, sum, total, net, gross, price, cost, *betrag*, umsatz, importe*, monto, cantidad, valor, montante, quantia, montant*, somme, importo, import, *bedrag, belopp, belop*, belob*, summa, suma*, maara, upphaed, kwota, ..stka, .iastka, objem, *osszeg*, iznos, znesek, tutar*, jumlah, nominal, mutasi, so tien,
  сумма, сума, ποσο, סכום, *مبلغ, 金額, 金额, 금액, จํานวนเงิน`);

/**
 * A heading takes the first role that fits, so "Value date" is no amount and "Account balance" no account.
 * A role is only a claim: the column's cells must bear it out.
 */
const ROLES = [
  [
    'balance',
    holding(
      `*balance*, bal, running total, *saldo*, *saldi, solde, *kontostand, disponible, zustatek, z.statek, zostatok, egyenleg, stanje, bakiye, sold, likutis, atlikums, stada, so du, остаток, залишок, баланс, υπολοιπο, יתרה, *رصيد, 残高, 余额, 餘額, 結餘, 잔액, คงเหลือ`,
    ),
  ],
  [
    'rate',
    holding(
      'rate, fx, exchange*, *kurs*, koers, taux, cambio, cotacao, arfolyam, курс, quantity, qty, shares, units, points, cashback, limit, vat, tax, mcc',
    ),
  ],
  [
    'fee',
    holding(
      '(?<!(after|excl|excluding) )fees?, commission*, comision*, gebuhr*, gebuehr*, kosten, frais, poplat*, prowizja, oplata, avgift, gebyr, комиссия, 手数料, 手续费',
    ),
  ],
  [
    'category',
    holding(
      '*categor*, *kategor*, class, rubrique, категория, 分类, カテゴリ, 大項目',
    ),
  ],
  [
    'status',
    holding(
      'status, state, pending, estado, situacao, statut, etat, stato, stav, info, статус, 状态, 狀態, 상태',
    ),
  ],
  [
    'currency',
    exactly(
      `((account|transaction|billing|payment|original|local|foreign|source|target|settlement|booking) )?(currency|curr|ccy|cur)( code)?, (\\w+ )?(*wahrung|*waehrung|w.hrung|moneda|divisa|moeda|devise|monnaie|munt|muntsoort|waluta|m.na|*devizanem*|penznem|valuutta|para birimi|валюта)( [^ ]+)?, 通貨, 币种, 幣別, 통화`,
    ),
  ],
  ['date', DATE],
  [
    'id',
    exactly(
      '((bank|transaction|trans|txn|tx|unique) ?)?id, fitid, id (transakce|transaccion|operace), identificador, transaktions id',
    ),
  ],
  [
    'reference',
    holding(
      `(check|cheque|chq|card|serial|slip|doc|document|ref|reference|receipt|transaction|sequence) (no|nr|num|number|id), check, cheque, sort code, bsb, bic, blz, swift, zip, post ?code, phone, documento, *referenz, mandat*, id, time, uhrzeit, hora, heure, address, city, country, card ?(member|holder), kaarthouder, url, emoji`,
    ),
  ],
  ['amount', AMOUNT],
  [
    'type',
    holding(
      `type*, typ, tipo*, tipus*, kind, code, mutatiesoort, *art, buchungstext, posting text, vorgang, rodzaj, *tyyppi, *laji, transaktionstyp, method, тип, 类型, 種別, 区分, 구분`,
    ),
  ],
  [
    'otherAccount',
    holding(
      `(counter ?party|partner|payee|payer|beneficiary|recipient|sender|contra|other party|to|from|destination|transfer) (account|iban|bank)*, iban (zahlungs|tegen|auftraggeber|empfanger)*, tegenrekening*, gegenkonto, rekening tegenpartij, partner szamla*`,
    ),
  ],
  [
    'payer',
    exactly(
      'payer( name)?, sender( name)?, source name, from, debtor( name)?, zahlungspflichtige( r|r)?, auftraggeber, absender, avsandare, avsender, afsender, maksaja, nadawca, ordenante, remitente',
    ),
  ],
  [
    'payee',
    holding(
      `payee, merchant*, vendor, counter ?party, other party, partner*, beneficiar*, recipient, ^to$, ^name$, (transaction|target) name, ^name of, receiver, store, *empfanger*, *empfaenger*, *empf.nger*, beg.e?nstigter, name zahlungs*, handler, comercio, establecimiento, estabelecimento, commercant, tiers, esercente, ^naam, handelaar, tegenpartij, mottagare, mottaker, modtager, ^namn$, ^navn$, saaja*, saajan, odbiorca, kontrahent*, n.zev proti*, obchodn*, получатель, контрагент, בית עסק, בית העסק, 店名, 利用先, 取引先, お店, 交易对方, 商户, 가맹점`,
    ),
  ],
  [
    'description',
    holding(
      `desc*, *description*, narrat*, particulars, details?, title, text, ^transactions?$, item, *beschreibung, verwendungszweck, *text, buchungsdetails, concepto, concepte, detalle*, detalhe*, movimiento, glosa, hist.rico, lancamento*, libell*, intitule, label, ^operation$, nature, causale, dettagli, operazione, omschrijving*, beskrivning, beskrivelse, tekst, rubrik, forklaring, selite, selgitus, opis, tytul*, popis, leiras, ac.klama, keterangan, detalii, noi dung, описание, назначение, опис, περιγραφη, ת.אור, פרטים, *بيان, *وصف, 摘要, 内容, 說明, 说明, 商品, 적요, 내용, รายการ`,
    ),
  ],
  // What members write themselves, and may change between two exports.
  [
    'note',
    holding(
      'notes?, (?<!transaction )remarks?, comments?, tags, labels, notiz, notas?, commentaire, комментарии, 備考, 备注, メモ, 메모',
    ),
  ],
  [
    'memo',
    holding(
      `memo, reference, reason, remarks?, message, purpose, information, vwz*, mitteilung*, observa*, referencia, communication, mededeling*, toelichting, meddelande, melding, viesti, zpr.va, pozn.mka, kozlemeny, reszletek`,
    ),
  ],
  [
    'account',
    holding(
      `account*, acct, a c, iban, product, *konto*, cuenta, conta, compte, conto, rekening*, tili*, rachunek, .islo u.tu, szamla*, счет, 口座, 账户, 계좌`,
    ),
  ],
] as const;

export type Role = (typeof ROLES)[number][0] | 'moneyOut' | 'moneyIn' | 'flag';

const FLAG = exactly(
  'd c, c d, s h, cd, dc, drcr, crdr, cdtdbtind, direction, (.+ )?sign, sens, signo, 收 支, 借贷, 入出金, 입출금',
);
const NAMES_A_CARD = holding(
  '(credit|debit) card, card, tarjeta, cartao, kredietkaart',
);
const AMOUNT_IN_CURRENCY = / in (?!amount)[^ ]+( currency)?$/;

/** `heading` as the file spells it. */
export function roleOf(heading: string): Role | null {
  const folded = fold(heading.replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2'));
  if (FLAG.test(folded)) return 'flag';
  const role = ROLES.find(([, words]) => words.test(folded))?.[0] ?? null;
  if (role && role !== 'amount' && role !== 'type' && role !== 'account')
    return role;
  if (NAMES_A_CARD.test(folded) && role !== 'amount') return role;
  // "Amount in EUR" is not money in, and "Money in EUR" is.
  const sides =
    role === 'amount' ? folded.replace(AMOUNT_IN_CURRENCY, '') : folded;
  const [isOut, isIn] = [OUT.test(sides), IN.test(sides)];
  if (isOut && isIn) return 'flag';
  if (role !== 'type' && (isOut || isIn)) return isOut ? 'moneyOut' : 'moneyIn';
  return role ?? (currencyOf(folded) ? 'amount' : null);
}

/** For the title of a part of a statement, such as "Deposits and other credits". */
export function directionOfTitle(title: string): Direction | null {
  const role = roleOf(title);
  if (role === 'moneyOut' || role === 'moneyIn')
    return role === 'moneyOut' ? 'out' : 'in';
  return role === 'flag' ? null : directionOfWording(title, false);
}

/** An amount or currency before conversion, which is not what left the account. */
export const FOREIGN = holding(
  'orig*, foreign, local, source, target, instructed, fremd*, ursprung*, extranjer*, etranger*, oorspronkelijk*, p.vodn., oryginaln*, eredeti, 現地, 外貨',
);

export const WITHOUT_FEES = holding('(after|excl|excluding) fees?');

/** An amount as it reached the account. */
export const BILLED = holding(
  'bill*, net, netto, account, settle*, charged, booked, ^native amount$, za..tovan., rachunku, платежа, счета, חיוב',
);

/** The day of the purchase, which the member remembers, and days that only the bank's books care about. */
export const PURCHASE_DATE = holding(
  'trans*, tran, txn, trx, sale, purchase*, started, operation, operacion, operazione, operacji, compra, achat, verrichting, beleg*, tranzakcio*, proveden*, операции',
);
/** The day of the purchase in a payment app, but of the record in a budgeting app that also has a plain date. */
export const CREATED = holding('created');
export const VALUE_DATE = holding(
  'value, valuta*, valor, valeur, wert*, rente*, interest, settle*, clear*, effective, statement, due, balance*, arvo*, waluty, erteknap, process*',
);

/** Headings that only English-speaking banks use, whose date order could be either. */
export const ENGLISH = holding(
  'amount, description, balance, payee, details, withdrawals?, deposits?, money, paid, name, memo, narrative, transaction, merchant, value',
);

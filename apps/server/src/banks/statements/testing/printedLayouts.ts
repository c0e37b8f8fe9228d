import type { ReadOptions } from '../reading';
import type { PdfStyle } from './pdf';

/** What every layout here prints. An account goes from 2,000.00 to 3,596.35, and a card's debt from 2,900.00 to 1,303.65. */
export const PRINTED_ROWS = [
  ['2026-03-02', '42.10', 'FERNLEAF'],
  ['2026-03-02', '3.80', 'KETTLE'],
  ['2026-03-14', '1096.00', 'BRAMBLE'],
  ['2026-03-25', '-2800.00', 'QUILLON'],
  ['2026-03-27', '61.75', 'RIDGEWAY'],
] as const;

type PrintedLayout = [text: string, given?: Partial<ReadOptions> & PdfStyle];

const CARD = { accountType: 'credit' } as const;

export const ACCOUNT_LAYOUTS: Record<string, PrintedLayout> = {
  'the amount on a row’s last line, and a balance for each day': [
    `
    @ 40 330 >540
    Larkspur Bank|Opening Balance|2,000.00
    |Payments In|2,800.00
    |Payments Out|1,203.65
    |Closing Balance|3,596.35
    1 March to 31 March 2026

    @ 40 100 130 >390 >465 >545
    Date|Payment type and details||£ Paid out|£ Paid in|£ Balance
    28 Feb 26||BALANCE BROUGHT FORWARD|||2,000.00
    02 Mar 26|VIS|FERNLEAF
    ||LEEDS|42.10
    |)))|KETTLE
    ||YORK|3.80||1,954.10
    14 Mar 26|DD|BRAMBLE|1,096.00||858.10
    ||BALANCE CARRIED FORWARD|||858.10
    ---
    Date|Payment type and details||£ Paid out|£ Paid in|£ Balance
    ||BALANCE BROUGHT FORWARD|||858.10
    25 Mar 26|CR|QUILLON
    ||MARCH||2,800.00|3,658.10
    27 Mar 26|VIS|RIDGEWAY
    ||LEEDS|61.75||3,596.35
    31 Mar 26||BALANCE CARRIED FORWARD|||3,596.35

    @ 40 >300 >360
    Credit interest rates|balance|AER
    up to|500.00|0.00%`,
  ],
  'unsigned sections, cheques side by side, and daily balances': [
    `
    @ 40 >300 >400
    February 28, 2026 through March 31, 2026
    CHECKING SUMMARY|INSTANCES|AMOUNT
    Beginning Balance||$2,000.00
    Deposits and Additions|1|2,800.00
    Checks Paid|2|-1,157.75
    Ending Balance|5|$3,596.35

    @ 40 100 >540
    DEPOSITS AND ADDITIONS
    DATE|DESCRIPTION|AMOUNT
    03/25|QUILLON PPD ID: 4410021|$2,800.00
    Total Deposits and Additions||$2,800.00

    CHECKS PAID
    @ 40 130 >250 300 390 >540
    CHECK NO.|DATE|AMOUNT|CHECK NO.|DATE|AMOUNT
    BRAMBLE|03/14|1,096.00|RIDGEWAY|03/27|61.75

    @ 40 100 >540
    ATM & DEBIT CARD WITHDRAWALS
    DATE|DESCRIPTION|AMOUNT
    03/02|Card Purchase 02/28 FERNLEAF Card 4410|$42.10
    03/02|Card Purchase 03/01 KETTLE Card 4410|3.80
    Total ATM & Debit Card Withdrawals||$45.90

    DAILY ENDING BALANCE
    @ 40 >200 300 >540
    DATE|AMOUNT|DATE|AMOUNT
    03/02|$1,954.10|03/25|3,658.10
    03/14|858.10|03/27|3,596.35`,
  ],
  'headings on two lines, and dates without zeros': [
    `
    @ 40 >300
    March 31, 2026
    Beginning balance on 3/1|$2,000.00
    Ending balance on 3/31|$3,596.35

    @ 40 >110 125 >410 >480 >550
    |Check||Deposits/|Withdrawals/|Ending daily
    Date|Number|Description|Additions|Subtractions|balance
    3/2||Purchase authorized on 02/28 FERNLEAF||42.10
    ||S386059 Card 4410
    3/2||Purchase authorized on 03/01 KETTLE||3.80|1,954.10
    3/14|1041|BRAMBLE||1,096.00|858.10
    3/25||QUILLON|2,800.00||3,658.10
    3/27||RIDGEWAY||61.75|3,596.35
    Ending balance on 3/31|||||3,596.35
    Totals|||$2,800.00|$1,203.65`,
  ],
  'the description before the dates': [
    `
    @ 40 >540
    Statement Date: April 2, 2026
    Beginning Balance on March 1, 2026|$2,000.00
    Ending Balance on March 31, 2026|$3,596.35

    Deposits & Other Credits
    @ 40 380 >540
    Description|Date Credited|Amount
    QUILLON Ref Nbr: 130012345|03-25|$2,800.00
    Total Deposits & Other Credits||$2,800.00

    ATM Withdrawals & Debits
    @ 40 330 400 >540
    Description|Tran Date|Date Paid|Amount
    FERNLEAF|03-02|03-03|$42.10
    1000 Walnut St M119
    KETTLE|03-02|03-04|3.80
    BRAMBLE|03-14|03-16|1,096.00
    RIDGEWAY|03-27|03-27|61.75
    Total ATM Withdrawals & Debits|||$1,203.65`,
  ],
  'German, with S and H apart from the amounts': [
    `
    @ 40 80 125 >520 530
    Kontoauszug Nr. 3/2026
    Bu-Tag|Wert|Vorgang
    ||alter Kontostand vom 27.02.2026|2.000,00|H
    02.03.|02.03.|Kartenzahlung girocard|42,10|S
    ||FERNLEAF 28.02.2026 um 18:04 Uhr
    02.03.|03.03.|Kartenzahlung girocard|3,80|S
    ||KETTLE EUR 3,80
    14.03.|14.03.|Lastschrift|1.096,00|S
    ||BRAMBLE
    ||Übertrag auf Blatt 2|858,10|H
    ---
    Bu-Tag|Wert|Vorgang
    ||Übertrag von Blatt 1|858,10|H
    25.03.|25.03.|Lohn/Gehalt|2.800,00|H
    ||QUILLON
    27.03.|27.03.|Kartenzahlung girocard|61,75|S
    ||RIDGEWAY
    ||neuer Kontostand vom 31.03.2026|3.596,35|H`,
  ],
  'German, with the value date under the booking date': [
    `
    @ 40 330 >540
    |Datum|31.03.2026
    |Alter Saldo|2.000,00 Euro
    |Neuer Saldo|3.596,35 Euro

    @ 40 120 >540
    Buchung|Buchung / Verwendungszweck|Betrag (EUR)
    Valuta
    02.03.2026|Lastschrift FERNLEAF|-42,10
    03.03.2026|NR XXXX 4410 KAUFUMSATZ 28.02
    02.03.2026|Lastschrift KETTLE|-3,80
    04.03.2026|NR XXXX 4410
    14.03.2026|Dauerauftrag BRAMBLE|-1.096,00
    14.03.2026|Miete
    25.03.2026|Gehalt QUILLON|2.800,00
    25.03.2026
    27.03.2026|Lastschrift RIDGEWAY|-61,75
    28.03.2026
    |Neuer Saldo|3.596,35`,
  ],
  'French, with balances in the sides’ columns and dates like amounts': [
    `
    @ 40 80 330 >460 >545
    RELEVE DE COMPTE du 28 février 2026 au 31 mars 2026
    Date|Nature des opérations|Valeur|Débit|Crédit
    |SOLDE CREDITEUR AU 28.02.2026|||2 000,00
    02.03|FACTURE CARTE DU 280226 FERNLEAF|02.03|42,10
    02.03|FACTURE CARTE DU 010326 KETTLE|02.03|3,80
    14.03|PRLV SEPA BRAMBLE|14.03|1 096,00
    |ECH/140326 ID EMETTEUR/FR35ZZZ
    25.03|VIR SEPA RECU /DE QUILLON|25.03||2 800,00
    27.03|FACTURE CARTE RIDGEWAY|27.03|61,75
    |TOTAL DES OPERATIONS||1 203,65|2 800,00
    |SOLDE CREDITEUR AU 31.03.2026|||3 596,35`,
  ],
  'Italian, with dated balance rows and the description last': [
    `
    @ 40 95 >220 >290 310
    DATA|VALUTA|USCITE|ENTRATE|DESCRIZIONE
    28/02/26|||2.000,00|SALDO INIZIALE
    02/03/26|28/02/26|42,10||PAGAMENTO POS FERNLEAF
    02/03/26|01/03/26|3,80||PAGAMENTO POS KETTLE
    14/03/26|14/03/26|1.096,00||ADDEBITO SDD
    ||||BRAMBLE
    25/03/26|25/03/26||2.800,00|BONIFICO QUILLON
    27/03/26|26/03/26|61,75||PAGAMENTO POS RIDGEWAY
    31/03/26|||3.596,35|SALDO FINALE`,
  ],
  'Dutch, newest first, with signs apart': [
    `
    @ 40 200 400
    Periode|Beginsaldo|Eindsaldo
    01-03-2026 t/m 31-03-2026|2.000,00|3.596,35

    @ 40 110 380 490 >545
    Geboekt op|Naam / Omschrijving|Type||Bedrag
    27-03-2026|RIDGEWAY|Betaalautomaat|-|61,75
    25-03-2026|QUILLON|Overschrijving|+|2.800,00
    14-03-2026|BRAMBLE|Incasso|-|1.096,00
    02-03-2026|KETTLE|Betaalautomaat|-|3,80
    02-03-2026|FERNLEAF|Betaalautomaat|-|42,10`,
  ],
  'Mexican, with two balances and references': [
    `
    @ 300 >540
    Periodo|DEL 01/03/2026 AL 31/03/2026
    Saldo Promedio|2,104.11
    Saldo Anterior|2,000.00
    Saldo Final|3,596.35

    @ 30 70 110 280 >390 >440 >500 >565
    FECHA||||||SALDO
    OPER|LIQ|DESCRIPCION|REFERENCIA|CARGOS|ABONOS|OPERACION|LIQUIDACION
    02/MAR|02/MAR|FERNLEAF||42.10
    ||RFC: FER 010101 12:01 AUT: 4410|Referencia 0044
    02/MAR|03/MAR|KETTLE||3.80||1,954.10|1,957.90
    14/MAR|14/MAR|BRAMBLE||1,096.00||858.10|858.10
    25/MAR|25/MAR|QUILLON|||2,800.00|3,658.10|3,658.10
    27/MAR|27/MAR|RIDGEWAY||61.75||3,596.35|3,596.35

    @ 30 >300
    TOTAL IMPORTE CARGOS|1,203.65`,
  ],
  'Brazilian, with days as titles and unsigned rows under totals': [
    `
    @ 40 >540
    01 DE MARÇO DE 2026 a 31 DE MARÇO DE 2026
    Saldo inicial|2.000,00
    Total de entradas|+2.800,00
    Total de saídas|-1.203,65
    Saldo final do período|3.596,35

    @ 40 120 260 >540
    Movimentações
    02 MAR 2026|Total de saídas||- 45,90
    |Compra no débito|FERNLEAF|42,10
    |Compra no débito|KETTLE|3,80
    |Saldo do dia||1.954,10
    14 MAR 2026|Total de saídas||- 1.096,00
    |Pagamento de boleto|BRAMBLE|1.096,00
    |Saldo do dia||858,10
    25 MAR 2026|Total de entradas||+ 2.800,00
    |Transferência recebida|QUILLON|2.800,00
    |Saldo do dia||3.658,10
    27 MAR 2026|Total de saídas||- 61,75
    |Compra no débito|RIDGEWAY|61,75
    |Saldo do dia||3.596,35`,
  ],
  'Brazilian, with a letter after each amount and a day’s balance as a row': [
    `
    @ 40 110 200 >460 >545
    Data|Documento|Histórico|Valor R$|Saldo
    27/02/2026||Saldo Anterior||2.000,00 C
    02/03/2026|100.441|FERNLEAF|42,10 D
    02/03/2026|100.442|KETTLE|3,80 D
    02/03/2026||SALDO DO DIA|1.954,10 C
    14/03/2026|31.401|BRAMBLE|1.096,00 D
    25/03/2026|9.930|QUILLON|2.800,00 C
    27/03/2026|100.443|RIDGEWAY|61,75 D
    31/03/2026||S A L D O||3.596,35 C`,
  ],
  'Indian, with row numbers, dates on two lines and a summary at the foot': [
    `
    @ 30 55 105 155 320 >440 >500 >565
    Account Statement from 1 Mar 2026 to 31 Mar 2026
    S No.|Txn Date|Value Date|Narration|Chq./Ref.No.|Withdrawal Amt.|Deposit Amt.|Closing Balance
    1|2 Mar|2 Mar|UPI-FERNLEAF-PAY@OKB|0000406211|42.10|0.00|1,957.90
    |2026|2026|ANK-406211-UPI
    2|2 Mar|2 Mar|UPI-KETTLE|0000406212|3.80|0.00|1,954.10
    |2026|2026
    3|14 Mar|14 Mar|ACH D- BRAMBLE|0000406213|1,096.00|0.00|858.10
    |2026|2026
    4|25 Mar|25 Mar|NEFT CR-QUILLON|N0406214|0.00|2,800.00|3,658.10
    |2026|2026
    5|27 Mar|27 Mar|POS RIDGEWAY|0000406215|61.75|0.00|3,596.35
    |2026|2026

    @ ^100 ^200 ^260 ^330 ^400 ^480
    Opening Balance|Dr Count|Cr Count|Debits|Credits|Closing Bal
    2,000.00|4|1|1,203.65|2,800.00|3,596.35`,
  ],
  'cells centred up and down, with a flag column': [
    `
    @ ^70 ^220 ^390 ^450 ^520
    Date|Particulars|Amount|Type|Balance

    |UPI/FERNLEAF/4410
    ~02-Mar-2026||42.10|DR|1,957.90
    ~|groceries

    02-Mar-2026|KETTLE|3.80|DR|1,954.10

    |NACH/BRAMBLE
    14-Mar-2026|rent for March|1,096.00|DR|858.10
    |ref 88213

    |NEFT/QUILLON
    ~25-Mar-2026||2,800.00|CR|3,658.10
    ~|wages

    27-Mar-2026|RIDGEWAY|61.75|DR|3,596.35`,
  ],
  'Indonesian, with DB on money out and a month for a period': [
    `
    @ 40 90 200 330 >450 458 >550
    PERIODE|: MARET 2026
    TANGGAL|KETERANGAN||CBG|MUTASI||SALDO
    01/03|SALDO AWAL|||||2,000.00
    02/03|KARTU DEBIT|FERNLEAF||42.10|DB
    02/03|TRSF E-BANKING DB|0203/FTSCY/WS95031||3.80|DB|1,954.10
    ||3.80
    ||KETTLE
    14/03|BYR VIA E-BANKING|BRAMBLE|0998|1,096.00|DB|858.10
    25/03|KR OTOMATIS|QUILLON|0938|2,800.00||3,658.10
    27/03|KARTU DEBIT|RIDGEWAY||61.75|DB|3,596.35

    @ 200 270 >380
    SALDO AWAL|:|2,000.00
    MUTASI CR|:|2,800.00
    MUTASI DB|:|1,203.65
    SALDO AKHIR|:|3,596.35`,
  ],
  'Malaysian, with three languages in the header and signs behind': [
    `
    @ 330 450
    TARIKH PENYATA / STATEMENT DATE|: 31/03/26
    @ ^60 ^200 ^400 ^510
    TARIKH MASUK|BUTIR URUSNIAGA|JUMLAH URUSNIAGA|BAKI PENYATA
    進支日期|進支項說明|銀碼|結單存餘
    ENTRY DATE|TRANSACTION DESCRIPTION|TRANSACTION AMOUNT|STATEMENT BALANCE
    @ 40 120 >440 >545
    |BEGINNING BALANCE||2,000.00
    02/03/26|SALE DEBIT FERNLEAF|42.10-|1,957.90
    02/03/26|SALE DEBIT KETTLE|3.80-|1,954.10
    14/03/26|TRANSFER FR A/C BRAMBLE|1,096.00-|858.10
    25/03/26|TRANSFER TO A/C QUILLON|2,800.00+|3,658.10
    27/03/26|SALE DEBIT RIDGEWAY|61.75-|3,596.35
    |ENDING BALANCE :|3,596.35
    |TOTAL CREDIT :|2,800.00`,
  ],
  'Russian, with a plus on money in and a second line for each row': [
    `
    @ 40 200 330 460
    ОСТАТОК НА 01.03.2026|ВСЕГО ПОПОЛНЕНИЙ|ВСЕГО СПИСАНИЙ|ОСТАТОК НА 31.03.2026
    2 000,00|2 800,00|1 203,65|3 596,35

    @ 40 100 170 >460 >560
    ДАТА ОПЕРАЦИИ||КАТЕГОРИЯ|СУММА В ВАЛЮТЕ СЧЁТА|ОСТАТОК СРЕДСТВ
    Дата обработки||Описание операции
    27.03.2026|09:12|Автомобиль|61,75|3 596,35
    28.03.2026|441002|RIDGEWAY
    25.03.2026|10:00|Прочие операции|+2 800,00|3 658,10
    25.03.2026|441003|QUILLON
    14.03.2026|18:40|Дом|1 096,00|858,10
    15.03.2026|441004|BRAMBLE
    02.03.2026|13:05|Рестораны|3,80|1 954,10
    03.03.2026|441005|KETTLE
    02.03.2026|08:30|Супермаркеты|42,10|1 957,90
    03.03.2026|441006|FERNLEAF`,
  ],
  'Polish, with the currency after each amount': [
    `
    @ 40 100 160 >460 >555
    Data|Data|Opis operacji|Kwota|Saldo po
    księgowania|operacji|||operacji
    ||Saldo początkowe:||2 000,00 PLN
    2026-03-03|2026-03-02|ZAKUP FERNLEAF Łódź|-42,10 PLN|1 957,90 PLN
    2026-03-04|2026-03-02|ZAKUP KETTLE|-3,80 PLN|1 954,10 PLN
    2026-03-14|2026-03-14|PRZELEW BRAMBLE|-1 096,00 PLN|858,10 PLN
    2026-03-25|2026-03-25|WPŁYW QUILLON|2 800,00 PLN|3 658,10 PLN
    2026-03-30|2026-03-27|ZAKUP RIDGEWAY|-61,75 PLN|3 596,35 PLN
    ||Saldo końcowe:||3 596,35 PLN`,
  ],
  'Chinese, in a font that is only named': [
    `
    @ 40 110 160 >300 >370 400
    交易流水 2026年03月01日 至 2026年03月31日
    记账日期|货币|交易摘要|交易金额|联机余额|对手信息
    20260302|人民币|快捷支付|-42.10|1,957.90|FERNLEAF
    20260302|人民币|快捷支付|-3.80|1,954.10|KETTLE
    20260314|人民币|转账汇款|-1,096.00|858.10|BRAMBLE
    20260325|人民币|代发工资|2,800.00|3,658.10|QUILLON
    20260327|人民币|快捷支付|-61.75|3,596.35|RIDGEWAY`,
  ],
  'an app’s, with the date under the description': [
    `
    @ 40 >400 >470 >550
    1 March 2026 [GMT] - 31 March 2026 [GMT]
    GBP balance on 31 March 2026 [GMT]|||3,596.35 GBP

    Description|Incoming|Outgoing|Amount
    Card transaction of 61.75 GBP issued by RIDGEWAY||-61.75|3,596.35
    27 March 2026   Transaction: CARD-905

    Received money from QUILLON|2,800.00||3,658.10
    25 March 2026   Transaction: TRANSFER-904

    Sent money to BRAMBLE||-1,096.00|858.10
    14 March 2026   Transaction: TRANSFER-903

    Card transaction of 4.40 EUR issued by KETTLE||-3.80|1,954.10
    2 March 2026   Transaction: CARD-902

    Card transaction of 42.10 GBP issued by FERNLEAF||-42.10|1,957.90
    2 March 2026   Transaction: CARD-901`,
  ],
  'an app’s, set left, with a list of holds first': [
    `
    @ 40 250 340 420 500
    Product|Opening balance|Money out|Money in|Closing balance
    Account (Current Account)|€2,000.00|€1,203.65|€2,800.00|€3,596.35
    Total|€2,000.00|€1,203.65|€2,800.00|€3,596.35

    @ 40 120 340 420 500
    Pending from March 1, 2026 to March 31, 2026
    Start date|Description|Money out|Money in
    Mar 30, 2026|TRAMLINE|€9.00

    Account transactions from March 1, 2026 to March 31, 2026
    Date|Description|Money out|Money in|Balance
    Mar 2, 2026|FERNLEAF|€42.10||€1,957.90
    |To: Fernleaf, Cork|$45.90
    Mar 2, 2026|KETTLE|€3.80||€1,954.10
    Mar 14, 2026|BRAMBLE|€1,096.00||€858.10
    Mar 25, 2026|QUILLON||€2,800.00|€3,658.10
    Mar 27, 2026|RIDGEWAY|€61.75||€3,596.35`,
  ],
  'an app’s, with weekdays as titles and no header': [
    `
    @ 40 >540
    Previous balance|+2.000,00€
    Your new balance|+3.596,35€

    Monday, 2 March 2026
    FERNLEAF|-42,10€
    KETTLE|-3,80€

    Saturday, 14 March 2026
    BRAMBLE|-1.096,00€

    Wednesday, 25 March 2026
    QUILLON|+2.800,00€

    Friday, 27 March 2026
    RIDGEWAY|-61,75€`,
  ],
  'a language that we don’t know': [
    `
    @ 40 110 >390 >465 >545
    Usuku|Incazelo|Ekhishiwe|Efakiwe|Esele
    2026/03/02|FERNLEAF|42.10||1 957.90
    2026/03/02|KETTLE|3.80||1 954.10
    2026/03/14|BRAMBLE|1 096.00||858.10
    2026/03/25|QUILLON||2 800.00|3 658.10
    2026/03/27|RIDGEWAY|61.75||3 596.35`,
  ],
  'unsigned sections whose titles we don’t know': [
    `
    @ 40 110 >540
    Opening balance||2,000.00
    Closing balance||3,596.35

    Zilizoingia
    25/03/2026|QUILLON|2,800.00

    Zilizotoka
    02/03/2026|FERNLEAF|42.10
    02/03/2026|KETTLE|3.80
    27/03/2026|RIDGEWAY|61.75

    Hundi
    14/03/2026|BRAMBLE|1,096.00`,
  ],
  'one unsigned column, told apart by the balance alone': [
    `
    @ 40 110 >460 >545
    Date|Details|Amount|Balance
    01 Mar 2026|Opening balance||2,000.00
    02 Mar 2026|FERNLEAF|42.10|1,957.90
    02 Mar 2026|KETTLE|3.80|1,954.10
    14 Mar 2026|BRAMBLE|1,096.00|858.10
    25 Mar 2026|QUILLON|2,800.00|3,658.10
    27 Mar 2026|RIDGEWAY|61.75|3,596.35`,
  ],
  'dashes in empty cells, and symbols apart from their figures': [
    `
    @ 40 110 330 >390 405 >465 480 >545
    Statement period 03/01/2026 - 03/31/2026
    Date|Description||Withdrawals||Deposits||Balance
    03/01/2026|Previous balance||-||-|$|2,000.00
    03/02/2026|FERNLEAF|$|42.10||-|$|1,957.90
    03/02/2026|KETTLE|$|3.80||-|$|1,954.10
    03/14/2026|BRAMBLE|$|1,096.00||-|$|858.10
    03/25/2026|QUILLON||-|$|2,800.00|$|3,658.10
    03/27/2026|RIDGEWAY|$|61.75||-|$|3,596.35`,
  ],
  'lines of plain text, with no columns at all': [
    `
    Statement period: 2026-03-01 to 2026-03-31
    Opening balance: 2,000.00
    Date Description Amount Balance
    2026-03-02 FERNLEAF GROCER AND GREENS LTD -42.10 1,957.90
    2026-03-02 KETTLE -3.80 1,954.10
    2026-03-14 BRAMBLE LETTINGS -1,096.00 858.10
    2026-03-25 QUILLON WORKS MONTHLY PAY FOR MARCH 2026 2,800.00 3,658.10
    2026-03-27 RIDGEWAY 24 -61.75 3,596.35
    Closing balance: 3,596.35`,
  ],
  'a typewriter’s, with no header on its second page': [
    `
    STATEMENT DATE 31MAR26                               PAGE 1
    DATE   DETAILS                WITHDRAWALS    DEPOSITS     BALANCE
    28FEB  B/F BALANCE                                       2,000.00
    02MAR  FERNLEAF                     42.10
    02MAR  KETTLE                        3.80                1,954.10
    14MAR  BRAMBLE                   1,096.00                  858.10
    ---
    STATEMENT DATE 31MAR26                               PAGE 2
    25MAR  QUILLON                               2,800.00    3,658.10
    27MAR  RIDGEWAY                     61.75                3,596.35
    31MAR  C/F BALANCE                                       3,596.35`,
    { font: 'Courier' },
  ],
  'a wallet’s, with times, receipts and a failed payment': [
    `
    @ 30 95 190 360 >450 >505 >565
    Receipt No.|Completion Time|Details|Status|Paid In|Withdrawn|Balance
    TC27AB1|2026-03-27 09:12:44|RIDGEWAY|Completed||-61.75|3,596.35
    TC26AB2|2026-03-26 11:00:02|TRAMLINE|Failed||-9.00|3,658.10
    TC25AB3|2026-03-25 10:00:00|QUILLON|Completed|2,800.00||3,658.10
    TC14AB4|2026-03-14 18:40:31|BRAMBLE|Completed||-1,096.00|858.10
    TC02AB5|2026-03-02 13:05:09|KETTLE|Completed||-3.80|1,954.10
    TC02AB6|2026-03-02 08:30:55|FERNLEAF|Completed||-42.10|1,957.90`,
  ],
  'Cr stuck to money in, and a column of accrued charges': [
    `
    @ 40 >300
    Statement Period : 28 February 2026 to 31 March 2026
    Opening Balance|2,000.00 Cr
    Closing Balance|3,596.35 Cr
    @ 40 80 280 >440 >500 >555
    |||||Accrued
    Date|Description||Amount|Balance|Bank
    |||||Charges
    02 Mar|POS Purchase FERNLEAF|4410*0021 28 Feb|42.10|1,957.90Cr|3.68
    02 Mar|POS Purchase KETTLE|4410*0021 01 Mar|3.80|1,954.10Cr
    14 Mar|Debit order BRAMBLE||1,096.00|858.10Cr|12.00
    25 Mar|QUILLON||2,800.00Cr|3,658.10Cr
    27 Mar|RIDGEWAY||61.75|3,596.35Cr`,
  ],
  'dot leaders, and a value date above the amount': [
    `
    @ 40 100 >410 >470 >550
    Date|Transaction|Debit|Credit|Balance
    01 Mar 2026|OPENING BALANCE|||$2,000.00 CR
    02 Mar|FERNLEAF SYDNEY AUS
    |Card xx4410
    |Value Date: 28/02/2026 ..............................|42.10||$1,957.90 CR
    02 Mar|KETTLE .....................................................|3.80||$1,954.10 CR
    14 Mar|BRAMBLE|1,096.00||$858.10 CR
    25 Mar|QUILLON||$2,800.00|$3,658.10 CR
    27 Mar|RIDGEWAY|61.75||$3,596.35 CR
    31 Mar 2026|CLOSING BALANCE|||$3,596.35 CR

    @ 40 180 300 420
    Opening balance|- Total debits|+ Total credits|= Closing balance
    $2,000.00 CR|$1,203.65|$2,800.00|$3,596.35 CR`,
  ],
  'ordinal dates': [
    `
    @ 40 100 >410 >470 >550
    Your account summary for 1st Mar 2026 to 31st Mar 2026
    Balance brought forward from 28th Feb Statement|||£2,000.00
    Your balance at close of business 31st Mar 2026|||£3,596.35

    Date|Description|Money in|Money out|£ Balance
    1st Mar|Balance brought forward from previous statement|||2,000.00
    2nd Mar|CARD PAYMENT TO FERNLEAF ON 28-02-2026||42.10|1,957.90
    2nd Mar|CARD PAYMENT TO KETTLE,4.40 EUR, RATE 1.1579/GBP||3.80|1,954.10
    14th Mar|DIRECT DEBIT BRAMBLE||1,096.00|858.10
    25th Mar|BANK GIRO CREDIT QUILLON|2,800.00||3,658.10
    27th Mar|RIDGEWAY||61.75|3,596.35
    31st Mar|Balance carried forward to next statement:|||3,596.35`,
  ],
  'the date between the amounts and the balance': [
    `
    @ 40 >290 >370 390 >540
    FEB 28/26 - MAR 31/26
    Description|Withdrawals|Deposits|Date|Balance
    STARTING BALANCE|||FEB28|2,000.00
    FERNLEAF _F|42.10||MAR02
    KETTLE|3.80||MAR02|1,954.10
    BRAMBLE|1,096.00||MAR14|858.10
    QUILLON||2,800.00|MAR25|3,658.10
    RIDGEWAY|61.75||MAR27|3,596.35
    |1,203.65|2,800.00`,
  ],
  'a wallet’s, with fees and a plus on money in': [
    `
    @ 40 200 360
    March 2026
    Balance on Mar 1|Change this month|Balance on Mar 31
    $2,000.00|$1,596.35|$3,596.35

    @ 40 90 300 >470 >545
    Date|Description|Details|Fee|Amount
    Mar 2|FERNLEAF|Card|$0.00|$42.10
    Mar 2|KETTLE|Card|$0.00|$3.80
    Mar 14|To BRAMBLE|Payment|$0.00|$1,096.00
    Mar 25|QUILLON|Direct deposit|$0.00|+ $2,800.00
    Mar 27|RIDGEWAY|Card|$0.00|$61.75`,
  ],
  'the amount before the description, and totals beside the titles': [
    `
    @ 40 170 300 430
    For the period 03/01/2026 to 03/31/2026
    Beginning|Deposits and|Checks and other|Ending
    balance|other additions|deductions|balance
    2,000.00|2,800.00|1,203.65|3,596.35

    @ 40 >150 165 400
    Deposits and Other Additions|||There was 1 Deposit or Other Addition
    Date|Amount|Description|totaling $2,800.00.
    03/25|2,800.00|QUILLON

    Banking/Debit Card Withdrawals and Purchases|||There were 3 purchases totaling
    Date|Amount|Description|$107.65.
    03/02|42.10|4410 Debit Card Purchase FERNLEAF
    03/02|3.80|4410 Debit Card Purchase KETTLE
    03/27|61.75|POS Purchase RIDGEWAY

    Online and Electronic Banking Deductions|||There was 1 Deduction totaling
    Date|Amount|Description|$1,096.00.
    03/14|1,096.00|BRAMBLE

    Daily Balance Detail
    @ 40 >150 200 >310
    Date|Balance|Date|Balance
    03/01|2,000.00|03/14|858.10
    03/02|1,954.10|03/25|3,658.10`,
  ],
  'zeros in the other side, and a minus on debits': [
    `
    @ 40 110 >400 >470 >545
    Date|Description|Credits|Debits|Balance
    03/01/2026|Beginning Balance|||$2,000.00
    03/02/2026|FERNLEAF|$0.00|-$42.10|$1,957.90
    03/02/2026|KETTLE|$0.00|-$3.80|$1,954.10
    03/14/2026|BRAMBLE|$0.00|-$1,096.00|$858.10
    03/25/2026|QUILLON|$2,800.00|-$0.00|$3,658.10
    03/27/2026|TOTAL RIDGEWAY|$0.00|-$61.75|$3,596.35
    03/31/2026|Ending Balance|||$3,596.35`,
  ],
  'what is available as the only balances, and the amount second': [
    `
    @ 40 >200 230 330
    Доступно на 01.03.26|+ 2 000,00 ₸
    Доступно на 31.03.26|+ 3 596,35 ₸

    Дата|Сумма|Операция|Детали
    27.03.26|- 61,75 ₸|Покупка|RIDGEWAY
    25.03.26|+ 2 800,00 ₸|Пополнение|QUILLON
    14.03.26|- 1 096,00 ₸|Перевод|BRAMBLE
    02.03.26|- 3,80 ₸|Покупка|KETTLE
    02.03.26|- 42,10 ₸|Покупка|FERNLEAF`,
  ],
  'German, with the value date in the text': [
    `
    @ 40 110 >545
    Datum|Erläuterung|Betrag EUR
    |Kontostand am 27.02.2026, Auszug Nr. 2|2.000,00
    02.03.2026|Kartenzahlung / Wert: 01.03.2026|-42,10
    |FERNLEAF 2026-02-28T18:04 Debitk.1 2028-12
    02.03.2026|Kartenzahlung|-3,80
    |KETTLE
    14.03.2026|Lastschrift|-1.096,00
    |BRAMBLE
    25.03.2026|Lohn, Gehalt, Rente|2.800,00
    |QUILLON
    27.03.2026|Kartenzahlung|-61,75
    |RIDGEWAY
    31.03.2026|Abrechnung 31.03.2026|0,00
    |siehe Anlage Nr. 1
    |Kontostand am 31.03.2026 um 20:04 Uhr|3.596,35

    Rechnungsabschluss
    |Kontostand in EUR am 30.03.2026|3.596,35 +
    |Zinsen für eingeräumte Kontoüberziehung|0,00`,
  ],
  'Swiss, with a batch’s parts under it': [
    `
    @ 40 95 >350 >420 435 >550
    Datum|Text|Gutschrift|Lastschrift|Valuta|Saldo
    28.02.26|Kontostand||||2 000.00
    02.03.26|KAUF FERNLEAF||42.10|28.02.26
    |KAUF KETTLE||3.80|01.03.26|1 954.10
    14.03.26|SAMMELAUFTRAG BRAMBLE||1 096.00|14.03.26|858.10
    |Miete CHF 1 000.00
    |Parkplatz CHF 96.00
    25.03.26|GUTSCHRIFT QUILLON|2 800.00||25.03.26|3 658.10
    27.03.26|KAUF RIDGEWAY||61.75|26.03.26|3 596.35
    |Total|2 800.00|1 203.65
    31.03.26|Kontostand||||3 596.35`,
  ],
  'month and day in columns of their own': [
    `
    @ 40 60 90 >400 >470 >545
    Statement period March 1, 2026 to March 31, 2026
    Date||Transactions|Amounts withdrawn ($)|Amounts deposited ($)|Balance ($)
    Mar|1|Opening Balance|||2,000.00
    Mar|2|FERNLEAF|42.10||1,957.90
    Mar|2|KETTLE|3.80||1,954.10
    Mar|14|BRAMBLE|1,096.00||858.10
    Mar|25|QUILLON||2,800.00|3,658.10
    Mar|27|RIDGEWAY|61.75||3,596.35`,
  ],
  'Dutch, with Af and Bij, and two dates of a day and a month': [
    `
    @ 40 85 130 >470 >545
    Datum afschrift 31-03-2026
    Vorig saldo||2.000,00 CR
    Nieuw saldo||3.596,35 CR
    Rente|Verwerkt|Naam/omschrijving|Bedrag af (debet)|Bedrag bij (credit)
    datum
    02-03|02-03|FERNLEAF|42,10
    02-03|02-03|KETTLE|3,80
    14-03|14-03|BRAMBLE|1.096,00
    25-03|25-03|QUILLON||2.800,00
    27-03|27-03|RIDGEWAY|61,75`,
  ],
};

export const CARD_LAYOUTS: Record<string, PrintedLayout> = {
  'sections, foreign amounts and a table of rates': [
    `
    @ 40 >250 300 >540
    Previous Balance|$2,900.00|Payment Due Date|04/25/26
    Payment, Credits|-$2,800.00|Minimum Payment Due|$35.00
    Purchases|+$1,203.65|Credit Limit|$6,000
    New Balance|$1,303.65|Opening/Closing Date|03/01/26 - 03/31/26
    ---
    @ 40 110 >540
    Date of
    Transaction|Merchant Name or Transaction Description|$ Amount
    PAYMENTS AND OTHER CREDITS
    03/25|QUILLON Payment Thank You|-2,800.00

    PURCHASE
    03/02|FERNLEAF PORTLAND OR|42.10
    03/02|KETTLE PARIS|3.80
    |03/03 EURO
    |3.50 X 1.085714285 (EXCHG RATE)
    03/14|BRAMBLE 800-555-0144 WA|1,096.00
    03/27|RIDGEWAY 00412 SALEM OR|61.75

    INTEREST CHARGED
    03/31|INTEREST CHARGE ON PURCHASES|0.00

    @ 40 >300 >420 >540
    Total fees charged in 2026|$95.00
    Balance Type|Annual Percentage Rate|Balance Subject To Interest|Interest Charges
    Purchases|21.49%|$0.00|$0.00`,
  ],
  'two dates, and the post date first': [
    `
    @ 40 >250
    Feb 28, 2026 - Mar 30, 2026
    Previous Balance|$2,900.00
    New Balance|= $1,303.65

    @ 40 90 140 >540
    Payments, Credits and Adjustments
    Post Date|Trans Date|Description|Amount
    Mar 26|Mar 25|QUILLON|- $2,800.00

    Transactions
    Post Date|Trans Date|Description|Amount
    Mar 3|Mar 2|FERNLEAF|$42.10
    Mar 4|Mar 2|7 KETTLE|$3.80
    Mar 16|Mar 14|BRAMBLE|$1,096.00
    Mar 28|Mar 27|RIDGEWAY|$61.75
    Total Transactions for This Period|||$1,203.65`,
    CARD,
  ],
  'CR on the line under a payment, and a foreign column': [
    `
    @ ^90 ^200 ^300 ^400 ^500
    Date 31/03/26
    Previous Closing Balance|New Credits|New Debits|Closing Balance|Minimum Repayment
    £2,900.00|£2,800.00|£1,203.65|£1,303.65|£25.00

    @ 40 90 140 >440 >540
    Transaction|Process|Transaction Details|Foreign Spend|Amount £
    Date|Date
    Mar 25|Mar 25|QUILLON||2,800.00
    ||||CR
    Mar 2|Mar 3|FERNLEAF||42.10
    Mar 2|Mar 3|KETTLE|4.40|3.80
    |||EUROPEAN UNION EURO
    Mar 14|Mar 15|BRAMBLE||1,096.00
    Mar 27|Mar 28|RIDGEWAY||61.75`,
    CARD,
  ],
  'two cards on one bill, with an instalment plan': [
    `
    @ 40 110 >520 526
    Statement Date|31 Mar 2026
    DATE|DESCRIPTION|AMOUNT (S$)
    Account number 4410 0000 0000 1111
    |PREVIOUS BALANCE|2,900.00
    25 MAR|QUILLON|2,800.00|CR
    02 MAR|FERNLEAF|42.10
    14 MAR|BRAMBLE|1,096.00
    |SUB-TOTAL:|1,238.10

    Account number 4410 0000 0000 2222
    02 MAR|KETTLE|3.80
    27 MAR|RIDGEWAY|61.75
    |SUB-TOTAL:|65.55
    |GRAND TOTAL FOR ALL CARD ACCOUNTS:|1,303.65

    INSTALMENT PLANS SUMMARY
    @ 40 110 >400 >520
    START DATE|PLAN|PRINCIPAL AMT|OUTSTANDING AMT
    14 JAN|TRAMLINE 12 MONTHS|1,200.00|900.00`,
    CARD,
  ],
  'Brazilian, with a bill brought over as a row': [
    `
    @ 40 100 >540
    FATURA 08 ABR 2026
    Total a pagar||R$ 1.303,65

    TRANSAÇÕES|DE 01 MAR A 31 MAR|VALORES EM R$
    01 MAR|Fatura anterior|2.900,00
    02 MAR|FERNLEAF|42,10
    02 MAR|KETTLE - 2/10|3,80
    14 MAR|BRAMBLE|1.096,00
    25 MAR|Pagamento em 25 MAR QUILLON|2.800,00
    27 MAR|RIDGEWAY|61,75`,
    CARD,
  ],
  'a debt printed as a negative balance': [
    `
    @ 40 100 160 >470 >545
    Abrechnung vom 31.03.2026
    Belegdatum|Buchung|Angabe des Unternehmens|Betrag in Währung|Betrag in EUR
    ||Saldo letzte Abrechnung||2.900,00 -
    02.03.26|03.03.26|FERNLEAF||42,10 -
    02.03.26|03.03.26|KETTLE|USD 4,10|3,80 -
    14.03.26|16.03.26|BRAMBLE||1.096,00 -
    25.03.26|25.03.26|QUILLON||2.800,00 +
    27.03.26|30.03.26|RIDGEWAY||61,75 -
    ||Neuer Saldo||1.303,65 -`,
    CARD,
  ],
  'cashback beside each amount, and a sidebar': [
    `
    @ 40 >250
    Previous Monthly Balance|$2,900.00
    Total Balance|$1,303.65

    Payments
    @ 40 110 >330 >370 >430 460
    Date|Description|||Amount
    03/25/2026|QUILLON|||-$2,800.00
    Total payments for this period||||-$2,800.00

    Transactions
    Date|Description||Daily Cash|Amount|Rewards
    03/02/2026|FERNLEAF|2%|$0.84|$42.10|Previous balance $12.00
    03/02/2026|KETTLE|1%|$0.04|$3.80|Earned $13.08
    03/14/2026|BRAMBLE|1%|$10.96|$1,096.00
    03/27/2026|RIDGEWAY|2%|$1.24|$61.75
    Total Daily Cash this month||||$13.08
    Total charges, credits and returns||||$1,203.65`,
    CARD,
  ],
  'times, reward points, and Cr on the payment': [
    `
    @ ^80 ^180 ^280 ^380 ^480
    Opening|Payment/|Purchase/|Finance|Total Dues
    Balance|Credits|Debits|Charges
    2,900.00|2,800.00|1,203.65|0.00|1,303.65

    @ 40 140 >440 >540
    Date|Transaction Description|Feature Reward|Amount (in Rs.)
    ||Points
    |A MEMBER
    02/03/2026 08:30:55|FERNLEAF|4|42.10
    02/03/2026 13:05:09|KETTLE||3.80
    14/03/2026|BRAMBLE|28|1,096.00
    25/03/2026 10:00:00|QUILLON (Ref# 4410)||2,800.00 Cr
    27/03/2026 09:12:44|RIDGEWAY|4|61.75`,
    CARD,
  ],
  'Chinese, with the card’s number and the amount abroad': [
    `
    @ 40 >250
    账单日 2026年03月31日
    上期账单金额|¥ 2,900.00
    本期应还金额|¥ 1,303.65

    @ 40 90 140 >390 420 >545
    交易日|记账日|交易摘要|人民币金额|卡号末四位|交易地金额
    还款
    |03/25|QUILLON|-2,800.00|4410|-2,800.00
    消费
    03/02|03/03|FERNLEAF|42.10|4410|42.10(CN)
    03/02|03/03|KETTLE|3.80|4410|0.52(US)
    03/14|03/15|BRAMBLE|1,096.00|4410|1,096.00(CN)
    03/27|03/28|RIDGEWAY|61.75|4410|61.75(CN)`,
    CARD,
  ],
  'a reference before the dates, and a minus behind the payment': [
    `
    @ 40 >250
    Statement Closing Date|03/31/2026
    Previous Balance|$2,900.00
    New Balance|$1,303.65

    @ 40 160 200 240 >545
    Reference Number|Sold|Posted|Activity Since Last Statement|Amount
    74410021XK0A1B2C3|03/25|03/25|QUILLON|2,800.00-
    24410021XK0A1B2C4|03/02|03/03|FERNLEAF|42.10
    24410021XK0A1B2C5|03/02|03/04|KETTLE|3.80
    24410021XK0A1B2C6|03/14|03/16|BRAMBLE|1,096.00
    24410021XK0A1B2C7|03/27|03/28|RIDGEWAY|61.75`,
    CARD,
  ],
  'two tables side by side': [
    `
    @ 40 >250
    Vencimento: 08/04/2026
    Total da fatura anterior|2.900,00
    Total desta fatura|1.303,65

    @ 40 80 >280 310 350 >550
    DATA|ESTABELECIMENTO|VALOR EM R$|DATA|ESTABELECIMENTO|VALOR EM R$
    02/03|FERNLEAF|42,10|25/03|QUILLON|- 2.800,00
    |ALIMENTAÇÃO .RECIFE||27/03|RIDGEWAY 02/10|61,75
    02/03|KETTLE|3,80
    14/03|BRAMBLE|1.096,00`,
    CARD,
  ],
};

import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';
import { fileOf, rowsIn, statement } from '../testing/read';

// Every file here holds the same three transactions, laid out as some kind of bank would.
const SAME = [
  '2026-03-02 42.10 FERNLEAF',
  '2026-03-14 1096.00 BRAMBLE',
  '2026-03-25 -2800.00 QUILLON',
];

const LAYOUTS: Record<string, string> = {
  'a flag column before a description, and a spare separator': `
    Details,Posting Date,Description,Amount,Type,Balance,Check or Slip #
    CREDIT,03/25/2026,"QUILLON",2800.00,ACH_CREDIT,3661.90,,
    DEBIT,03/14/2026,"BRAMBLE",-1096.00,DEBIT_CARD,861.90,,
    DEBIT,03/02/2026,"FERNLEAF",-42.10,DEBIT_CARD,1957.90,,`,
  'a summary table above, and a balance row without an amount': `
    Description,,Summary Amt.
    Beginning balance as of 03/01/2026,,"2,000.00"
    Total credits,,"2,800.00"

    Date,Description,Amount,Running Bal.
    03/01/2026,Beginning balance as of 03/01/2026,,"2,000.00"
    03/02/2026,FERNLEAF,"-42.10","1,957.90"
    03/14/2026,BRAMBLE,"-1,096.00","861.90"
    03/25/2026,QUILLON,"2,800.00","3,661.90"`,
  'a dated summary table above': `
    Statement date,Opening balance,Total debits,Total credits
    31/03/2026,2000.00,1138.10,2800.00
    Date,Details,Money out,Money in
    02/03/2026,FERNLEAF,42.10,
    14/03/2026,BRAMBLE,1096.00,
    25/03/2026,QUILLON,,2800.00`,
  'no header, and the text last': `
    "03/25/2026","2800.00","*","","QUILLON"
    "03/14/2026","-1096.00","*","1041","BRAMBLE"
    "03/02/2026","-42.10","*","","FERNLEAF"`,
  'no header, with two money columns and a balance': `
    02 Mar 2026,Visa,FERNLEAF,£42.10,,"£1,957.90"
    14 Mar 2026,Visa,BRAMBLE,"£1,096.00",,£861.90
    25 Mar 2026,Giro,QUILLON,,"£2,800.00","£3,661.90"`,
  'no header, with money in before money out': `
    2026-03-02,FERNLEAF,,42.10,1957.90
    2026-03-14,BRAMBLE,,1096.00,861.90
    2026-03-25,QUILLON,2800.00,,3661.90`,
  'no header, with balances before and after': `
    123456789\tEUR\t20260302\t2000,00\t1957,90\t20260302\t-42,10\tFERNLEAF
    123456789\tEUR\t20260314\t1957,90\t861,90\t20260314\t-1096,00\tBRAMBLE
    123456789\tEUR\t20260325\t861,90\t3661,90\t20260325\t2800,00\tQUILLON`,
  'no header, with a Dutch flag and an unquoted comma': `
    20260302,FERNLEAF,1234,Af,"42,10",Pin,Pas 12
    20260314,BRAMBLE,1234,Af,"1096,00",Pin,Pas 12, kassa
    20260325,QUILLON,1234,Bij,"2800,00",Giro,Pas 12`,
  'no header, titles above, and a quantity': `
    My bank
    Account:,Everyday
    2026-03-02,2026-03-02,FERNLEAF,179,,-42.10,CAD
    2026-03-14,2026-03-15,BRAMBLE,3,,-1096.00,CAD
    2026-03-25,2026-03-25,QUILLON,,,2800.00,CAD`,
  'no header, short month names and a column of zeros': `
    2-Mar-26,-42.10,,,FERNLEAF,0.00,
    14-Mar-26,-1096,,,BRAMBLE,0.00,
    25-Mar-26,2800,,,QUILLON,0.00,`,
  'a payer and a payee': `
    "Girokonto";"DE00123456780000001234"
    "Kontostand vom 31.03.2026:";"3.661,90 €"
    "Buchungsdatum";"Wertstellung";"Status";"Zahlungspflichtige*r";"Zahlungsempfänger*in";"Verwendungszweck";"Umsatztyp";"IBAN";"Betrag (€)"
    "25.03.26";"25.03.26";"Gebucht";"QUILLON";"Ich";"";"Eingang";"DE01";"2.800"
    "14.03.26";"14.03.26";"Gebucht";"Ich";"BRAMBLE";"";"Ausgang";"DE02";"-1.096"
    "02.03.26";"02.03.26";"Gebucht";"Ich";"FERNLEAF";"";"Ausgang";"DE03";"-42,1"`,
  'a balance before the amount, each with its currency': `
    Buchung;Valuta;Auftraggeber/Empfänger;Buchungstext;Saldo;Währung;Betrag;Währung
    25.03.2026;25.03.2026;QUILLON;Gehalt;3.661,90;EUR;2.800,00;EUR
    14.03.2026;14.03.2026;BRAMBLE;Lastschrift;861,90;EUR;-1.096,00;EUR
    02.03.2026;02.03.2026;FERNLEAF;Lastschrift;1.957,90;EUR;-42,10;EUR`,
  'an unnamed S and H column, and dated balances at the foot': `
    Buchungstag;Empfänger;Währung;Umsatz;
    25.03.2026;QUILLON;EUR;2.800,00;H
    14.03.2026;BRAMBLE;EUR;1.096,00;S
    02.03.2026;FERNLEAF;EUR;42,10;S
    01.03.2026;Anfangssaldo;EUR;2.000,00;H
    31.03.2026;Endsaldo;EUR;3.661,90;H`,
  'a balance label outside the description column': `
    Buchungstag;Empfänger;Kundenreferenz;Umsatz;
    25.03.2026;QUILLON;;2.800,00;H
    14.03.2026;BRAMBLE;;1.096,00;S
    02.03.2026;FERNLEAF;;42,10;S
    31.03.2026;;Endsaldo;3.661,90;H`,
  'Dutch headings with a flag': `
    "Datum","Naam / Omschrijving","Rekening","Tegenrekening","Code","Af Bij","Bedrag (EUR)","Mutatiesoort"
    "20260302","FERNLEAF","NL00TEST1234","","BA","Af","42,10","Betaalautomaat"
    "20260314","BRAMBLE","NL00TEST1234","","BA","Af","1096,00","Betaalautomaat"
    "20260325","QUILLON","NL00TEST1234","NL11","OV","Bij","2800,00","Overschrijving"`,
  'French headings, narrow spaces and a signed debit column': `
    Date de comptabilisation;Libellé simplifié;Référence;Débit;Crédit;Date opération
    03/03/2026;FERNLEAF;A1;-42,10;;02/03/2026
    16/03/2026;BRAMBLE;A2;-1\u202f096,00;;14/03/2026
    25/03/2026;QUILLON;A3;;+2\u00a0800,00;25/03/2026`,
  'Polish headings with marks and a currency in each amount': `
    #Za okres:;
    01.03.2026;31.03.2026;
    #Data operacji;#Opis operacji;#Rachunek;#Kategoria;#Kwota;
    2026-03-25;"QUILLON";"eKonto 1234";"Wpływy";2 800,00 PLN;;
    2026-03-14;"BRAMBLE";"eKonto 1234";"Odzież";-1 096,00 PLN;;
    2026-03-02;"FERNLEAF";"eKonto 1234";"Żywność";-42,10 PLN;;`,
  'Spanish month names and two sides': `
    FECHA;CONCEPTO;CARGO;ABONO;SALDO
    2 de marzo de 2026;FERNLEAF;$42.10;;$1,957.90
    14/mar/2026;BRAMBLE;$1,096.00;;$861.90
    mié, 25 mar. 2026;QUILLON;;$2,800.00;$3,661.90`,
  'Portuguese with daily balances and C and D after the amount': `
    Data;Lançamento;Valor (R$)
    01/03/2026;SALDO ANTERIOR;2.000,00 C
    02/03/2026;FERNLEAF;42,10 D
    02/03/2026;SALDO DO DIA;1.957,90 C
    14/03/2026;BRAMBLE;1.096,00 D
    25/03/2026;QUILLON;2.800,00 C
    31/03/2026;S A L D O;3.661,90 C`,
  'Swedish with a row number and a currency headed Valuta': `
    * Transaktioner Period 2026-03-01–2026-03-31
    Radnummer,Clearingnummer,Kontonummer,Valuta,Bokföringsdag,Transaktionsdag,Beskrivning,Belopp,Bokfört saldo
    1,8000,123456,SEK,2026-03-25,2026-03-25,"QUILLON",2800.00,3661.90
    2,8000,123456,SEK,2026-03-16,2026-03-14,"BRAMBLE",-1096.00,861.90
    3,8000,123456,SEK,2026-03-02,2026-03-02,"FERNLEAF",-42.10,1957.90`,
  'a two-digit year in front': `
    Datum;Text;Belopp
    26-03-02;FERNLEAF;-42,10
    26-03-14;BRAMBLE;-1096,00
    26-03-25;QUILLON;2800,00`,
  'Swiss grouping and details in a column of their own': `
    Date de transaction;Description1;Monnaie;Débit;Crédit;Sous-montant;Solde
    2026-03-02;FERNLEAF;CHF;-42.10;;;1'957.90
    2026-03-14;BRAMBLE;CHF;-1'096.--;;;861.90
    ;;CHF;;;-1'000.00;
    2026-03-25;QUILLON;CHF;;2’800.00;;3'661.90`,
  'Indian headings, rules of stars and a summary at the foot': `
    Date,Narration,Chq./Ref.No.,Value Dt,Withdrawal Amt.,Deposit Amt.,Closing Balance
    ********,********,********,********,********,********,********
    02/03/26,FERNLEAF,0000412,02/03/26,42.10,,"1,01,957.90"
    14/03/26,BRAMBLE,0000413,14/03/26,"1,096.00",,"1,00,861.90"
    25/03/26,QUILLON,0000414,25/03/26,,"2,800.00","1,03,661.90"
    STATEMENT SUMMARY :-,,,,,,
    Opening Balance,,,,Debits,Credits,Closing Bal
    102000.00,,,,1138.10,2800.00,103661.90`,
  'Russian with a failed row and an amount before conversion': `
    Дата операции;Дата платежа;Статус;Сумма операции;Валюта операции;Сумма платежа;Валюта платежа;Кэшбэк;MCC;Описание
    02.03.2026 10:11:12;03.03.2026;OK;-42,10;RUB;-42,10;RUB;;5411;FERNLEAF
    13.03.2026 09:00:00;;FAILED;-12,00;EUR;-1096,00;RUB;;5651;BRAMBLE
    14.03.2026 09:00:00;15.03.2026;OK;-12,00;EUR;-1096,00;RUB;10;5651;BRAMBLE
    25.03.2026 08:00:00;25.03.2026;OK;2800,00;RUB;2800,00;RUB;;;QUILLON`,
  'Chinese with a flag': `
    交易时间,交易对方,收/支,金额(元),当前状态
    2026-03-02 10:11:12,FERNLEAF,支出,¥42.10,支付成功
    2026-03-14 10:11:12,BRAMBLE,支出,¥1096.00,支付成功
    2026-03-25 10:11:12,QUILLON,收入,¥2800.00,已存入`,
  'Japanese dates and sides': `
    日付,摘要,お支払金額,お預り金額,残高
    2026年3月2日,FERNLEAF,42.10,,1957.90
    2026年3月14日,BRAMBLE,1096,,861.90
    2026年3月25日,QUILLON,,2800,3661.90`,
  'Thai years': `
    วันที่,รายการ,ถอนเงิน,ฝากเงิน
    02/03/2569,FERNLEAF,42.10,
    14/03/2569,BRAMBLE,1096.00,
    25/03/2569,QUILLON,,2800.00`,
  'headings in a language that we have no words for': `
    Dyddiad,Manylion,Allan,Mewn,Gweddill
    02/03/2026,FERNLEAF,42.10,,1957.90
    14/03/2026,BRAMBLE,1096.00,,861.90
    25/03/2026,QUILLON,,2800.00,3661.90`,
  'a flag in words that we do not know': `
    Tarih;Açıklama;Tutar;Borç/Alacak
    02.03.2026;FERNLEAF;42,10;B
    14.03.2026;BRAMBLE;1.096,00;B
    25.03.2026;QUILLON;2.800,00;A`,
  'a fee on top, a reverted row and timestamps': `
    Type,Product,Started Date,Completed Date,Description,Amount,Fee,Currency,State,Balance
    CARD_PAYMENT,Current,2026-03-02 9:05:11,2026-03-03 10:00:00,FERNLEAF,-42.10,0.00,EUR,COMPLETED,1957.90
    CARD_PAYMENT,Current,2026-03-05 9:05:11,,TRAMLINE,-1.00,0.00,EUR,REVERTED,
    CARD_PAYMENT,Current,2026-03-14 23:59:00,2026-03-15 10:00:00,BRAMBLE,-1090.00,6.00,EUR,COMPLETED,861.90
    TOPUP,Current,2026-03-25 9:05:11,2026-03-25 9:05:11,QUILLON,2800.00,0.00,EUR,COMPLETED,3661.90`,
  'gross, fee and net': `
    "Date","Time","TimeZone","Name","Type","Status","Currency","Gross","Fee","Net"
    "03/02/2026","10:00:00","PST","FERNLEAF","Payment","Completed","USD","-42.10","0.00","-42.10"
    "03/14/2026","10:00:00","PST","BRAMBLE","Payment","Completed","USD","-1,096.00","0.00","-1,096.00"
    "03/25/2026","10:00:00","PST","QUILLON","Payment","Completed","USD","2,900.00","-100.00","2,800.00"`,
  'from and to, with spaced signs': `
    Account Activity,,,,,
    ,ID,Datetime,From,To,Amount (total),Ending Balance
    ,1,2026-03-02T18:00:00,Me,FERNLEAF,- $42.10,
    ,2,2026-03-14T18:00:00Z,Me,BRAMBLE,"- $1,096.00",
    ,3,2026-03-25T18:00:00.123+01:00,QUILLON,Me,"+ $2,800.00",
    ,,,,,,$3661.90`,
  'an original amount before the booked one': `
    Date,Payee,Original Amount,Original Currency,Exchange Rate,Amount,Currency
    2026-03-02,FERNLEAF,-42.10,EUR,1,-42.10,EUR
    2026-03-14,BRAMBLE,-180000,JPY,164.2,-1096.00,EUR
    2026-03-25,QUILLON,2800.00,EUR,1,2800.00,EUR`,
  'unsigned amounts with a kind on each row': `
    Date,Type,Description,Amount
    3/2/2026,Card Purchase,FERNLEAF,42.10
    3/14/2026,ATM Withdrawal,BRAMBLE,1096.00
    3/25/2026,Direct Deposit,QUILLON,2800.00`,
  'unsigned amounts with only a balance to go by': `
    Date,Description,Amount,Balance
    2026-03-01,Opening balance,,2000.00
    2026-03-02,FERNLEAF,42.10,1957.90
    2026-03-14,BRAMBLE,1096.00,861.90
    2026-03-25,QUILLON,2800.00,3661.90`,
  'only money in marked': `
    Date,Description,Amount
    02-Mar-2026,FERNLEAF,42.10
    14-Mar-2026,BRAMBLE,"1,096.00"
    25-Mar-2026,QUILLON,"2,800.00 CR"`,
  'a trailing minus': `
    Datum|Omschrijving|Bedrag
    02-03-2026|FERNLEAF|42,10-
    14-03-2026|BRAMBLE|1.096,00-
    25-03-2026|QUILLON|2.800,00+`,
  'brackets, a sep line and totals': `
    sep=,
    Date,Description,Amount
    "March 2, 2026",FERNLEAF,($42.10)
    "Mar 14th, 2026",BRAMBLE,"$(1,096.00)"
    "Wednesday, March 25, 2026",QUILLON,"$2,800.00 "
    ,,
    ,Total,"$1,661.90"
    ,,1661.90`,
  'a flag for the balance before the one for the amount': `
    Date,Description,Balance,Dr/Cr,Amount,Dr/Cr
    02-03-2026  Mon,FERNLEAF,1957.90,CR,42.10,DR
    14-03-2026  Sat,BRAMBLE,861.90,CR,1096.00,DR
    25-03-2026  Wed,QUILLON,3661.90,CR,2800.00,CR`,
  'no header, and an unlabelled balance on top': `
    31/03/2026;3661,90;;12345678901
    25/03/2026;2800,00;;;QUILLON;
    14/03/2026;-1096,00;;;BRAMBLE;
    02/03/2026;-42,10;;;FERNLEAF;`,
  'dated turnover rows': `
    Date,Details,Amount,Debit/Credit
    02.03.2026,FERNLEAF,42.10,D
    14.03.2026,BRAMBLE,1096.00,D
    25.03.2026,QUILLON,2800.00,K
    31.03.2026,Turnover,1138.10,D
    31.03.2026,Turnover,2800.00,K`,
  'a dated total': `
    Date,Description,Amount
    2026-03-02,FERNLEAF,-42.10
    2026-03-14,BRAMBLE,-1096.00
    2026-03-25,QUILLON,2800.00
    2026-03-31,Total,1661.90`,
  'zeros and dashes for the empty side': `
    Date,Payee,Outflow,Inflow,Cleared
    03/02/2026,FERNLEAF,$42.10,$0.00,C
    03/14/2026,BRAMBLE,$1096.00,$ -,C
    03/25/2026,QUILLON,-,$2800.00,C`,
  'a header repeated on each page': `
    Date,Description,Amount
    2026-03-02,FERNLEAF,-42.10
    Page 1 of 2
    Date,Description,Amount
    2026-03-14,BRAMBLE,-1096.00
    2026-03-25,QUILLON,2800.00`,
  'spreadsheet day numbers and floating-point noise': `
    Date,Description,Amount
    46083,FERNLEAF,-42.099999999999994
    46095,BRAMBLE,-1096
    46106,QUILLON,2800`,
  'epoch times': `
    timestamp,merchant,amount
    1772452800,FERNLEAF,-42.10
    1773489600000,BRAMBLE,-1096
    1774440000,QUILLON,2800`,
  'every row saved as one quoted cell': `
    "Date,Description,Amount"
    "2026-03-02,""FERNLEAF"",-42.10"
    "2026-03-14,BRAMBLE,""-1,096.00"""
    "2026-03-25,QUILLON,2800.00"`,
  'single quotes': `
    'Date','Description','Amount'
    '2026-03-02','FERNLEAF','-42,10'
    '2026-03-14','BRAMBLE','-1096,00'
    '2026-03-25','QUILLON','2800,00'`,
  'spaces around cells, and cells guarded as formulas': `
    Date , Description , Amount
    ="2026-03-02", "FERNLEAF" , -42.10
    ="2026-03-14", "BRAMBLE" , "-1,096.00"
    ="2026-03-25", "QUILLON" , 2800.00`,
  'columns lined up with spaces': `
    Date        Description     Amount
    2026-03-02  FERNLEAF        -42.10
    2026-03-14  BRAMBLE       -1096.00
    2026-03-25  QUILLON        2800.00`,
  'unquoted grouping': `
    Date,Description,Amount
    2026-03-02,FERNLEAF,-42.10
    2026-03-14,BRAMBLE,-1,096.00
    2026-03-25,QUILLON,2,800.00`,
  'unquoted decimal commas': `
    Date,Description,Amount
    2026-03-02,FERNLEAF,-42,10
    2026-03-14,BRAMBLE,-1096,00
    2026-03-25,QUILLON,2800,00`,
  'headings in camel and snake case': `
    bookingDate,counterparty_name,TRANSACTION_AMOUNT,runningBalance
    2026.03.02.,FERNLEAF,–42.10,1957.90
    2026. 03. 14.,BRAMBLE,−1096.00,861.90
    2026/3/25,QUILLON,2800.00,3661.90`,
  'a statement date on every row': `
    Statement Date,Date,Description,Amount
    31/03/2026,02/03/2026 14:05,FERNLEAF,-42.10
    31/03/2026,14/03/2026 2:05 PM,BRAMBLE,-1096.00
    31/03/2026,14:05 25-03-2026,QUILLON,2800.00`,
  'no header, and whole amounts as a spreadsheet saves them': `
    3/2/2026,FERNLEAF,42.1,
    3/14/2026,BRAMBLE,1096,
    3/25/2026,QUILLON,,2800`,
  'no header, and a sort code before the date': `
    40-47-84,11223344,02/03/2026,FERNLEAF,-42.10
    40-47-84,11223344,14/03/2026,BRAMBLE,-1096.00
    40-47-84,11223344,25/03/2026,QUILLON,2800.00`,
  'an authorisation beside its payment': `
    Date,Name,Type,Status,Amount,Balance
    03/02/2026,FERNLEAF,Payment,Completed,-42.10,1957.90
    03/13/2026,BRAMBLE,General Authorization,Completed,-1096.00,1957.90
    03/14/2026,BRAMBLE,Payment,Completed,-1096.00,861.90
    03/25/2026,QUILLON,Payment,Completed,2800.00,3661.90`,
  'spending positive, as only the categories show': `
    date,name,amount,category
    2026-03-02,FERNLEAF,42.1,Groceries
    2026-03-14,BRAMBLE,1096,Shopping
    2026-03-25,QUILLON,-2800,Income`,
  'the member on either side of a payment': `
    Datetime,Type,From,To,Amount (total)
    2026-03-02T18:00:00,Payment,Ada Me,FERNLEAF,- $42.10
    2026-03-14T18:00:00,Charge,BRAMBLE,Ada Me,"- $1,096.00"
    2026-03-25T18:00:00,Payment,QUILLON,Ada Me,"+ $2,800.00"`,
  'amounts after fees, between a source and a target': `
    Direction,Created on,Source fee amount,Source name,Source amount (after fees),Target name
    OUT,2026-03-02,0.00,Ada Me,42.10,FERNLEAF
    OUT,2026-03-14,6.00,Ada Me,1090.00,BRAMBLE
    IN,2026-03-25,1.00,QUILLON,2800.00,Ada Me`,
  'the purchase date under Time, and placeholders for a description': `
    Time,Action,Description,Amount,Settled Date
    2026-03-02T10:00:00+11:00,FERNLEAF,No Description,-42.10,2026-03-03
    2026-03-14T10:00:00+11:00,BRAMBLE,4835-****-****-1234  Df,-1096.00,2026-03-16
    2026-03-25T10:00:00+11:00,QUILLON,No Description,2800.00,2026-03-25`,
  'unsigned amounts under a title for each side': `
    Deposits and other credits
    Date,Description,Amount
    03/25/2026,QUILLON,2800.00
    Total deposits,,2800.00
    Withdrawals and other debits
    Date,Description,Amount
    03/02/2026,FERNLEAF,42.10
    03/14/2026,BRAMBLE,1096.00`,
  'a paragraph of labelled lines for each transaction': `
    From: 01/03/2026 to 31/03/2026

    Date: 25/03/2026
    Description: QUILLON
    Amount: 2800.00

    Date: 14/03/2026
    Description: BRAMBLE
    Amount: -1096.00

    Date: 02/03/2026
    Description: FERNLEAF
    Amount: -42.10`,
  'the day, month and year in columns of their own': `
    Day,Month,Year,Description,Amount
    2,3,2026,FERNLEAF,-42.10
    14,Mar,2026,BRAMBLE,-1096.00
    25,3,2026,QUILLON,2800.00`,
  'Japanese columns for the parts of a date': `
    操作日(年),操作日(月),操作日(日),摘要,お支払金額,お預り金額
    2026,3,2,FERNLEAF,42.10,
    2026,3,14,BRAMBLE,1096,
    2026,3,25,QUILLON,,2800`,
  'Japanese eras, and a date as a browser prints it': `
    Date,Description,Amount
    R08.03.02,FERNLEAF,-42.10
    令和8年3月14日,BRAMBLE,-1096.00
    Wed Mar 25 2026 10:00:00 GMT+0100 (Central European Standard Time),QUILLON,2800.00`,
  'a sign column that marks only money in': `
    Date,Transaction Details,Amount(in Rs),BillingAmountSign
    02/03/2026,FERNLEAF,42.10,
    14/03/2026,BRAMBLE,1096.00,
    25/03/2026,QUILLON,2800.00,CR`,
  'the day that each record was made, before its date': `
    created_at,date,description,amount
    2026-04-01,2026-03-02,FERNLEAF,-42.10
    2026-04-02,2026-03-14,BRAMBLE,-1096.00
    2026-04-03,2026-03-25,QUILLON,2800.00`,
  'a shortened balance label, and pre-authorised debits under one balance': `
    Date;Description;Type;Amount;Balance
    02/03/2026;FERNLEAF;Pre-authorization;-42,10;3661,90
    02/03/2026;SDO CTA/APL AUTOMATICAS;;1957,90;3661,90
    14/03/2026;BRAMBLE;Order;-1096,00;3661,90
    25/03/2026;QUILLON;;2800,00;3661,90`,
  exponents: `
    Date,Description,Amount
    2026-03-02,FERNLEAF,-4.21E+01
    2026-03-14,BRAMBLE,-1.096e3
    2026-03-25,QUILLON,2.8E+03`,
  'an amount, and the same again in two sides': `
    Date,Name,Amount,Money Out,Money In
    02/03/2026,FERNLEAF,42.10,-42.10,
    14/03/2026,BRAMBLE,1096.00,-1096.00,
    25/03/2026,QUILLON,2800.00,,2800.00`,
};

describe('one statement, however it is laid out', () => {
  it.each(Object.entries(LAYOUTS))('%s', async (name, file) => {
    const outflow = name.includes('do not know') ? 'positive' : undefined;
    expect(await rowsIn(file, { outflow })).toEqual(SAME);
  });

  const accented =
    'Date;Libellé;Montant\n02/03/2026;CRÊPERIE ÉTOILÉE;-7,80 €\n14/03/2026;L’ÎLOT FLEURI;-19,95 €\n';

  it.each([
    ['utf8', false],
    ['utf8', true],
    ['windows-1252', false],
    ['utf16le', true],
    ['utf16be', true],
  ])('%s, byte-order mark %s, with any line end', async (encoding, addBOM) => {
    for (const end of ['\n', '\r\n', '\r', '\r\r\n']) {
      const bytes = iconv.encode(accented.replaceAll('\n', end), encoding, {
        addBOM,
      });
      expect(await rowsIn(bytes)).toEqual([
        '2026-03-02 7.80 CRÊPERIE ÉTOILÉE',
        '2026-03-14 19.95 L’ÎLOT FLEURI',
      ]);
    }
  });

  it('keeps a lone accent in English text', async () => {
    const text = 'The coffee and the tea company of the north É';
    const file = `Date,Description,Amount\n2026-03-02,${text},-4.35\n2026-03-03,payment to the station for the parking,-1.00`;
    expect((await rowsIn(file))[0]).toContain(text);
  });

  it('finds the encoding when the first accent comes late', async () => {
    const text = `Date,Description,Amount\n${'2026-03-02,FERNLEAF GROCER,-1.00\n'.repeat(2000)}2026-03-03,CAFÉ MÖWE,-4.35\n`;
    for (const bytes of [fileOf(text), iconv.encode(text, 'windows-1252')]) {
      expect((await rowsIn(bytes)).at(-1)).toBe('2026-03-03 4.35 CAFÉ MÖWE');
    }
  });
});

it('gives an amount its own currency where a row names several', async () => {
  const { accounts } = await statement(`
    Direction,Created on,Source amount,Source currency,Target name,Target amount,Target currency
    OUT,2026-03-02,4.50,EUR,Fernleaf,4.90,USD
    IN,2026-03-25,20.00,EUR,Quillon,20.00,EUR`);
  expect(accounts).toMatchObject([
    { currency: 'EUR', rows: [{ amount: 450 }, { amount: -2000 }] },
  ]);
});

it('asks about two columns with unknown headings, when the rows do not show which is money out', async () => {
  const file = `
    Date,Description,Rruzh,Dlanti
    2026-03-02,FERNLEAF,,4.50
    2026-03-03,BRAMBLE,,12.00
    2026-03-25,QUILLON,2000.00,`;
  await expect(statement(file)).rejects.toThrow(/"about":"outflow"/);
  expect((await rowsIn(file, { outflow: 'positive' }))[0]).toBe(
    '2026-03-02 4.50 FERNLEAF',
  );
});

it('reads a column of cents as cents', async () => {
  expect(
    await rowsIn(`
    date,description,amount_cents,balance_cents
    2026-03-02,FERNLEAF,-450,9550
    2026-03-03,QUILLON,200000,209550`),
  ).toEqual(['2026-03-02 4.50 FERNLEAF', '2026-03-03 -2000.00 QUILLON']);
});

it('takes long texts under a heading that elsewhere means a kind of row', async () => {
  const text =
    'Auftraggeber: FERNLEAF Buchungstext: Einkauf vom 1. März Ref. 12345';
  expect(
    await rowsIn(
      `Buchungstag;Vorgang;Buchungstext;Umsatz in EUR\n02.03.2026;Lastschrift;${text};-4,50`,
    ),
  ).toEqual([`2026-03-02 4.50 ${text}`]);
});

it("sees no jump in today's balance repeated on every row", async () => {
  expect(
    await statement(`
    Date,Description,Amount,Account balance
    2026-03-02,FERNLEAF,-4.50,90.00
    2026-03-03,BRAMBLE,-5.50,90.00`),
  ).toMatchObject({ cautions: [], accounts: [{ balance: { amount: 9000 } }] });
});

it('takes a direct debit on a card for its repayment', async () => {
  const file = `
    Date,Description,Amount
    2026-03-02,FERNLEAF,-4.50
    2026-03-03,BRAMBLE,-5.50
    2026-03-25,DIRECT DEBIT PAYMENT,10.00`;
  expect((await rowsIn(file, { accountType: 'credit' }))[0]).toBe(
    '2026-03-02 4.50 FERNLEAF',
  );
});

/** What banks write before a payee. */
export const LEAD_INS = `pos, pos debit, pos purchase, point of sale, debit, debit card, debit purchase, dbt crd, dbt,
  checkcard, check card, chkcard, check crd, card purchase, card payment, card transaction, card, credit card purchase,
  purchase, purch, pur, authorized, recurring, preauthorized, pre authorized, pre auth, pending, contactless, with pin,
  pin purchase, visa, vis, visa debit, mastercard, maestro, eftpos, interac, idp, ach, ach credit, eft, electronic,
  external, online, online banking, internet banking, mobile banking, direct debit, dd, ddr, deb, standing order, so,
  sto, bill payment, bill pay, billpay, bpay, faster payment, faster payments, fpi, fpo, bgc, bacs, bank giro credit,
  bank credit, direct credit, payment, payments, pmt, autopay, automatic payment, paid, sent, received, receipt,
  thank you, transfer, xfer, tfr, trf, bank transfer, internet transfer, internet tfr, internet trf,
  mobile transfer, mobile payment, wire,
  outgoing, incoming, remittance, another bank, withdrawal, deposit, direct deposit, refund, return, reversal,
  apple pay, aplpay, google pay, gpay, samsung pay, www, http, https, compra, compras, tarjeta, tarj, pago, pago movil,
  recibo, adeudo, cargo por, domiciliacion, transferencia, a favor, devolucion, abono, paiement, par carte, achat,
  carte, cb, facture carte, prlv, prelevement, sepa, vir, virement, inst, emis, recu, remboursement, kartenzahlung,
  lastschrift, basislastschrift, folgelastschrift, dauerauftrag, uberweisung, ueberweisung, gutschrift, girocard,
  einkauf, pagamento, acquisto, addebito, bonifico, pix, enviado, recebido, bea, betaalpas, betaalautomaat, incasso,
  ideal, overboeking, kortkop, varekjop, platba kartou, platnosc karta, przelew, upi, neft, imps,
  tramite pos, su pos, pagamento pos, sdd, addebito diretto, presso, no debito, no credito, com cartao, cartao,
  deb mc, deb autor, debito automatico, de boleto, boleto, efetuado, de conta, pag boleto, enviada, recebida,
  pelo pix, transf, pix qrs, zakup przy uzyciu karty, tytul, twint, bancontact, ach d, ach c, nach, ecs, bil onl,
  neft cr, neft dr, rtgs, p2m, p2a, upi dr, upi cr, ecom, c idp, デビット, 口座振替,
  transaccion, compra internet, pagamento pos del, pagamento carta, pasnr, vps`;

/** Before a colon or between slashes, these label the field that holds the name. */
export const NAME_LABELS = `name, naam, auftraggeber, empfanger, empfaenger, beneficiary, beneficiario, beneficiaire,
  adres, nazwa nadawcy, nazwa odbiorcy`;

/** Skipped only after a lead-in, since names start with them too. */
export const JOINERS = `to, from, at, on, for, by, via, of, a, en, de, con, du, an, von, bei, ore, credit, x, nr, no`;

/** Take a payment for someone else, whose name follows. */
export const PROCESSORS = `PayPal=pp=paypal inst xfer=paypal payment=paypal europe, Square!=sq=squ, Toast!=tst, SumUp,
  Zettle=izettle=iz=ztl, Stripe!, Shopify=sp, Google=goog, Clover!=clv, Worldpay=wp, Adyen, Mollie!, GoCardless=gc,
  Paddle!=paddle.net, FastSpring=fs, Mercado Pago=merpago, PagSeguro, Nayax=nya=nyx, Dojo!, Curve!=crv, Payoneer,
  Sagepay, Amazon Pay,
  Razorpay=raz, PayU=pyu, Paytm, BillDesk`;

/** Carry money between people. */
export const PERSON_SERVICES = `Zelle, Venmo, Cash App=sq cash=square cash, Apple Cash,
  Interac e-Transfer=e transfer=etrnsfr=send e tfr, Bizum, Swish, Tikkie, Paym, Osko, PayID, MB Way, Lydia!`;

/** Whatever follows one of these is no longer the payee's name. */
export const NAME_ENDS = `ltd, limited, plc, llp, llc, inc, corp, pty, gmbh, ag, kg, bv, nv, sarl, srl, sl, slu, sau,
  ltda, com, net, org, co uk, www, http, https, ppd, ccd, web id, des, indn, ach, dd, sepa, direct debit,
  standing order, payment, payments, pmt, pmts, pymt, pymts, paymt, epay, epayment, autopay, auto pay, billpay,
  bill pay, purchase, pos, contactless, pending, recurring, payroll, salary, dir dep, direct dep, direct deposit,
  refund, refunded, reversal, return, value date, sagt danke,
  pvt, miasto, machtiging, buchungstext, parcela,
  remi`;

/** Announce a number that differs on every row. */
export const REFERENCE_WORDS = `ref, reference, referencia, referenz, conf, confirmation, id, inv, invoice, order, txn,
  trace, auth, mandate, cd, concepto`;

export const MONTHS = `jan january feb february mar march apr april may jun june jul july aug august sep sept september
  oct october nov november dec december enero febrero marzo abril mayo junio julio agosto septiembre octubre noviembre
  diciembre janvier fevrier avril juin juillet aout septembre octobre novembre decembre januar februar marz juni juli
  oktober dezember`;

/** Words that say what kind of movement a row is. The longest phrase wins. */
export const CUES = {
  purchase: `pos, point of sale, purchase, debit card, checkcard, check card, card payment to, card transaction,
    credit card purchase, contactless, eftpos, visa debit, gift card, compra, achat, paiement par carte, kartenzahlung,
    acquisto, dbt crd, debit crd, check crd, chk crd`,
  payment: `payment, payments, pmt, pymt, pymnt, autopay, auto pay, epay, epayment, billpay, bill pay, direct debit,
    dd, repayment, pago, recibo, paiement, prelevement, zahlung, lastschrift, pagamento, betaling`,
  thanks: `payment thank you, payment received thank you, pymt thank you, thank you for your payment,
    gracias por su pago, paiement merci`,
  creditCard: `credit card, credit cards, creditcard, credit crd, crcardpmt, cr card, crd, cc payment, cc pmt,
    cardmember, card services, card online payment, tarjeta de credito, tarjeta credito, liquidacion tarjeta,
    carte de credit, kreditkarte, kreditkartenabrechnung, carta di credito, cartao de credito, fatura cartao,
    pagamento de fatura, pagamento fatura, pagto fatura, pagamento da fatura`,
  transfer: `transfer, transfers, xfer, tfr, trf, trnsfr, standing order, faster payment, faster payments, fpo, fpi,
    wire, remittance, transferencia, virement, vir, uberweisung, ueberweisung, dauerauftrag, bonifico, pix,
    overboeking, overschrijving, overforing, przelew, prevod, neft, imps, move to, moved to, move from, moved from,
    sweep to, sweep from`,
  /** Pays shops and people alike. */
  instant: `upi`,
  ownAccount: `to checking, to chequing, to chk, own account, own accounts, between accounts, internal transfer,
    to current account, overdraft protection, balance transfer, traspaso, entre cuentas, cuenta propia,
    virement interne, umbuchung, eigenubertrag, giroconto, eigen rekening, overdraft transfer,
    exchanged to, general currency conversion`,
  /** Only on an inflow: an outflow "from checking" may go to anyone. */
  fromOwnAccount: `from checking, from chequing, from chk, from current account,
    top up by, top up from, add cash, added cash, money added, deposit to pp account, general card deposit,
    general credit card deposit`,
  savings: `to savings, from savings, to saving, to sav, from sav, savings account, savings transfer, savings deposit,
    to saver, from saver, regular saver, to pot, from pot, pot transfer, to vault, from vault, save the change,
    keep the change, autosave, auto save,
    save as you go, round up, round ups, roundup, roundups, cash isa, to isa, from isa, shares isa,
    lifetime isa, sipp, roth ira, ira contribution, 401k, tfsa, rrsp, brokerage, money market, term deposit,
    fixed deposit, emergency fund, cuenta de ahorro, cuenta de ahorros, cuenta ahorro, plan de pensiones, livret,
    sparkonto, sparplan, sparrate, tagesgeld, tagesgeldkonto, festgeld, spaarrekening, conto deposito, poupanca,
    aplicacao, resgate, tesouro direto, recurring deposit, mutual fund, 定期預金, 積立,
    to pocket, from pocket, pocket withdrawal`,
  /** Savings only beside transfer wording, or alone. */
  saving: `savings, saving, saver, isa, investment, investments, ahorro, ahorros, epargne, sparen, risparmio`,
  cash: `atm, lnk, cash withdrawal, card withdrawal, credit card withdrawal, cash wdl, withdrawal in cash,
    cash machine, cashpoint, cash advance, cajero, retiro efectivo, retiro de efectivo, retirada efectivo,
    retirada de efectivo, reintegro, retrait, geldautomat, bargeld*, barauszahlung, prelievo, saque, levantamento,
    geldautomaat, geldmaat, bankomat*,
    atw, nwd`,
  fee: `bank fee, bank fees, bank charge, bank charges, account fee, service fee, service charge, monthly fee,
    maintenance fee, annual fee, late fee, late payment fee, atm fee, withdrawal fee, advance fee, transaction fee,
    trans fee, txn fee, purchase fee, purch fee, transfer fee, wire fee, card fee, cash fee, conversion fee,
    exchange fee, fx fee, foreign fee, sterling fee, usage fee, statement fee, item fee, nsf, insufficient funds,
    overdraft, od fee, finance charge, returned payment fee, comision, comisiones, cuota de manejo, frais bancaires,
    frais de tenue, cotisation carte, agios, kontofuhrung*, kontofuehrung*, entgelt*, commissioni, tarifa bancaria,
    iof, anuidade, cesta de servicos, 手数料, 年会費`,
  interest: `interest, int paid, intereses, interets, zinsen, sollzinsen, habenzinsen, interessi, juros, rente,
    rendimento, rendimentos, rend pago, 利息`,
  pay: `payroll, salary, salaries, wage, wages, paycheck, paycheque, direct dep, dir dep, direct deposit, net pay,
    bonus, pension, annuity, dividend*, benefit, benefits, social security, soc sec, ssa treas, unemployment,
    universal credit, dwp, hmrc, irs treas, tax refund, tax ref, tax credit, centrelink, stipend, nomina, salario,
    sueldo, prestacion, salaire, allocation*, gehalt, lohn, bezuge, kindergeld, stipendio, salaris, wynagrodzenie, mzda,
    給料, 給与, 賞与`,
  refund: `refund, refunds, refunded, rfnd, return, returned, reversal, reversed, chargeback, credit voucher,
    statement credit, cashback, cash back, rebate, reimburs*, devolucion, reembolso, remboursement, erstattung,
    ruckerstattung, rueckerstattung, retoure, storno, rimborso, estorno, terugbetaling, zwrot,
    返金, 返品`,
  loan: `loan, loans, drawdown, prestamo, darlehen*, prestito, emprestimo, lening`,
};

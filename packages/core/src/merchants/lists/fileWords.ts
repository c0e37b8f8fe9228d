/** Categories as banks and budgeting apps name them. Anything else is read as the words of a trade. */
export const FILE_CATEGORIES = {
  groceries: `food groceries, supermarkets, comestibles, alimentation, boodschappen`,
  dining: `food drink, food dining, eating out, alcohol bars, bars, meals, restauracion, comer fuera`,
  shopping: `merchandise, general merchandise, retail, electronics software, home furnishings, pets, compras`,
  transport: `transportation, auto transport, gas fuel, gas automotive, gas, auto, car, commute, transporte`,
  travel: `holiday, vacation, lodging, air travel, accommodation`,
  entertainment: `music, movies dvds, recreation, leisure, hobbies, ocio, loisirs, freizeit`,
  subscriptions: `television, software, suscripciones`,
  health: `health wellness, health fitness, salud, sante, gesundheit`,
  personal_care: `personal care, cuidado personal`,
  housing: `mortgage rent, home services, vivienda, logement, wohnen`,
  utilities: `bills utilities, phone, telephone, cable, suministros`,
  education: `educacion`,
  childcare: `babysitter daycare`,
  debt: `debts, auto payment, student loan, loan payment, deudas`,
  fees: `fee, fees charges, fees adjustments, bank fee, bank fees, atm fee, service fee, late fee, finance charge,
    interest charge, comisiones`,
  cash: `atm, cash atm, atm withdrawal, efectivo`,
  people: `family friends, personas`,
  giving: `gifts donations, charitable giving, donaciones`,
  income: `paycheck, paychecks, salary, wages, payroll, bonus, interest income, dividends, ingresos, nomina, gehalt`,
  refund: `refunds, reimbursement, returned purchase, reembolsos`,
  savings: `savings, ahorro`,
  investing: `investment, investments, inversion, inversiones`,
  card: `credit card payment, credit card payments`,
  transfer: `internal transfer, internal transfers, account transfer, own account, own accounts, own transfer,
    between accounts, transfer between accounts, transfers between accounts, traspaso, traspasos, umbuchung,
    virement interne, virements internes, giroconto`,
};

/** Card networks' merchant category codes, which OFX and some CSV files give. */
export const MERCHANT_CODES = {
  groceries: '5300 5411 5422 5441 5451 5462 5499 5921',
  dining: '5811-5814',
  shopping: '5200-5261 5310-5399 5611-5699 5712-5735 5940-5949 5970 5992 5995',
  taxi: '4121',
  transport: '4111-4112 4131 4784 5533 5541-5542 5552 7523 7531-7549',
  travel: '3000-3999 4411 4511 4722 7011 7512',
  entertainment: '5816 7832 7922 7929 7991-7996 7998-7999',
  subscriptions: '5815 5817-5818 5968',
  health: '5912 7997 8011-8099',
  personal_care: '5977 7210-7216 7230 7297-7298',
  housing: '6513',
  utilities: '4814 4899-4900',
  insurance: '5960 6300',
  education: '8211-8299',
  childcare: '8351',
  taxes: '9311',
  cash: '6010-6011',
  giving: '8398 8661',
};

/** Kinds of row that can only be a move between the member's own pots or accounts, whatever the pot is called. */
export const MOVE_TYPES = {
  savings: `pot transfer, vault transfer, space transfer, savings transfer, round up, roundup`,
  transfer: `${FILE_CATEGORIES.transfer}, own account transfer, exchange, currency exchange, conversion,
    general currency conversion, general withdrawal, user initiated withdrawal`,
};

/** Codes for the kind of row, from OFX, ISO 20022 and common bank exports. Spelled-out kinds are read as cues. */
export const ROW_TYPES = {
  purchase: `deb, sale, card payment, card, posd`,
  cash: `cash, cpt, cwdl`,
  fee: `fee, fees, srvchg, chg, chrg`,
  interest: `int, intr`,
  pay: `div, directdep, sala`,
  transfer: `so, sto, ft, bp, stdo, esct`,
};

const INSTEAD =
  'Download your transactions from your bank as CSV, Excel, OFX or PDF.';
const SHORTER = 'Export shorter periods, and upload them together.';

const rows = (count: number, first: number): string =>
  count === 1
    ? `Row ${first} was`
    : `${count} rows, starting with row ${first}, were`;

export const statements = {
  questions: {
    dateOrder: (written: string, dayFirst: string, monthFirst: string) =>
      `Is ${written} ${dayFirst} or ${monthFirst}?`,
    dayFirst: (day: string) => `${day} (day first)`,
    monthFirst: (day: string) => `${day} (month first)`,
    outflow: (amount: string, description: string) =>
      `Is ${amount} for “${description}” money you spent or money you received?`,
    spent: 'Money I spent',
    received: 'Money I received',
    decimalMark: (amount: string) =>
      `In ${amount}, does the point mark thousands or decimals?`,
    thousands: 'Thousands',
    decimals: 'Decimals',
    amountColumn: (columns: string[]) =>
      `Which column holds each transaction’s amount: ${columns.join(' or ')}?`,
    column: (heading: string, number: number, example: string) =>
      `${heading || `Column ${number}`} (${example})`,
  },
  refusals: {
    image: `This is a picture, which we can’t read. ${INSTEAD}`,
    scan: 'This PDF is a scan or a photo, with no text to read. Download the statement from your bank’s website or app instead.',
    needsPassword:
      'This PDF is locked. Enter the password that your bank gave you for it.',
    wrongPassword:
      'That password doesn’t open this PDF. Your bank’s message usually says what it is made of.',
    lockedWorkbook:
      'This workbook is locked. Open it, save a copy without a password, and upload that.',
    damaged:
      'This file is damaged or incomplete. Download it from your bank again.',
    archive:
      'This is a compressed folder. Unpack it, and upload the statements inside.',
    webPage: `This is a web page without transactions, perhaps a sign-in page. ${INSTEAD}`,
    empty: 'This file is empty. Download it from your bank again.',
    notStatement: `We found no dates with amounts in this file. ${INSTEAD}`,
    noTransactions:
      'This statement holds no transactions. Download one for a longer period.',
    cutShort:
      'This file stops partway through. Download it from your bank again.',
    tooMuchMoney:
      'The amounts in this file are too large to add up. Check that the amount column holds no account or reference numbers.',
    badDate: (row: number, value: string) =>
      `Row ${row} has “${value}” where its date should be. Correct it, or download the file again.`,
    noYear: (row: number, value: string) =>
      `The date “${value}” in row ${row} has no year, and no title gives a period that settles it. Export the file with full dates.`,
    badAmount: (row: number, value: string) =>
      `Row ${row} has “${value}” where its amount should be. Correct it, or download the file again.`,
    tooPrecise: (row: number, value: string) =>
      `The amount “${value}” in row ${row} has decimals, and this currency has none. Check the currency.`,
  },
  limits: {
    tooLarge: (most: string) =>
      `This file is over the limit of ${most} MB. ${SHORTER}`,
    tooManyRows: (most: string) =>
      `This file is over the limit of ${most} rows. ${SHORTER}`,
    tooManyPages: (most: string) =>
      `This PDF is over the limit of ${most} pages. ${SHORTER}`,
    unpacksTooLarge: (most: string) =>
      `Unpacked, this file is over the limit of ${most} MB. ${SHORTER}`,
    tooSlow: (most: string) =>
      `Opening this workbook took over the limit of ${most} seconds. ${SHORTER}`,
    lineTooLong: (most: string) =>
      `A line in this file is over the limit of ${most} MB. ${INSTEAD}`,
    tooDeep: (most: string) =>
      `This file’s tags are nested past the limit of ${most} levels. ${INSTEAD}`,
  },
  doubts: {
    doesNotAddUp: (gap: string) =>
      `The transactions that we read don’t add up to this statement’s own figures: they are ${gap} off.`,
    unclearRows:
      'We can’t tell for sure which lines of this PDF are transactions, and found no balances or totals to check them against.',
  },
  otherFormat: 'If your bank offers CSV, Excel or OFX, upload that instead.',
  proofs: {
    closingBalance: 'Adds up to the statement’s closing balance',
    runningBalance: 'Adds up to the statement’s running balance',
    totals: 'Adds up to the statement’s totals',
    nothing:
      'This PDF has no balances or totals to check against. Compare the transactions with it before you save.',
  },
  codePages: {
    'windows-1252': 'Western European',
    'windows-1250': 'Central European',
    'iso-8859-2': 'Central European',
    cp852: 'Central European',
    'windows-1257': 'Baltic',
    'windows-1254': 'Turkish',
    'windows-1251': 'Cyrillic',
    'koi8-r': 'Cyrillic',
    'windows-1253': 'Greek',
    'windows-1255': 'Hebrew',
    'windows-1256': 'Arabic',
    'windows-874': 'Thai',
    'windows-1258': 'Vietnamese',
    cp932: 'Japanese',
    cp949: 'Korean',
    gb18030: 'Simplified Chinese',
    big5: 'Traditional Chinese',
    cp850: 'Western European',
    macintosh: 'Western European',
  },
  cautions: {
    cutAmount: (_count: number, row: number) =>
      `The file ends in the amount of row ${row}, which may be cut off. Check it, or download the file again.`,
    neutral: (count: number, row: number) =>
      `${rows(count, row)} left out as neither money in nor money out.`,
    unlisted: (count: number, row: number) =>
      `${rows(count, row)} left out for being no part of the statement’s balance.`,
    notCash: (count: number, row: number) =>
      `${rows(count, row)} left out as the value of a property or a loan.`,
    balanceGap: (count: number, row: number) =>
      `The balance jumps ${count === 1 ? 'at' : `in ${count} places, first at`} row ${row}, so transactions may be missing. Export again without filters.`,
    notCompleted: (count: number, row: number) =>
      `${rows(count, row)} left out as declined, cancelled or not yet made.`,
    undated: (count: number, row: number) =>
      `${rows(count, row)} left out for having no date.`,
    noAmount: (count: number, row: number) =>
      `${rows(count, row)} left out for having no amount.`,
    otherTable: (count: number, row: number) =>
      `${rows(count, row)} left out for being in a table with other columns.`,
  },
};

const INSTEAD =
  'Download your transactions from your bank as CSV, OFX, QIF or CAMT.053.';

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
    pdf: `This is a PDF, which we can’t read. ${INSTEAD}`,
    image: `This is a picture, which we can’t read. ${INSTEAD}`,
    workbook:
      'This is a spreadsheet workbook. Open it, save it as CSV, and upload that.',
    archive:
      'This is a compressed folder. Unpack it, and upload the statements inside.',
    webPage: `This is a web page, even if its name says otherwise. ${INSTEAD}`,
    empty: 'This file is empty. Download it from your bank again.',
    notStatement: `We found no dates with amounts in this file. ${INSTEAD}`,
    noTransactions:
      'This statement holds no transactions. Download one for a longer period.',
    cutShort:
      'This file stops partway through. Download it from your bank again.',
    tooMuchMoney:
      'The amounts in this file are too large to add up. Check that the amount column holds no account or reference numbers.',
    tooLarge: (megabytes: number) =>
      `This file is over the limit of ${megabytes} MB. Export shorter periods, and upload them together.`,
    tooManyRows: (most: string) =>
      `This file is over the limit of ${most} rows. Export shorter periods, and upload them together.`,
    badDate: (row: number, value: string) =>
      `Row ${row} has “${value}” where its date should be. Correct it, or download the file again.`,
    noYear: (row: number, value: string) =>
      `The date “${value}” in row ${row} has no year, and no title gives a period that settles it. Export the file with full dates.`,
    badAmount: (row: number, value: string) =>
      `Row ${row} has “${value}” where its amount should be. Correct it, or download the file again.`,
    tooPrecise: (row: number, value: string) =>
      `The amount “${value}” in row ${row} has decimals, and this currency has none. Check the currency.`,
  },
  cautions: {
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

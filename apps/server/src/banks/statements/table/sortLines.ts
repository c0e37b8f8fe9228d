import { checkRowCount } from '../limits';
import type { Caution } from '../reading';
import { caution, refuseValue } from '../stop';
import { takeAmountApart } from '../values/amount';
import { dateReader, readDate } from '../values/date';
import { shareOf } from '../values/tally';
import { remembering, tidy } from '../values/text';
import { statusOf, type Status } from '../words/rows';
import type { Plan } from './columns';
import { cellOf, firstFilled, type Entry } from './entries';
import type { Line } from './line';
import { datedKindOf, undatedKindOf } from './lineKinds';
import { firstSection, sectionAfter } from './sections';
import type { Table } from './table';

export interface Sorted {
  entries: Entry[];
  /** Titles, balances and totals, which may name the account or its period. */
  asides: Line[];
  cautions: Caution[];
}

/** Tells transactions from the titles, totals, balances and run-on text around them. */
export function sortLines(table: Table, plan: Plan): Sorted {
  const entries: Entry[] = [];
  const asides = [...table.preamble];
  const cautions: Caution[] = [];
  for (const { row } of table.earlierRows) caution(cautions, 'otherTable', row);
  const dateIn = dateReader();
  const statusIn = remembering((cell): Status =>
    /^(true|yes|y)$/i.test(cell) && plan.status?.name.includes('pending')
      ? 'pending'
      : statusOf(cell),
  );
  const spellsDates = shareOf(plan.dates[0]?.values ?? [], readDate) > 0.5;
  const dateCellOf = (line: Line): string | undefined => {
    // A summary's first figure may stand under the dates, and pass for a spreadsheet's day number.
    if (
      spellsDates &&
      !firstFilled(line, plan.texts) &&
      takeAmountApart(cellOf(line, plan.dates[0]))
    )
      return undefined;
    for (const column of plan.dates)
      if (dateIn(cellOf(line, column))) return cellOf(line, column);
    return undefined;
  };
  const [firstRow = 0, lastRow = 0] = [
    table.lines.find(dateCellOf)?.row,
    table.lines.findLast(dateCellOf)?.row,
  ];
  const dating = { firstRow, lastRow, sharesDates: false };
  dating.sharesDates = table.lines.some(
    (line) =>
      !cellOf(line, plan.dates[0]) &&
      (line.row < lastRow || cellOf(line, plan.balance)) &&
      undatedKindOf(line, plan, dating) === 'blankDate',
  );
  const datedKindAt = datedKindOf(table, plan, dating);
  let section = firstSection(table);

  table.lines.forEach((line, at) => {
    const writtenDate = dateCellOf(line);
    const readings = writtenDate && dateIn(writtenDate);
    const status =
      section.status === 'posted'
        ? statusIn(cellOf(line, plan.status))
        : section.status;
    if (readings) {
      const kind = datedKindAt(at, status);
      const { row, cells, side = section.side } = line;
      if (kind === 'aside') asides.push(line);
      else if (kind !== 'entry') caution(cautions, kind, row);
      else
        checkRowCount(
          entries.push({
            row,
            cells,
            side,
            writtenDate,
            readings,
            pending: status === 'pending',
            more: '',
          }),
        );
      return;
    }
    const above = entries.at(-1);
    const kind = undatedKindOf(line, plan, dating);
    // Some banks print the date only on a day's first row.
    const sharesDate =
      kind === 'blankDate' && status === 'posted' && dating.sharesDates;
    if (kind === 'runOn' && above) {
      above.more = tidy(`${above.more} ${firstFilled(line, plan.texts)}`);
    } else if (
      kind === 'runOn' ||
      kind === 'aside' ||
      status === 'otherTable'
    ) {
      section = sectionAfter(line, section, table);
      asides.push(line);
    } else if (sharesDate && above) {
      entries.push({ ...above, ...line, more: '' });
    } else if (kind === 'badDate') {
      refuseValue('badDate', line.row, cellOf(line, plan.dates[0]));
    } else if (kind !== 'footnote') {
      caution(cautions, 'undated', line.row);
    }
  });
  return { entries, asides, cautions };
}

import type { Caution } from '../reading';
import { refuseValue } from '../stop';
import { countOf } from '../values/tally';
import { hasWords, remembering, tidy } from '../values/text';
import { isNeutralFlag } from '../words/directions';
import { isTotalLabel, wholeFigureKindOf } from '../words/figures';
import { balanceRowKind, isReservation } from '../words/rows';
import type { Plan } from './columns';
import { cellOf, firstFilled } from './entries';
import type { Line } from './line';
import { columnsOf } from './moneyColumns';
import { isNonZero } from './profile';
import type { Section } from './sections';
import type { Table } from './table';

const LONGEST_DATE = 60;

/** Where a table's dated lines lie, and whether a day's later rows go without a date. */
export interface Dating {
  firstRow: number;
  lastRow: number;
  sharesDates: boolean;
}

function statesBalance(
  at: number,
  { header, lines }: Table,
  plan: Plan,
  { firstRow, lastRow }: Dating,
): boolean {
  const line = lines[at] as Line;
  const text = cellOf(line, plan.texts[0]);
  // Among the rows, "Previous invoice" or "Credit balance" may describe a payment.
  const isEdge = line.row === firstRow || line.row === lastRow;
  const edgeKind =
    isEdge && !/^new balance/i.test(text) ? wholeFigureKindOf(text) : null;
  if (text)
    return (
      balanceRowKind(text) !== null ||
      (edgeKind !== null &&
        edgeKind !== 'total' &&
        (edgeKind !== 'carried' || line.row === firstRow))
    );
  // Without a header, a balance may stand unlabelled above or below the rows, in a shape of its own.
  const neighbour =
    at === 0 ? lines[1] : at === lines.length - 1 && lines[at - 1];
  const isOdd =
    header.length === 0 &&
    neighbour &&
    neighbour.cells.length !== line.cells.length &&
    !line.cells.some(hasWords);
  return isOdd || line.cells.some(balanceRowKind);
}

/** A payment app lists an authorisation beside the payment that follows it. Only the payment moves the balance. */
function movesNothing(at: number, { lines }: Table, plan: Plan): boolean {
  const line = lines[at] as Line;
  const balance = cellOf(line, plan.balance);
  return (
    balance !== '' &&
    [lines[at - 1], lines[at + 1]].some(
      (other) => other && cellOf(other, plan.balance) === balance,
    ) &&
    [plan.type, plan.flag].some((column) => isReservation(cellOf(line, column)))
  );
}

/** What a table's dated line is: a transaction, a balance, or a row to leave out with a caution. */
export function datedKindOf(
  table: Table,
  plan: Plan,
  dating: Dating,
): (
  at: number,
  status: Section['status'],
) => 'entry' | 'aside' | Caution['about'] {
  const moneyColumns = columnsOf(plan.amounts);
  const isNeutral = remembering(isNeutralFlag);
  return (at, status) => {
    const line = table.lines[at] as Line;
    if (status === 'otherTable') return status;
    if (status === 'void' || movesNothing(at, table, plan))
      return 'notCompleted';
    if (statesBalance(at, table, plan, dating)) return 'aside';
    if (isNeutral(cellOf(line, plan.flag))) return 'neutral';
    if (firstFilled(line, moneyColumns)) return 'entry';
    const word = moneyColumns
      .map((column) => cellOf(line, column))
      .find((cell) => /\p{L}/u.test(cell));
    return word ? refuseValue('badAmount', line.row, word) : 'noAmount';
  };
}

/** A word in the date's place, such as "Reserved", labels a row that the bank has yet to date. */
function isSpoiltDate(cell: string, isAmongRows: boolean): boolean {
  const start = tidy(cell, LONGEST_DATE);
  if (/\p{L}{2}\W.*\d/u.test(start) && !/^\d/.test(start)) return false;
  return (
    /\d[-/. ]+\w+[-/. ]+\d/.test(start) || (isAmongRows && /[#\d]/.test(start))
  );
}

/** What a line without a date is. */
export function undatedKindOf(
  line: Line,
  plan: Plan,
  { lastRow, sharesDates }: Dating,
): 'runOn' | 'aside' | 'badDate' | 'blankDate' | 'wordForDate' | 'footnote' {
  const dateCell = cellOf(line, plan.dates[0]);
  const text = firstFilled(line, plan.texts);
  const isAmongRows = line.row < lastRow;
  if (!/\d/.test(firstFilled(line, columnsOf(plan.amounts)))) {
    const runsOn =
      !dateCell &&
      text &&
      line.row <= lastRow + 1 &&
      !firstFilled(line, columnsOf(plan.amounts));
    return runsOn && !isTotalLabel(text) && !balanceRowKind(text)
      ? 'runOn'
      : 'aside';
  }
  // Where rows go without dates, so may a petrol station called "Total Access".
  const mayBeShop =
    sharesDates &&
    !wholeFigureKindOf(text) &&
    (isAmongRows || cellOf(line, plan.balance) !== '');
  const isTotal =
    isTotalLabel(line.cells.join(' ')) &&
    (dateCell || (!mayBeShop && (!isAmongRows || isTotalLabel(text))));
  const fillsBothSides =
    countOf(columnsOf(plan.amounts), (column) =>
      isNonZero(cellOf(line, column)),
    ) > 1;
  if (
    isTotal ||
    (fillsBothSides && !isAmongRows && !dateCell) ||
    line.cells.some(balanceRowKind)
  )
    return 'aside';
  if (isSpoiltDate(dateCell, isAmongRows)) return 'badDate';
  if (text && !dateCell) return 'blankDate';
  return text && isAmongRows ? 'wordForDate' : 'footnote';
}

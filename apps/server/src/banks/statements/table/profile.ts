import { takeAmountApart } from '../values/amount';
import { isRealDate, readDate, readDateOrNumber } from '../values/date';
import { shareOf, spreadOf } from '../values/tally';
import { fold } from '../values/text';
import { roleOf, type Role } from '../words/headings';
import type { Table } from './table';

/** A column, as a sample of the transactions shows it. */
export interface Column {
  index: number;
  heading: string;
  /** The heading, folded. */
  name: string;
  role: Role | null;
  /** One for each sampled row. */
  cells: string[];
  /** Its different values, without blanks. */
  values: string[];
  filledShare: number;
  holdsDates: boolean;
  holdsAmounts: boolean;
}

/** The first rows are taken in a run, so that a balance can be followed down them. */
const RUN_LENGTH = 60;
const SPREAD_SIZE = 60;
const VALUES_TO_TEST = 24;
const LONGEST_TYPE = 50;

export function isBlank(cell: string): boolean {
  return (
    cell === '' ||
    (cell.length <= 16 && /^\(?no description\)?$/i.test(cell)) ||
    (cell.length <= 4 &&
      /^([-–—*.]+|n\/?a|null|none|nan|\p{Sc} *-?)$/iu.test(cell))
  );
}

export function isNonZero(cell: string): boolean {
  return /[1-9]/.test(cell);
}

function sampleOf({ lines, header }: Table): string[][] {
  const dateAt = header.flatMap((heading, at) =>
    roleOf(heading) === 'date' ? at : [],
  );
  const isDated = (cells: readonly string[]): boolean =>
    dateAt.some((at) => readDateOrNumber(cells[at] ?? '')) ||
    cells.some(readDate);
  const picked = new Set([
    ...lines.slice(0, RUN_LENGTH),
    ...spreadOf(lines, SPREAD_SIZE),
  ]);
  // A column that is rarely filled, such as deposits, must still be seen.
  const width = Math.max(
    header.length,
    ...[...picked].map(({ cells }) => cells.length),
  );
  for (let at = 0; at < width; at++) {
    const line = lines.find(
      ({ cells }) => cells[at] && !/^[-0.,]*$/.test(cells[at] ?? ''),
    );
    if (line) picked.add(line);
  }
  const rows = [...picked].map(({ cells }) => cells);
  const dated = rows.filter(isDated);
  return dated.length > 0 ? dated : rows;
}

/** Some headings mean one thing at one bank and another at the next. */
function roleShown(heading: string, values: readonly string[]): Role | null {
  const role = roleOf(heading);
  if (role === 'type' && values.some(({ length }) => length > LONGEST_TYPE))
    return 'description';
  const isMoment =
    /^(time|hora|heure)$/i.test(heading) &&
    isRealDate(readDate(values[0] ?? ''));
  return isMoment ? 'date' : role;
}

export function profileColumns(table: Table): Column[] {
  const rows = sampleOf(table);
  const width = Math.max(
    table.header.length,
    ...rows.map(({ length }) => length),
  );
  return Array.from({ length: width }, (_, index) => {
    const heading = table.header[index] ?? '';
    const cells = rows.map((row) => row[index] ?? '');
    const values = [...new Set(cells)].filter((cell) => !isBlank(cell));
    const tested = spreadOf(values, VALUES_TO_TEST);
    const role = heading ? roleShown(heading, values) : null;
    // A heading earns the benefit of the doubt, so that one bad cell is reported and not worked around.
    const enough = role ? 0.5 : 0.75;
    const holdsDates =
      shareOf(
        tested,
        role === 'date'
          ? readDateOrNumber
          : (cell) => isRealDate(readDate(cell)),
      ) >= enough;
    return {
      index,
      heading,
      name: fold(heading),
      role,
      cells,
      values,
      filledShare: shareOf(cells, (cell) => !isBlank(cell)),
      holdsDates,
      holdsAmounts: !holdsDates && shareOf(tested, takeAmountApart) >= enough,
    };
  });
}

import { fold } from '../values/text';
import { holding } from '../words/list';
import type { Line } from './line';

const LINES_TO_SEARCH = 50;
const PARTS = [
  holding('year, jahr, ano, annee, anno, jaar, ^([^ ]+ )?年$'),
  holding('month, monat, mes, mois, mese, maand, ^([^ ]+ )?月$'),
  holding('day, tag, dia, jour, giorno, dag, ^([^ ]+ )?日$'),
];

/** Where a header has the year, the month and the day side by side, in any order. */
function partsIn({ cells }: Line): number[] | null {
  const names = cells.map(fold);
  const places = PARTS.map((words) =>
    names.findIndex((name) => words.test(name)),
  );
  const isTogether = Math.max(...places) - Math.min(...places) === 2;
  return isTogether && !places.includes(-1) && new Set(places).size === 3
    ? places
    : null;
}

/** Turns columns for the year, month and day into one for the date. */
export function withJoinedDates(lines: Line[]): Line[] {
  const header = lines.slice(0, LINES_TO_SEARCH).find(partsIn);
  const places = header && partsIn(header);
  if (!places) return lines;
  const first = Math.min(...places);
  return lines.map((line) => {
    if (line.row < header.row) return line;
    const date =
      line === header
        ? 'Date'
        : places
            .map((at) => line.cells[at])
            .filter(Boolean)
            .join('-');
    return { ...line, cells: line.cells.toSpliced(first, places.length, date) };
  });
}

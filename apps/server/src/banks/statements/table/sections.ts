import { directionOfTitle } from '../words/headings';
import { listsFuturePayments, statusOf, type Status } from '../words/rows';
import type { Direction } from '../words/directions';
import type { Line } from './line';
import { headerKey, isHeader, type Table } from './table';

/** What the titles and headers above a row say about it. */
export interface Section {
  status: Status | 'otherTable';
  /** From a title such as "Deposits". */
  side: Direction | null;
}

function titleOn(line: Line | undefined): string | null {
  const [title, other] = line?.cells.filter(Boolean) ?? [];
  return title && !other && !/\d/.test(title) ? title : null;
}

export function firstSection({ preamble }: Table): Section {
  const title = titleOn(preamble.at(-1));
  return { status: 'posted', side: title ? directionOfTitle(title) : null };
}

/** The section that follows a line which is no transaction. */
export function sectionAfter(
  line: Line,
  section: Section,
  { header }: Table,
): Section {
  if (isHeader(line.cells)) {
    if (headerKey(line.cells) !== headerKey(header))
      return { ...section, status: 'otherTable' };
    return section.status === 'otherTable'
      ? { ...section, status: 'posted' }
      : section;
  }
  const title = titleOn(line);
  if (!title) return section;
  if (listsFuturePayments(title)) return { status: 'void', side: null };
  const namesStatus =
    section.status !== 'otherTable' && / transactions$/i.test(title);
  return {
    status: namesStatus
      ? statusOf(title)
      : section.status === 'void'
        ? 'posted'
        : section.status,
    side: directionOfTitle(title),
  };
}

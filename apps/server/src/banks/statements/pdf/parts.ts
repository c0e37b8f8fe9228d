import { accountKeyIn } from '../table/asides';
import type { Line } from '../table/line';
import { figureKindOf, wholeFigureKindOf } from '../words/figures';
import { figuresOn, type Figure } from './figures';
import { isNumeric, type PrintedLine } from './printed';
import type { Part } from './readPart';
import { labelOf } from './cells';
import type { Outline, Section } from './sections';

const MOST_FIGURES = 2000;

/** A line may hold several labels with their values, so each cell also starts a line of its own. */
function asLines(printed: readonly PrintedLine[]): Line[] {
  return printed
    .filter(({ tokens }) =>
      tokens.some(({ text }) => /\d|\b[A-Z]{3}\b/.test(text)),
    )
    .flatMap(({ tokens }) => {
      const starts = [...tokens.keys()].filter(
        (at) =>
          at === 0 ||
          (tokens[at]?.kind === 'text' &&
            /\p{L}{4}/u.test(tokens[at].text) &&
            /\d/.test(tokens[at - 1]?.text ?? '')),
      );
      return starts.map((start, at) => ({
        row: 0,
        cells: tokens.slice(start, starts[at + 1]).map(({ text }) => text),
      }));
    });
}

function isStray({ tokens }: PrintedLine): boolean {
  const label = tokens
    .filter(({ kind }) => kind === 'text')
    .map(({ text }) => text)
    .join(' ');
  return (
    tokens[0]?.kind === 'date' &&
    /\p{L}{3}/u.test(label) &&
    !figureKindOf(label) &&
    tokens.some(({ kind, text }) => kind === 'money' && /[1-9]/.test(text)) &&
    isNumeric(tokens.at(-1) ?? tokens[0])
  );
}

function partOf(
  sections: Section[],
  figures: Figure[],
  asides: readonly PrintedLine[],
): Part {
  const opening = figures.find(
    ({ kind }) => kind === 'opening' || kind === 'carried',
  );
  const stated: Line[] = opening
    ? [{ row: 0, cells: ['Opening balance', opening.text] }]
    : [];
  // One such line may be a balance under a label that we don't know.
  const strays = Math.max(0, asides.filter(isStray).length - 2);
  return {
    sections,
    figures: figures.slice(0, MOST_FIGURES),
    preamble: [...stated, ...asLines(asides)],
    strays,
  };
}

const startOf = ({ rows }: Section): number => rows[0]?.cells.line.at ?? 0;
const endOf = ({ rows }: Section): number => rows.at(-1)?.cells.line.at ?? 0;

/** The figures on lines that are no rows, and on rows that may prove to be none. */
function figuresIn(
  { sections, asides }: Outline,
  lines: readonly PrintedLine[],
): Figure[] {
  const rows = sections.flatMap((section) => section.rows);
  const onRows = rows.flatMap(({ cells, hasOwnDate }, at) => {
    const isEdge = at === 0 || at === rows.length - 1;
    const kind = (isEdge ? figureKindOf : wholeFigureKindOf)(labelOf(cells));
    return isEdge || kind || !hasOwnDate
      ? [...cells.money.values()].map((text) => ({
          at: cells.line.at,
          text,
          kind,
        }))
      : [];
  });
  return [
    ...asides.flatMap((line) => figuresOn(lines[line.at] ?? line, lines)),
    ...onRows,
  ].sort((a, b) => a.at - b.at);
}

/** Starts a new group where the document names another account, or opens a balance that is not the one carried over. */
function groupsOf(
  sections: readonly Section[],
  figures: readonly Figure[],
): Section[][] {
  const digitsOf = (text: string): string => text.replace(/\D/g, '');
  const groups: Section[][] = [];
  const opened = new Set<string>();
  let key: string | null = null;
  sections.forEach((section, index) => {
    const above = sections[index - 1];
    const between = figures.filter(
      ({ at }) => at >= (above ? endOf(above) : 0) && at <= startOf(section),
    );
    const opening = between.findLast(
      ({ kind }) => kind === 'opening' || kind === 'carried',
    );
    const carried = [
      ...between
        .filter((figure) => figure !== opening && figure.kind === 'carried')
        .map(({ text }) => text),
      ...(opening?.kind === 'carried'
        ? (above?.rows.at(-1)?.cells.money.values() ?? [])
        : []),
    ];
    const isFresh =
      opening &&
      ![...opened, ...carried].map(digitsOf).includes(digitsOf(opening.text));
    const named = accountKeyIn(asLines(section.lead).reverse());
    if (!above || isFresh || (named && key && named !== key)) groups.push([]);
    groups.at(-1)?.push(section);
    if (opening) opened.add(opening.text);
    key = named ?? key;
  });
  return groups;
}

/** The document as one account, and as the several that it may hold. */
export function partsOf(
  outline: Outline,
  lines: readonly PrintedLine[],
): { whole: Part; parts: Part[] } {
  const { sections, asides } = outline;
  const figures = figuresIn(outline, lines);
  const parts = groupsOf(sections, figures).map((group, index, groups) => {
    const [before, after] = [groups[index - 1]?.at(-1), groups[index + 1]?.[0]];
    const [first, last] = [
      startOf(group[0] as Section),
      endOf(group.at(-1) as Section),
    ];
    const [from, to] = [
      before ? endOf(before) : -1,
      after ? startOf(after) : Infinity,
    ];
    // Between two accounts an opening balance is the lower one's, and a closing balance may be either's.
    const own = figures
      .filter(
        ({ at, kind }) =>
          at > from && at < to && !(after && at > last && kind === 'opening'),
      )
      .map((figure) =>
        figure.kind === 'closing' && figure.at < first
          ? { ...figure, at: last + 0.5 }
          : figure,
      );
    const near = asides.filter(({ at }) => at > from && at < first).reverse();
    return partOf(group, own, [
      ...near,
      ...asides.filter(({ at }) => at <= from || at >= first),
    ]);
  });
  return { whole: partOf(sections, figures, asides), parts };
}

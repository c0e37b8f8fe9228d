import { accountKeyIn } from '../table/asides';
import type { Line } from '../table/line';
import { figureKindOf } from '../words/figures';
import { figuresOn, type Figure } from './figures';
import { isNumeric, type PrintedLine } from './printed';
import type { Part } from './readPart';
import { labelOf } from './rows';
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

/** The document as one account, and as the parts between which it names another account or opens another balance. */
export function partsOf(
  { sections, asides }: Outline,
  lines: readonly PrintedLine[],
): { whole: Part; parts: Part[] } {
  const rows = sections.flatMap((section) => section.rows);
  const labelled = rows.filter(
    (row, at) =>
      at === 0 ||
      at === rows.length - 1 ||
      !row.hasOwnDate ||
      figureKindOf(labelOf(row.cells)),
  );
  const figures = [
    ...asides.flatMap((line) => figuresOn(line, lines)),
    ...labelled.flatMap(({ cells }) =>
      [...cells.money.values()].map((text) => ({
        at: cells.line.at,
        text,
        kind: figureKindOf(labelOf(cells)),
      })),
    ),
  ].sort((a, b) => a.at - b.at);

  const groups: Section[][] = [];
  const seen = new Set<string>();
  let key: string | null = null;
  for (const section of sections) {
    const from = endOf(groups.at(-1)?.at(-1) ?? { ...section, rows: [] });
    const openings = figures.filter(
      ({ at, kind }) =>
        kind === 'opening' && at >= from && at <= startOf(section),
    );
    const isFresh = (opening: Figure): boolean =>
      !seen.has(opening.text) &&
      !figures.some(
        ({ at, kind, text }) =>
          kind === 'carried' &&
          at >= from &&
          at < opening.at &&
          text === opening.text,
      );
    const named = accountKeyIn(asLines(section.lead).reverse());
    if (
      groups.length === 0 ||
      openings.some(isFresh) ||
      (named && key && named !== key)
    )
      groups.push([]);
    groups.at(-1)?.push(section);
    for (const { text } of openings.slice(-1)) seen.add(text);
    key = named ?? key;
  }
  const parts = groups.map((group, index) => {
    const [before, after] = [groups[index - 1]?.at(-1), groups[index + 1]?.[0]];
    const [first, last] = [
      startOf(group[0] as Section),
      endOf(group.at(-1) as Section),
    ];
    const [from, to] = [
      before ? endOf(before) : -1,
      after ? startOf(after) : Infinity,
    ];
    // Between two accounts, the closing balance is the upper one's and the opening balance the lower one's.
    const isOwn = ({ at, kind }: Figure): boolean =>
      at > from && at < to && !(at > last && kind === 'opening' && after);
    const own = figures
      .filter(isOwn)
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

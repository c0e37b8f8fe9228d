import { figureKindOf, type FigureKind } from '../words/figures';
import { roleOf } from '../words/headings';
import { isMark } from './amountWords';
import { isNumeric, stepBetween, type PrintedLine } from './printed';
import type { Token } from './tokens';
import { distanceBetween } from './words';

/** An amount that a statement prints about itself, as it is written. */
export interface Figure {
  /** The place of its line. */
  at: number;
  text: string;
  kind: FigureKind | null;
}

const LINES_ABOVE = 5;
/** How far above its figure a label may start, in ems. */
const LABEL_HEIGHT = 4.5;
const MOST_LABEL_WORDS = 12;
const LONGEST_NUMBER = 9;

function kindOf(tokens: readonly Token[]): FigureKind | null {
  const label = tokens.map(({ text }) => text).join(' ');
  return label.split(' ').length > MOST_LABEL_WORDS
    ? null
    : figureKindOf(label);
}

/** In a summary box the labels stand in a row above the figures. */
function labelAbove(
  figure: Token,
  line: PrintedLine,
  lines: readonly PrintedLine[],
): Token[] {
  const label: Token[] = [];
  for (const above of lines
    .slice(Math.max(0, line.at - LINES_ABOVE), line.at)
    .reverse()) {
    // Labels are often set left and figures right, so two rows of as many cells pair up in order.
    const isPaired =
      line.tokens.length > 1 &&
      above.tokens.length === line.tokens.length &&
      line.tokens.every(isNumeric);
    const over = above.tokens.filter((token, at) =>
      isPaired
        ? line.tokens[at] === figure
        : distanceBetween(token, figure) <= line.size,
    );
    if (
      stepBetween(above, line) > LABEL_HEIGHT ||
      over.some(isNumeric) ||
      above.tokens.some(({ text }) => roleOf(text) === 'description')
    )
      break;
    label.unshift(...over);
  }
  return label;
}

export function figuresOn(
  line: PrintedLine,
  lines: readonly PrintedLine[],
): Figure[] {
  const { tokens, at } = line;
  let label: Token[] = [];
  let earlier: FigureKind | null = null;
  return tokens.flatMap((token, index) => {
    if (
      !isNumeric(token) ||
      (token.kind === 'number' && token.text.length > LONGEST_NUMBER)
    ) {
      if (!isMark(token.text)) label.push(token);
      return [];
    }
    const isLabelled = label.some(({ kind }) => kind === 'text');
    const beside = kindOf(label.slice(-1)) ?? kindOf(label.slice(-2));
    // A row of totals has one label for all its figures.
    if (isLabelled) earlier = beside;
    const above =
      (beside ?? 'total') === 'total'
        ? kindOf(labelAbove(token, line, lines))
        : null;
    const kind =
      above === 'opening' || above === 'closing' ? above : (earlier ?? above);
    label = [];
    if (token.kind === 'number' && !kind) return [];
    const [before = '', after = ''] = [
      tokens[index - 1]?.text,
      tokens[index + 1]?.text,
    ];
    const sign =
      /^[-−]$/.test(before) && tokens[index - 2]?.kind === 'text' ? '-' : '';
    return {
      at,
      kind,
      text: `${sign}${token.text} ${/^([CD]R|[SH-])$/i.test(after) ? after : ''}`.trim(),
    };
  });
}

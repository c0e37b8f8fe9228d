import { bestOf } from '../values/tally';
import type { Heading } from './grids';
import type { Token } from './tokens';
import { distanceBetween, type Span } from './words';

/** Tokens that stand under one another. Its span is the usual one of theirs. */
export interface Stack extends Span {
  /** A place across the page that every one of them covers. */
  x: number;
  tokens: Token[];
}

const MOST_STACKS = 24;
/** How far figures may stand from their heading, in ems: one is often set left and the other right. */
const HEADING_REACH = 20;
const HALF_FIT = 2;

function middleOf(values: number[]): number {
  return values.sort((a, b) => a - b)[Math.floor(values.length / 2)] ?? 0;
}

/** Whether they are set left, right or centred, a column's tokens all cover one place. From left to right. */
export function stacksOf(all: readonly Token[]): Stack[] {
  const stacks: Stack[] = [];
  let tokens = all;
  while (tokens.length > 0 && stacks.length < MOST_STACKS) {
    const counts = new Map<number, number>();
    const covers = ({ left, right }: Token, x: number): boolean =>
      Math.floor(left) <= x && x <= Math.ceil(right);
    for (const token of tokens) {
      for (
        let x = Math.floor(token.left);
        covers(token, x) && x < token.left + 200;
        x++
      )
        counts.set(x, (counts.get(x) ?? 0) + 1);
    }
    const [x = 0] = bestOf(counts, ([, count]) => count) ?? [];
    const own = tokens.filter((token) => covers(token, x));
    if (own.length === 0) break;
    stacks.push({
      x,
      tokens: own,
      left: middleOf(own.map(({ left }) => left)),
      right: middleOf(own.map(({ right }) => right)),
    });
    tokens = tokens.filter((token) => !covers(token, x));
  }
  return stacks.sort((a, b) => a.x - b.x);
}

/** Pairs stacks with headings in their order across the page, so that the most tokens are near their heading. */
export function pairedWith(
  stacks: readonly Stack[],
  headings: readonly Heading[],
  fitOf: (stack: Stack, heading: Heading) => 'named' | 'possible' | null,
  size: number,
): Map<Stack, Heading> {
  interface Pairing {
    score: number;
    pairs: [Stack, Heading][];
  }
  const none: Pairing = { score: 0, pairs: [] };
  let above: Pairing[] = [];
  for (const stack of stacks) {
    const row: Pairing[] = [];
    headings.forEach((heading, at) => {
      const distance = distanceBetween(stack, heading) / size;
      const before = above[at - 1] ?? none;
      const options = [above[at] ?? none, row[at - 1] ?? none];
      const fit = distance <= HEADING_REACH && fitOf(stack, heading);
      if (fit) {
        const nearness = 1 / (1 + distance / HALF_FIT);
        const score =
          before.score +
          Math.sqrt(stack.tokens.length) *
            (nearness + (fit === 'named' ? 1 : 0));
        options.push({ score, pairs: [...before.pairs, [stack, heading]] });
      }
      row.push(bestOf(options, ({ score }) => score) ?? none);
    });
    above = row;
  }
  return new Map(above.at(-1)?.pairs);
}

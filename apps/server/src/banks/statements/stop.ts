import type { Caution, Question, Refusal } from './reading';

/** Ends a reading early. Only `readStatement` catches it. */
export class Stop extends Error {
  constructor(readonly reason: { question: Question } | { refusal: Refusal }) {
    super('The statement was not read');
  }
}

export const ROWS_TO_SHOW = 3;
const SHOWN_LENGTH = 40;

export function ask(question: Question): never {
  throw new Stop({ question });
}

export function refuse(refusal: Refusal): never {
  throw new Stop({ refusal });
}

export function refuseValue(
  cause: Extract<Refusal, { value: string }>['cause'],
  row: number,
  value: string,
): never {
  const shown = value.slice(0, SHOWN_LENGTH).replace(/[\s\p{Cc}]+/gu, ' ');
  refuse({ cause, row, value: shown });
}

export function caution(
  cautions: Caution[],
  about: Caution['about'],
  row: number,
): void {
  const known = cautions.find((one) => one.about === about);
  if (known) known.count++;
  else cautions.push({ about, row, count: 1 });
}

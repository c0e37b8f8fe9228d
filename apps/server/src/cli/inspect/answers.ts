import {
  ANSWERS,
  editsFor,
  payeesOf,
  withEdit,
  type Answer,
} from '@finance-habit/core/checkUp';
import { ruleFor, type LedgerRow } from '@finance-habit/core/intake';
import { nameOf } from '@finance-habit/core/ledger';
import type { Draft } from '../../db/draft';
import { OperatorError } from '../../db/operatorError';
import { openQuestions } from '../../pipeline/derive/checkUp';
import type { Inspected } from './section';

export interface GivenAnswer {
  merchant: string;
  answer: Answer;
}

export function readAnswerOption(text: string): GivenAnswer {
  const at = text.lastIndexOf('=');
  const word = text.slice(at + 1);
  const answer =
    word === 'own' ? 'transfer' : ANSWERS.find((one) => one === word);
  if (at < 1 || !answer) {
    throw new OperatorError(
      `--answer "${text}": write MERCHANT=ANSWER, with own, investing, oneOff, income or a category.`,
    );
  }
  return { merchant: text.slice(0, at).toLowerCase(), answer };
}

/** Answers for the rows that have arrived and that no earlier answer covers. */
export function giveAnswers(draft: Draft, given: readonly GivenAnswer[]): void {
  if (given.length === 0) return;
  const saved = new Set(draft.saved.ledger.rows);
  const { rows, merchantRules } = draft.ledger;
  const isNew = (row: LedgerRow): boolean =>
    !saved.has(row) && !ruleFor(row, merchantRules);
  for (const payee of payeesOf(rows).values()) {
    const arrived = payee.filter(isNew);
    if (arrived.length === 0) continue;
    const names = new Set(payee.map((row) => nameOf(row).toLowerCase()));
    const answer = given.findLast(({ merchant }) =>
      names.has(merchant),
    )?.answer;
    if (!answer) continue;
    draft.setLedger(editsFor(arrived, answer).reduce(withEdit, draft.ledger));
  }
}

export function inspectQuestions({ member }: Inspected): object[] {
  const places = new Map(member.ledger.rows.map((row, place) => [row, place]));
  return openQuestions(member).map(({ name, rows, guess }) => ({
    merchant: name,
    guess,
    evidence: rows.map((row) => places.get(row)),
  }));
}

import {
  editsFor,
  FIRST_QUESTIONS,
  undoOf,
  usualMonthOf,
  withEdit,
  type Answer,
  type LedgerEdit,
  type Question,
} from '@finance-habit/core/checkUp';
import type { Money } from '@finance-habit/core/money';
import { useState } from 'react';
import { useCurrency } from '@/store';
import { editLedger } from '../edits';
import { useQuestions } from './useQuestions';

interface Taken {
  key: string;
  /** Empty when the question was skipped. */
  undo: LedgerEdit[];
}

export interface Change {
  /** The usual month without this sitting's answers, and with them. Null while learning. */
  before: Money | null;
  after: Money | null;
  answered: number;
}

export interface Sitting {
  /** Undefined when none is left. */
  question: Question | undefined;
  taken: number;
  left: number;
  /** Null skips the question. */
  answer: (answer: Answer | null) => void;
  goBack: () => void;
  change: () => Change;
}

/** One run of questions: the first few that matter, or as many as the member likes. */
export function useSitting(isFirst: boolean): Sitting {
  const { ledger, asOf, questions } = useQuestions(isFirst ? 'recent' : 'all');
  const currency = useCurrency();
  const [taken, setTaken] = useState<readonly Taken[]>([]);
  const waiting = questions.filter(
    ({ key }) => !taken.some((one) => one.key === key),
  );
  const open = isFirst
    ? waiting.slice(0, FIRST_QUESTIONS - taken.length)
    : waiting;
  const [question] = open;
  return {
    question,
    taken: taken.length,
    left: open.length,
    answer(answer) {
      if (!question) return;
      const edits = answer ? editsFor(question.rows, answer) : [];
      edits.forEach(editLedger);
      const undo = edits.map((edit) => undoOf(edit, ledger.merchantRules));
      setTaken([...taken, { key: question.key, undo }]);
    },
    goBack() {
      taken[taken.length - 1]?.undo.forEach(editLedger);
      setTaken(taken.slice(0, -1));
    },
    change() {
      const undos = taken.flatMap(({ undo }) => undo);
      return {
        before: usualMonthOf(undos.reduce(withEdit, ledger), currency, asOf),
        after: usualMonthOf(ledger, currency, asOf),
        answered: undos.length,
      };
    },
  };
}

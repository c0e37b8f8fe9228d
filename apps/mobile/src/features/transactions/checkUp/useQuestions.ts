import type { Day } from '@finance-habit/core/calendar';
import {
  firstDayAsked,
  questionsOf,
  type Ledger,
  type Question,
} from '@finance-habit/core/checkUp';
import { useMemo } from 'react';
import { useCurrency, useLedger, useToday, useView } from '@/store';

interface Questions {
  ledger: Ledger;
  asOf: Day;
  questions: Question[];
}

/** Worked out on the device, so that each answer reorders the rest at once, offline too. */
export function useQuestions(reach: 'recent' | 'all'): Questions {
  const today = useToday();
  const asOf = useView('month')?.asOf ?? today;
  const ownName = useView('user')?.displayName ?? '';
  const currency = useCurrency();
  const everything = reach === 'all';
  const ledger = useLedger(everything ? '' : firstDayAsked(asOf));
  const questions = useMemo(
    () => questionsOf(ledger, { currency, asOf, ownName, everything }),
    [ledger, currency, asOf, ownName, everything],
  );
  return { ledger, asOf, questions };
}

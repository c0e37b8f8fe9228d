import type { ScenarioRecord } from '@finance-habit/contract';
import { FLEXIBLE_CATEGORIES } from '@finance-habit/core/ledger';
import { money, parseTypedAmount, toDecimal } from '@finance-habit/core/money';
import type { ChangeDraft, ScenarioScope } from '@finance-habit/core/scenarios';
import type { RouteParams } from '@/shared/routes';
import type { Basis } from './basis';

const FIRST_PERCENT = -20;

/** The form keeps both targets and both kinds of change, so that switching loses nothing. */
export interface WhatIfValues extends Record<ScenarioScope, string> {
  scope: ScenarioScope;
  mode: 'changePct' | 'weeklyAmount';
  changePct: number;
  direction: 'less' | 'more';
  /** As typed, without a sign. */
  weeklyAmount: string;
}

/** What the opener asked for, or else a cut to the largest flexible spending. */
export function firstValues(
  { targets }: Basis,
  params: RouteParams['WhatIf'],
): WhatIfValues {
  const largest = (scope: ScenarioScope): string => {
    const own = targets.filter((target) => target.scope === scope);
    const flexible = own.find(({ category }) =>
      FLEXIBLE_CATEGORIES.includes(category),
    );
    return (flexible ?? own[0])?.key ?? '';
  };
  return {
    scope: params?.merchantKey ? 'merchant' : 'category',
    category: params?.category ?? largest('category'),
    merchant: params?.merchantKey ?? largest('merchant'),
    mode: 'changePct',
    changePct: params?.changePct ?? FIRST_PERCENT,
    direction: 'less',
    weeklyAmount: '',
  };
}

export function savedValues({
  scope,
  target,
  changePct,
  weeklyAmount,
}: ScenarioRecord): Partial<WhatIfValues> {
  const chosen = { scope, [scope]: target };
  if (weeklyAmount === null) {
    return { ...chosen, mode: 'changePct', changePct: changePct ?? 0 };
  }
  return {
    ...chosen,
    mode: 'weeklyAmount',
    direction: weeklyAmount.startsWith('-') ? 'less' : 'more',
    weeklyAmount: weeklyAmount.replace('-', ''),
  };
}

export function draftOf(
  values: WhatIfValues,
  currency: string,
): Required<ChangeDraft> {
  if (values.mode === 'changePct') {
    return { changePct: values.changePct, weeklyAmount: null };
  }
  const typed = parseTypedAmount(values.weeklyAmount, currency) ?? 0;
  const signed = money(values.direction === 'less' ? -typed : typed);
  return { changePct: null, weeklyAmount: toDecimal(signed, currency) };
}

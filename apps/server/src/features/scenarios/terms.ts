import type { ScenarioTerms } from '@finance-habit/contract';
import { SPENDING_CATEGORIES } from '@finance-habit/core/ledger';
import {
  readChange,
  type Change,
  type ChangeDraft,
} from '@finance-habit/core/scenarios';
import type { StoredScenario } from '../../db/collections/scenarios';
import type { Member } from '../../db/member';
import { invalidFields } from '../../http/refusal';
import { findMerchant } from '../findMerchant';

export function changeFrom(sent: ChangeDraft, currency: string): Change {
  const change = readChange(sent, currency);
  if (typeof change !== 'string') return change;
  const field = change === 'amountInvalid' ? 'weeklyAmount' : 'changePct';
  throw invalidFields((t) => ({ [field]: t.scenarios.problems[change] }));
}

export function targetFrom(
  { scope, target }: ScenarioTerms,
  { history }: Member,
): Pick<StoredScenario, 'scope' | 'target' | 'targetName'> {
  const wanted = target.trim().toLowerCase();
  const category = SPENDING_CATEGORIES.find((one) => one === wanted);
  if (category && scope !== 'merchant') {
    return { scope: 'category', target: category, targetName: null };
  }
  const row = findMerchant(history.spending, target);
  if (!row?.merchantKey || scope === 'category') {
    throw invalidFields((t) => ({ target: t.scenarios.unknownTarget }));
  }
  const { merchantKey, merchantName } = row;
  return { scope: 'merchant', target: merchantKey, targetName: merchantName };
}

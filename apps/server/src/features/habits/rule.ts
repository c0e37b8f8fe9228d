import {
  ruleProblems,
  parseLimit,
  type RuleDraft,
  type HabitRule,
} from '@finance-habit/core/habits';
import { wordProblems } from '@finance-habit/core/member';
import type { Member } from '../../db/member';
import { invalidFields } from '../../http/refusal';
import { findMerchant } from '../findMerchant';

/** The rule that a request describes, or a refusal that names each wrong field. `current` is the rule being edited. */
export function ruleFrom(
  sent: RuleDraft,
  member: Member,
  current?: HabitRule,
): HabitRule {
  const { scope, limitType, period } = sent;
  const isKept =
    current?.scope === scope && current.scopeValue === sent.scopeValue;
  const scopeValue = isKept ? sent.scopeValue : scopeValueOf(sent, member);
  const problems = ruleProblems({ ...sent, scopeValue }, member.currency);
  const limit = parseLimit(sent, member.currency);
  if (limit === null || Object.keys(problems).length > 0) {
    throw invalidFields(({ habits }) =>
      wordProblems(problems, habits.problems),
    );
  }
  return { scope, scopeValue, limitType, limit, period };
}

/** Empty for a merchant that the member has never paid. */
function scopeValueOf(
  { scope, scopeValue }: RuleDraft,
  member: Member,
): string {
  if (scope === 'category') return scopeValue.trim().toLowerCase();
  return (
    findMerchant(member.history.transactions, scopeValue)?.merchantKey ?? ''
  );
}

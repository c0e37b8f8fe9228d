import {
  ruleProblems,
  parseLimit,
  type RuleDraft,
  type HabitRule,
} from '@finance-habit/core/habits';
import type { Member } from '../../db/member';
import { invalidFields } from '../../http/refusal';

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
  const problems = Object.entries(
    ruleProblems({ ...sent, scopeValue }, member.currency),
  );
  const limit = parseLimit(sent, member.currency);
  if (limit === null || problems.length > 0) {
    throw invalidFields(({ habits }) =>
      Object.fromEntries(
        problems.map(([field, problem]) => [field, habits.problems[problem]]),
      ),
    );
  }
  return { scope, scopeValue, limitType, limit, period };
}

/** Empty for a merchant that the member has never paid. */
function scopeValueOf(
  { scope, scopeValue }: RuleDraft,
  member: Member,
): string {
  const wanted = scopeValue.trim().toLowerCase();
  if (scope === 'category') return wanted;
  const { transactions } = member.history;
  const row =
    transactions.findLast(({ merchantKey }) => merchantKey === scopeValue) ??
    transactions.findLast((one) => one.merchantName?.toLowerCase() === wanted);
  return row?.merchantKey ?? '';
}

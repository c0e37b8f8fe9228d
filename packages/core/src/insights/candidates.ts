import { isOpen, type Goal, type Standing } from '../goals';
import type { Candidate } from './goalCard';
import type { Finding, GoalRule } from './rule';
import { GOAL_RULES } from './rules';
import type { Setting } from './scene';
import { subjectKey } from './subject';

export interface RuleCandidate extends Candidate {
  rule: GoalRule;
  standing: Standing;
}

export function candidateOf(
  finding: Finding,
  rule: GoalRule,
  standing: Standing,
): RuleCandidate {
  const goal: Goal = standing.goal;
  const owner = rule.about === 'goal' ? goal.id : '';
  const topic = `${rule.name} ${owner} ${subjectKey(finding.subject)}`;
  return { finding, goal, topic, rule, standing };
}

/** What `rules` see today, for every goal that they serve. */
export function findCandidates(
  setting: Setting,
  rules: readonly GoalRule[] = GOAL_RULES,
): RuleCandidate[] {
  return rules.flatMap((rule) =>
    setting.standings
      .filter((standing) => serves(rule, standing))
      .flatMap((standing) =>
        rule
          .find({ ...setting, standing })
          .filter(({ evidence }) => evidence.length > 0)
          .map((finding) => candidateOf(finding, rule, standing)),
      ),
  );
}

function serves(
  { goalTypes, statuses }: GoalRule,
  standing: Standing,
): boolean {
  const isInState = statuses?.includes(standing.status) ?? isOpen(standing);
  return isInState && goalTypes.includes(standing.goal.type);
}

import type { Day } from '../calendar';
import type { GoalStatus, GoalType } from '../goals';
import type { Transaction } from '../ledger';
import type { AdviceAction } from './action';
import type { FactsOf, GoalRuleName } from './facts';
import type { Scene } from './scene';
import type { Subject } from './subject';

/** One thing that a rule sees today, before ranking decides whether it is shown. */
export interface Finding<Name extends GoalRuleName = GoalRuleName> {
  facts: FactsOf<Name>;
  /** Null when it is about the goal as a whole. */
  subject: Subject | null;
  /** Names a pay cycle, deposit, price or month that gets one card at most. */
  occasion?: string;
  /** The day on which the goal fell behind. That is told once, unless the gap grows several times over. */
  behindSince?: Day;
  /** Minor units a month, which ranking holds against the goal's need. */
  weight: number;
  observations: number;
  evidence: readonly Transaction[];
  action: AdviceAction;
}

export interface GoalRule<Name extends GoalRuleName = GoalRuleName> {
  name: Name;
  goalTypes: readonly GoalType[];
  /** Open goals, unless given. */
  statuses?: readonly GoalStatus[];
  cooldownDays: number;
  /**
   * `goal`: each goal has cards of its own. `money`: the same money could serve any goal,
   * so all goals share one cooldown.
   */
  about: 'goal' | 'money';
  /** Raised even when it is small beside the goal, because it happens once and is easy to miss. */
  isNews?: true;
  find: (scene: Scene) => Finding<Name>[];
}

import type { InMinorUnits, ScenarioBasis } from '@finance-habit/contract';
import { parseDecimal, ZERO, type Money } from '@finance-habit/core/money';
import type {
  MonthUnderWay,
  ScenarioScope,
  Target,
} from '@finance-habit/core/scenarios';

export interface Basis extends Omit<InMinorUnits<ScenarioBasis>, 'underWay'> {
  underWay: MonthUnderWay | null;
}

/** The basis as core's rules read it. */
export function inMinorUnits(sent: ScenarioBasis): Basis {
  const units = (amount: string): Money =>
    parseDecimal(amount, sent.currency) ?? ZERO;
  const { underWay } = sent;
  return {
    ...sent,
    monthly: units(sent.monthly),
    targets: sent.targets.map((target) => ({
      ...target,
      monthly: units(target.monthly),
      stillToCome: units(target.stillToCome),
    })),
    underWay: underWay && {
      day: underWay.day,
      spent: units(underWay.spent),
      forecast: units(underWay.forecast),
      usual: {
        ...underWay.usual,
        spent: units(underWay.usual.spent),
        average: units(underWay.usual.average),
      },
    },
    goals: sent.goals.map((goal) => ({
      ...goal,
      targetAmount: units(goal.targetAmount),
      baseline: goal.baseline === null ? null : units(goal.baseline),
      amount: units(goal.amount),
    })),
  };
}

export function targetIn(
  { targets }: Basis,
  scope: ScenarioScope,
  key: string,
): Target | undefined {
  return targets.find((one) => one.scope === scope && one.key === key);
}

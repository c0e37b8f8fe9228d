import type { InMinorUnits, ScenarioBasis } from '@finance-habit/contract';
import { fromDecimal } from '@finance-habit/core/money';
import type {
  MonthUnderWay,
  ScenarioScope,
} from '@finance-habit/core/scenarios';

export interface Basis extends Omit<InMinorUnits<ScenarioBasis>, 'underWay'> {
  underWay: MonthUnderWay | null;
}

export type Target = Basis['targets'][number];

/** The basis as core's rules read it. */
export function inMinorUnits(sent: ScenarioBasis): Basis {
  const { underWay } = sent;
  return {
    ...sent,
    monthly: fromDecimal(sent.monthly),
    targets: sent.targets.map((target) => ({
      ...target,
      monthly: fromDecimal(target.monthly),
      stillToCome: fromDecimal(target.stillToCome),
    })),
    underWay: underWay && {
      day: underWay.day,
      spent: fromDecimal(underWay.spent),
      forecast: fromDecimal(underWay.forecast),
      usual: {
        ...underWay.usual,
        spent: fromDecimal(underWay.usual.spent),
        average: fromDecimal(underWay.usual.average),
      },
    },
    goals: sent.goals.map((goal) => ({
      ...goal,
      targetAmount: fromDecimal(goal.targetAmount),
      baseline: goal.baseline === null ? null : fromDecimal(goal.baseline),
      amount: fromDecimal(goal.amount),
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

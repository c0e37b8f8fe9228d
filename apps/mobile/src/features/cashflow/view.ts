import type { CashFlowReport } from '@finance-habit/contract';
import type { DayRange } from '@finance-habit/core/calendar';
import { useFormat, useText, type MoneyOptions } from '@/i18n';
import { useNavigator } from '@/shared/routes';

export type Week = CashFlowReport['weeks'][number];

/** A report, with the ways to write its amounts and open its rows. */
export interface FlowView extends CashFlowReport {
  money: (amount: string, options?: MoneyOptions) => string;
  axisLabel: (value: number) => string;
  open: (flow: 'in' | 'out' | 'any', days: DayRange) => void;
}

export function useFlowView(
  report: CashFlowReport,
  accountId: string | undefined,
): FlowView {
  const text = useText().cashflow;
  const format = useFormat();
  const navigator = useNavigator();
  const { currency, internalIds: withoutIds } = report;
  return {
    ...report,
    money: (amount, options) => format.money(amount, { currency, ...options }),
    axisLabel: (value) =>
      format.money(value.toFixed(0), { currency, rounded: true }),
    open: (flow, { from, to }) =>
      navigator.navigate('Evidence', {
        title: text.flows[flow],
        filter: { from, to, flow, currency, accountId, withoutIds },
      }),
  };
}

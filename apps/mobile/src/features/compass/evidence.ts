import type { CompassReportRecord } from '@finance-habit/contract';
import type { DayRange } from '@finance-habit/core/calendar';
import type { Category } from '@finance-habit/core/ledger';
import { useNavigator } from '@/shared/routes';
import { useCurrency } from '@/store';

export type Explanation = NonNullable<CompassReportRecord['explanation']>;

export interface ReportProps {
  report: CompassReportRecord;
}

export interface ExplainedProps extends ReportProps {
  explanation: Explanation;
}

type OpenSpending = (title: string, days: DayRange, only?: Category) => void;

/** Opens exactly the rows that the compass counts in a period. */
export function useOpenSpending(report: CompassReportRecord): OpenSpending {
  const navigator = useNavigator();
  const currency = useCurrency();
  return (title, days, only) =>
    navigator.push('Evidence', {
      title,
      filter: {
        ...days,
        currency,
        flow: 'spending',
        categories: only && [only],
        withoutIds: report.omittedIds,
      },
    });
}

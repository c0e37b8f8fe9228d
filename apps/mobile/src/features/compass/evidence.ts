import type { CompassReportRecord } from '@finance-habit/contract';
import {
  dayOfMonth,
  monthRange,
  monthToDate,
  type DayRange,
} from '@finance-habit/core/calendar';
import type { Category } from '@finance-habit/core/ledger';
import { useFormat, useText } from '@/i18n';
import { useNavigator } from '@/shared/routes';
import { useCurrency } from '@/store';

export type Explanation = NonNullable<CompassReportRecord['explanation']>;

export interface ReportProps {
  report: CompassReportRecord;
}

export interface ExplainedProps extends ReportProps {
  explanation: Explanation;
}

/** Each opens the rows behind a figure, with words for how they give it. */
interface Evidence {
  spent: (title: string, days: DayRange, note?: string) => void;
  /** The months that make the usual one. */
  usually: (title: string, note: string, only?: Category) => void;
  usualPace: () => void;
  monthEnd: () => void;
  everyday: () => void;
}

export function useEvidence({
  compass,
  explanation,
  chart,
  omittedIds,
}: CompassReportRecord): Evidence {
  const { compass: words } = useText();
  const text = words.evidence;
  const { roundedMoney: money, day } = useFormat();
  const navigator = useNavigator();
  const currency = useCurrency();
  const { date, spent, average, expected, roughForecast } = compass;
  const months = explanation?.averagedMonths ?? [];
  const filter = {
    currency,
    flow: 'spending' as const,
    withoutIds: omittedIds,
  };

  const open: Evidence['spent'] = (title, days, note = text.spent) =>
    navigator.push('Evidence', { title, note, filter: { ...filter, ...days } });
  const usually: Evidence['usually'] = (title, note, only) => {
    const days = months[0]
      ? { ranges: months.map(({ month }) => monthRange(month)) }
      : { to: date };
    const categories = only && [only];
    navigator.push('Evidence', {
      title,
      note,
      filter: { ...filter, ...days, categories },
    });
  };
  return {
    spent: open,
    usually,
    usualPace: () =>
      usually(
        words.expected,
        text.usualPace(
          months.length,
          money(average ?? spent),
          `${dayOfMonth(date)}/${chart.length}`,
          money(expected ?? spent),
        ),
      ),
    monthEnd() {
      if (!explanation || !roughForecast) return;
      const { billsDue, everydayLeft } = explanation;
      open(
        words.monthEnd,
        monthToDate(date),
        text.monthEnd(
          money(spent),
          money(billsDue),
          money(everydayLeft),
          money(roughForecast),
        ),
      );
    },
    everyday() {
      if (!explanation) return;
      navigator.push('Evidence', {
        title: words.outlook.everyday,
        note: text.everyday(
          months.length,
          day(date),
          money(explanation.everydayLeft),
        ),
        ids: explanation.everydayIds,
      });
    },
  };
}

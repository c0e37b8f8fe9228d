import type { Month } from '@finance-habit/core/calendar';
import { Fragment, useState, type ReactNode } from 'react';
import { useFormat } from '@/i18n';
import {
  BelowTheFold,
  LinkPrompt,
  PeriodPills,
  ReportView,
  Screen,
} from '@/shared/components';
import { useReport } from '@/store';
import { DriftList } from '../components/DriftList';
import { MoneyFlow } from '../components/MoneyFlow';
import { MonthTotals } from '../components/MonthTotals';
import { TopDrivers } from '../components/TopDrivers';
import { Trend } from '../components/Trend';
import { VersusAverage } from '../components/VersusAverage';

const PREMIUM = { premium: true };

export function AnalysisScreen(): ReactNode {
  const format = useFormat();
  const [chosen, setChosen] = useState<Month>();
  const latest = useReport('GET /analysis', {}, PREMIUM);
  const [newest, ...earlier] = (latest.data?.analysis?.trend ?? [])
    .filter(({ coverage }) => coverage !== 'none')
    .map(({ month }) => month)
    .reverse();
  const month = earlier.find((one) => one === chosen);
  const past = useReport(
    'GET /analysis',
    { query: { month } },
    { ...PREMIUM, enabled: !!month },
  );
  return (
    <Screen>
      {newest && earlier.length > 0 && (
        <PeriodPills
          options={[newest, ...earlier].map((value) => ({
            value,
            label: format.month(value),
          }))}
          value={month ?? newest}
          onChange={setChosen}
        />
      )}
      <ReportView report={month ? past : latest}>
        {({ analysis }) =>
          analysis ? (
            <Fragment key={analysis.month}>
              <MonthTotals analysis={analysis} />
              <TopDrivers analysis={analysis} />
              <BelowTheFold>
                <DriftList analysis={analysis} />
                <VersusAverage analysis={analysis} />
                <Trend analysis={analysis} />
                <MoneyFlow analysis={analysis} />
              </BelowTheFold>
            </Fragment>
          ) : (
            <LinkPrompt />
          )
        }
      </ReportView>
    </Screen>
  );
}

import { USUAL_WEEKS } from '@finance-habit/core/cashflow';
import { useState, type ReactNode } from 'react';
import { useText } from '@/i18n';
import {
  LinkPrompt,
  PeriodPills,
  ReportView,
  Screen,
  Stack,
} from '@/shared/components';
import { accountName } from '@/shared/transactions';
import { useList, useRecord, useReport } from '@/store';
import { FlowReport } from '../components/FlowReport';

const PERIODS = [4, USUAL_WEEKS, 26, 52];

export function CashFlowScreen(): ReactNode {
  const text = useText().cashflow;
  const accounts = useList('accounts');
  const [weeks, setWeeks] = useState(USUAL_WEEKS);
  const [chosenId, setChosenId] = useState<string>();
  const accountId = useRecord('accounts', chosenId)?.id;
  const report = useReport('GET /cashflow', { query: { weeks, accountId } });
  return (
    <Screen>
      {accounts.length > 0 && (
        <Stack gap={0}>
          <PeriodPills
            options={PERIODS.map((value) => ({
              value,
              label: text.period(value),
            }))}
            value={weeks}
            onChange={setWeeks}
          />
          {accounts.length > 1 && (
            <PeriodPills
              options={[
                { value: undefined, label: text.allAccounts },
                ...accounts.map((one) => ({
                  value: one.id,
                  label: accountName(one),
                })),
              ]}
              value={accountId}
              onChange={setChosenId}
            />
          )}
        </Stack>
      )}
      <ReportView report={report}>
        {({ cashFlow }) =>
          cashFlow ? (
            <FlowReport
              key={`${weeks} ${accountId}`}
              report={cashFlow}
              accountId={accountId}
            />
          ) : (
            <LinkPrompt />
          )
        }
      </ReportView>
    </Screen>
  );
}

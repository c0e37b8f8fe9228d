import type { CompassRecord } from '@finance-habit/contract';
import { monthOf } from '@finance-habit/core/calendar';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { SetAsideRow } from '@/features/transactions';
import { useText } from '@/i18n';
import {
  BelowTheFold,
  EmptyState,
  FirstSync,
  ReportView,
  Row,
  Screen,
  Stack,
} from '@/shared/components';
import type { ScreenProps } from '@/shared/routes';
import { useIsLoaded, useReport, useView, type Report } from '@/store';
import { SPACE } from '@/theme';
import { Breakdown } from '../components/Breakdown';
import { Counted } from '../components/Counted';
import { MonthChart } from '../components/MonthChart';
import { MonthEnds } from '../components/MonthEnds';
import { Outlook } from '../components/Outlook';
import { StateCalendar } from '../components/StateCalendar';
import { Summary } from '../components/Summary';
import { TheSum } from '../components/TheSum';
import { UntilPayday } from '../components/UntilPayday';
import { WayBack } from '../components/WayBack';
import type { ReportProps } from '../evidence';

const TWO_COLUMNS_FROM = 800;

export function CompassScreen({
  navigation,
}: ScreenProps<'Compass'>): ReactNode {
  const { compass: text, common } = useText();
  const compass = useView('compass');
  const isLoaded = useIsLoaded();
  const report = useReport('GET /compass', {}, { enabled: compass !== null });
  if (!compass) {
    const action = {
      label: common.linkFirstAccount,
      onPress: () => navigation.navigate('LinkAccounts'),
    };
    return (
      <Screen>
        {isLoaded ? (
          <EmptyState
            icon="compass-outline"
            tone="green"
            {...text.empty}
            action={action}
          />
        ) : (
          <FirstSync />
        )}
      </Screen>
    );
  }
  return <Latest synced={compass} report={report} />;
}

/** The compass as it stood on an earlier day. */
export function CompassDayScreen({
  route,
}: ScreenProps<'CompassDay'>): ReactNode {
  const report = useReport('GET /compass', { query: route.params });
  return (
    <Screen>
      <ReportView report={report}>
        {(data) => (
          <>
            <Summary
              compass={{ ...data.compass, advice: null }}
              report={data}
            />
            <Reasons report={data} />
            <MonthChart report={data} />
            {data.explanation && (
              <TheSum report={data} explanation={data.explanation} />
            )}
          </>
        )}
      </ReportView>
    </Screen>
  );
}

interface LatestProps {
  synced: CompassRecord;
  report: Report<ReportProps['report']>;
}

function Latest({ synced, report: request }: LatestProps): ReactNode {
  const report = request.data;
  const compass = report?.compass ?? synced;
  const explanation = report?.explanation;
  const isWide = useWindowDimensions().width >= TWO_COLUMNS_FROM && !!report;
  const Columns = isWide ? Row : Stack;
  return (
    <Screen wide={isWide}>
      <Columns gap={SPACE.md} align={isWide ? 'flex-start' : 'stretch'}>
        <Stack gap={SPACE.md} grow={isWide}>
          <Summary compass={compass} report={report ?? undefined} />
          <SetAsideRow />
          {compass.cash?.isShort && <UntilPayday cash={compass.cash} />}
          <ReportView report={request}>
            {(data) => (
              <>
                <Reasons report={data} />
                <BelowTheFold>
                  {explanation && (
                    <WayBack report={data} explanation={explanation} />
                  )}
                  {!compass.cash?.isShort && (
                    <UntilPayday cash={compass.cash} />
                  )}
                  <MonthChart report={data} />
                </BelowTheFold>
              </>
            )}
          </ReportView>
        </Stack>
        {report && (
          <Stack gap={SPACE.md} grow={isWide}>
            <BelowTheFold>
              {explanation && <TheSum {...{ report, explanation }} />}
              <StateCalendar opening={monthOf(compass.date)} />
              <MonthEnds report={report} />
              <Counted report={report} />
            </BelowTheFold>
          </Stack>
        )}
      </Columns>
    </Screen>
  );
}

function Reasons({ report }: ReportProps): ReactNode {
  const { explanation } = report;
  if (!explanation) return null;
  return (
    <>
      <Breakdown {...explanation} />
      <Outlook {...{ report, explanation }} />
    </>
  );
}

import type { CompassRecord } from '@finance-habit/contract';
import { monthOf } from '@finance-habit/core/calendar';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useFormat, useText } from '@/i18n';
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
import {
  useIsLoaded,
  useReport,
  useToday,
  useView,
  type Report,
} from '@/store';
import { SPACE } from '@/theme';
import { Breakdown } from '../components/Breakdown';
import { Counted } from '../components/Counted';
import { Hero } from '../components/Hero';
import { MonthChart } from '../components/MonthChart';
import { MonthEnds } from '../components/MonthEnds';
import { Outlook } from '../components/Outlook';
import { StateCalendar } from '../components/StateCalendar';
import { TheSum } from '../components/TheSum';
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
            <Hero compass={data.compass} isPast />
            <Reasons report={data} />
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

/** The dial shows from what is synced, and stays in place when the report arrives. */
function Latest({ synced, report: request }: LatestProps): ReactNode {
  const { compass: text } = useText();
  const format = useFormat();
  const today = useToday();
  const report = request.data;
  const compass = report?.compass ?? synced;
  const explanation = report?.explanation;
  const isWide = useWindowDimensions().width >= TWO_COLUMNS_FROM && !!report;
  // Advice about the days left is no use once they have passed.
  const canAct = !compass.stale && monthOf(compass.date) === monthOf(today);
  const clearsOn = canAct ? explanation?.clearsOn : null;
  const Columns = isWide ? Row : Stack;
  return (
    <Screen wide={isWide}>
      <Columns gap={SPACE.md} align={isWide ? 'flex-start' : 'stretch'}>
        <Stack gap={SPACE.md} grow={isWide}>
          <Hero
            compass={compass}
            note={
              clearsOn ? text.clearsOn(format.day(clearsOn, 'long')) : undefined
            }
          />
          <ReportView report={request}>
            {(data) => (
              <>
                {canAct && explanation && (
                  <WayBack report={data} explanation={explanation} />
                )}
                <Reasons report={data} />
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
  return (
    <>
      <MonthChart report={report} />
      {explanation && (
        <BelowTheFold>
          <Breakdown {...explanation} />
          <Outlook {...{ report, explanation }} />
        </BelowTheFold>
      )}
    </>
  );
}

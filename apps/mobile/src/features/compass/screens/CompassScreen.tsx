import { monthOf } from '@finance-habit/core/calendar';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useFormat, useText } from '@/i18n';
import {
  EmptyState,
  ReportView,
  Row,
  Screen,
  Skeleton,
  Stack,
} from '@/shared/components';
import type { ScreenProps } from '@/shared/routes';
import { useIsLoaded, useReport, useToday, useView } from '@/store';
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
  const isWide = useWindowDimensions().width >= TWO_COLUMNS_FROM;
  const report = useReport('GET /compass', {}, { enabled: compass !== null });
  if (!compass) {
    const action = {
      label: common.linkFirstAccount,
      onPress: () => navigation.navigate('LinkAccounts'),
    };
    return (
      <Screen>
        {isLoaded ? (
          <EmptyState icon="compass-outline" {...text.empty} action={action} />
        ) : (
          <Skeleton />
        )}
      </Screen>
    );
  }
  return (
    <Screen wide={isWide && report.data !== undefined}>
      {!report.data && <Hero compass={compass} />}
      <ReportView report={report}>
        {(data) => <Latest report={data} isWide={isWide} />}
      </ReportView>
    </Screen>
  );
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

function Latest({
  report,
  isWide,
}: ReportProps & { isWide: boolean }): ReactNode {
  const { compass: text } = useText();
  const format = useFormat();
  const today = useToday();
  const { compass, explanation } = report;
  // Advice about the days left is no use once they have passed.
  const canAct = !compass.stale && monthOf(compass.date) === monthOf(today);
  const clearsOn = canAct ? explanation?.clearsOn : null;
  const Columns = isWide ? Row : Stack;
  return (
    <Columns gap={SPACE.md} align={isWide ? 'flex-start' : 'stretch'}>
      <Stack gap={SPACE.md} grow={isWide}>
        <Hero
          compass={compass}
          note={
            clearsOn ? text.clearsOn(format.day(clearsOn, 'long')) : undefined
          }
        />
        {canAct && explanation && <WayBack {...{ report, explanation }} />}
        <Reasons report={report} />
      </Stack>
      <Stack gap={SPACE.md} grow={isWide}>
        {explanation && <TheSum {...{ report, explanation }} />}
        <StateCalendar opening={monthOf(compass.date)} />
        <MonthEnds report={report} />
        <Counted report={report} />
      </Stack>
    </Columns>
  );
}

function Reasons({ report }: ReportProps): ReactNode {
  const { explanation } = report;
  return (
    <>
      <MonthChart report={report} />
      {explanation && <Breakdown {...explanation} />}
      {explanation && <Outlook {...{ report, explanation }} />}
    </>
  );
}

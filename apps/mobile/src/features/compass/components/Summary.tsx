import type { CompassRecord } from '@finance-habit/contract';
import { monthToDate } from '@finance-habit/core/calendar';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat, useText } from '@/i18n';
import {
  AppText,
  Card,
  Divider,
  Row,
  Stack,
  Tappable,
} from '@/shared/components';
import { useEvidence, type ReportProps } from '../evidence';
import { verdictLook } from '../look';
import { Verdict } from './Verdict';

interface SummaryProps extends Partial<ReportProps> {
  compass: CompassRecord;
}

/** The verdict shows from what is synced, and its figures join it when the report arrives. */
export function Summary({ compass, report }: SummaryProps): ReactNode {
  const text = useText().compass;
  const format = useFormat();
  const clearsOn = report?.explanation?.clearsOn;
  return (
    <Card tone={verdictLook(compass).tone}>
      <Stack gap={4} accessible>
        <Verdict compass={compass} />
        {!!clearsOn && (
          <AppText variant="small">
            {text.clearsOn(format.day(clearsOn, 'long'))}
          </AppText>
        )}
      </Stack>
      {report && <MainFigures report={report} />}
    </Card>
  );
}

function MainFigures({ report }: ReportProps): ReactNode {
  const text = useText().compass;
  const format = useFormat();
  const evidence = useEvidence(report);
  const { date, spent, expected, roughForecast } = report.compass;
  const money = format.roundedMoney;
  const spentBy = text.spentBy(format.day(date));
  const figures = [
    {
      label: spentBy,
      value: money(spent),
      onPress: () => evidence.spent(spentBy, monthToDate(date)),
    },
    expected && {
      label: text.expected,
      value: money(expected),
      onPress: evidence.usualPace,
    },
    roughForecast &&
      roughForecast !== spent && {
        label: text.monthEnd,
        value: `≈ ${money(roughForecast)}`,
        onPress: evidence.monthEnd,
      },
  ].flatMap((figure) => figure || []);
  return (
    <>
      <Divider />
      <Row wrap style={styles.figures}>
        {figures.map(({ label, value, onPress }) => (
          <Tappable
            key={label}
            label={`${label}: ${value}`}
            onPress={onPress}
            style={styles.figure}
          >
            <AppText variant="tag" color="secondary">
              {label}
            </AppText>
            <AppText variant="amount">{value}</AppText>
          </Tappable>
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  figures: { marginVertical: -6 },
  figure: { flexGrow: 1, minWidth: 76, gap: 2 },
});

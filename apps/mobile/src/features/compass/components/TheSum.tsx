import { dayOfMonth, monthRange } from '@finance-habit/core/calendar';
import {
  DRIFTING_PERCENT,
  ON_TRACK_PERCENT,
} from '@finance-habit/core/compass';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat, useText } from '@/i18n';
import {
  AppText,
  Card,
  ListRow,
  SectionTitle,
  Stack,
} from '@/shared/components';
import { RADIUS, usePalette } from '@/theme';
import { useEvidence, type ExplainedProps } from '../evidence';
import { ratioText } from '../look';

export function TheSum({ report, explanation }: ExplainedProps): ReactNode {
  const { sum: text } = useText().compass;
  const format = useFormat();
  const { muted } = usePalette();
  const evidence = useEvidence(report);
  const { compass, chart } = report;
  const { averagedMonths, oneOffs } = explanation;
  if (compass.average === null || compass.expected === null) return null;

  const expected = format.money(compass.expected);
  const steps = [
    [
      text.expected,
      `${format.money(compass.average)} × ${dayOfMonth(compass.date)}/${chart.length} = ${expected}`,
    ],
    [
      text.ratio,
      `${format.money(compass.spent)} ÷ ${expected} = ${ratioText(compass, format)}`,
    ],
  ];
  return (
    <Card>
      <SectionTitle title={text.title} />
      <Stack gap={12} style={[styles.steps, { backgroundColor: muted }]}>
        {steps.map(([label, sum]) => (
          <Stack key={label} gap={2} accessible>
            <AppText variant="small">{label}</AppText>
            <AppText variant="amount">{sum}</AppText>
          </Stack>
        ))}
      </Stack>
      <AppText variant="small">
        {text.bands(
          format.number(ON_TRACK_PERCENT / 100, 2),
          format.number(DRIFTING_PERCENT / 100, 2),
        )}
      </AppText>
      {averagedMonths.length === 0 ? (
        <AppText variant="small">{text.dailyMean}</AppText>
      ) : (
        <View>
          <AppText variant="caption">{text.averaged}</AppText>
          {averagedMonths.map(({ month, spent }) => {
            const oneOff = oneOffs.find((one) => one.month === month);
            const title = format.month(month, 'full');
            return (
              <ListRow
                key={month}
                bare
                title={title}
                description={
                  oneOff &&
                  text.oneOff(format.money(oneOff.amount), oneOff.name)
                }
                value={format.money(spent)}
                onPress={() => evidence.spent(title, monthRange(month))}
              />
            );
          })}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  steps: { padding: 12, borderRadius: RADIUS.field },
});

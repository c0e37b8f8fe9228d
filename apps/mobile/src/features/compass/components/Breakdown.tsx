import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat, useText, type Catalogue } from '@/i18n';
import {
  AppText,
  Card,
  Divider,
  Icon,
  NameAndFigure,
  RowIcon,
  SectionTitle,
  Stack,
  Tappable,
} from '@/shared/components';
import { useNavigator } from '@/shared/routes';
import { useRecord } from '@/store';
import { CATEGORY_LOOK, RADIUS, usePalette, type Look } from '@/theme';
import type { Explanation } from '../evidence';

type Contribution = Explanation['breakdown'][number];
type Cause = Omit<Contribution, 'transactionIds'>;

const BILL_LOOKS: Partial<Record<Cause['kind'], Look>> = {
  timing: { icon: 'mc:calendar-clock-outline', tone: 'indigo' },
  billChanges: { icon: 'mc:receipt-text-outline', tone: 'indigo' },
};

export function causeTitle(cause: Cause, text: Catalogue): string {
  const { kind, category, name } = cause;
  if (kind === 'purchase') return name ?? text.compass.why.purchase;
  if (kind === 'category') return text.categories[category ?? 'other'];
  return text.compass.why[kind];
}

function causeNote({ kind, name, amount }: Cause, text: Catalogue): string {
  const { why } = text.compass;
  if (name === null) return '';
  if (kind === 'purchase') return why.purchase;
  if (kind === 'billChanges') return why.mostly(name);
  return Number(amount) > 0 ? why.paidEarly(name) : why.dueLater(name);
}

export function Breakdown({
  gap,
  breakdown,
  averagedMonths,
}: Explanation): ReactNode {
  const { why } = useText().compass;
  const format = useFormat();
  if (breakdown.length === 0) return null;
  const largest = Math.max(...breakdown.map((c) => Math.abs(Number(c.amount))));
  return (
    <Card>
      <Stack gap={2}>
        <SectionTitle title={why.title} />
        <AppText variant="small">{why.lead}</AppText>
      </Stack>
      <View>
        {breakdown.map((cause, index) => (
          <CauseRow
            key={index}
            cause={cause}
            largest={largest}
            averagedMonths={averagedMonths}
          />
        ))}
      </View>
      <Divider />
      <View accessible>
        <NameAndFigure name={Number(gap) < 0 ? why.below : why.above}>
          <AppText variant="amount" style={styles.total}>
            {format.money(gap, { signed: true })}
          </AppText>
        </NameAndFigure>
      </View>
    </Card>
  );
}

interface CauseRowProps {
  cause: Contribution;
  largest: number;
  averagedMonths: Explanation['averagedMonths'];
}

function CauseRow({
  cause,
  largest,
  averagedMonths,
}: CauseRowProps): ReactNode {
  const text = useText();
  const format = useFormat();
  const navigator = useNavigator();
  const { muted, tones } = usePalette();
  const title = causeTitle(cause, text);
  const note = causeNote(cause, text);
  const amount = format.money(cause.amount, { signed: true });
  const share = Number(cause.amount) / largest;
  const look =
    BILL_LOOKS[cause.kind] ?? CATEGORY_LOOK[cause.category ?? 'other'];
  const row = useRecord('transactions', cause.transactionIds[0] ?? '');
  const showsUsual =
    cause.kind === 'category' &&
    averagedMonths.some(({ month }) => row?.date.startsWith(month));
  const sideTone = share > 0 ? 'amber' : 'green';
  return (
    <Tappable
      label={[title, amount, note].filter(Boolean).join(', ')}
      style={styles.row}
      onPress={() =>
        navigator.push('Evidence', {
          title,
          note: text.compass.why[showsUsual ? 'usualNote' : 'note'](amount),
          ids: cause.transactionIds,
        })
      }
    >
      <RowIcon {...look} size={36} />
      <Stack grow gap={4}>
        <NameAndFigure name={title}>
          <AppText variant="amount">{amount}</AppText>
        </NameAndFigure>
        {!!note && <AppText variant="small">{note}</AppText>}
        <View style={[styles.bar, { backgroundColor: muted }]}>
          <View
            style={[
              styles.bar,
              styles.fill,
              share > 0 ? styles.above : styles.below,
              {
                width: `${50 * Math.abs(share)}%`,
                backgroundColor:
                  tones[cause.kind === 'timing' ? 'neutral' : sideTone].mark,
              },
            ]}
          />
        </View>
      </Stack>
      <Icon name="chevron-forward" size={16} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 9,
  },
  total: { marginRight: 26 },
  bar: { height: 4, borderRadius: RADIUS.pill },
  fill: { position: 'absolute', minWidth: 3 },
  above: { left: '50%' },
  below: { right: '50%' },
});

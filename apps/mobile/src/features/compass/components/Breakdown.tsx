import { fromDecimal, money } from '@finance-habit/core/money';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat, useText, type Catalogue, type Format } from '@/i18n';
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
import { CATEGORY_LOOK, RADIUS, usePalette, type Look } from '@/theme';
import type { Explanation } from '../evidence';

type Contribution = Explanation['breakdown'][number];
type Cause = Omit<Contribution, 'spent' | 'transactionIds'>;

const FIRST_ROWS = 3;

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

function evidenceNote(
  { kind, amount, spent }: Contribution,
  { compass: { evidence: text } }: Catalogue,
  format: Format,
): string {
  const gap = format.money(amount, { signed: true });
  if (kind === 'purchase') return text.purchase;
  if (kind === 'timing' || kind === 'billChanges') return text[kind](gap);
  const usual = format.money(money(fromDecimal(spent) - fromDecimal(amount)));
  return Number(spent) === 0
    ? text.nothingYet(usual)
    : text.category(format.money(spent), usual, gap);
}

export function Breakdown({ gap, breakdown }: Explanation): ReactNode {
  const { compass, common } = useText();
  const { why } = compass;
  const format = useFormat();
  const [showsAll, setShowsAll] = useState(false);
  const sizeOf = ({ kind, amount }: Cause): number =>
    Math.abs(Number(amount)) * Number(kind !== 'rest');
  const causes = [...breakdown].sort((a, b) => sizeOf(b) - sizeOf(a));
  if (causes.length === 0) return null;
  const largest = Math.max(...causes.map((c) => Math.abs(Number(c.amount))));
  const shown = showsAll ? causes : causes.slice(0, FIRST_ROWS);
  const showAll = {
    label: showsAll ? common.showFewer : common.showAll(causes.length),
    onPress: () => setShowsAll(!showsAll),
  };
  return (
    <Card style={styles.card}>
      <SectionTitle
        title={why.title}
        action={causes.length > FIRST_ROWS ? showAll : undefined}
      />
      <View>
        {shown.map((cause, index) => (
          <CauseRow key={index} cause={cause} largest={largest} />
        ))}
      </View>
      {shown.length === causes.length && (
        <>
          <Divider />
          <View accessible>
            <NameAndFigure name={Number(gap) < 0 ? why.below : why.above}>
              <AppText variant="amount" style={styles.total}>
                {format.money(gap, { signed: true })}
              </AppText>
            </NameAndFigure>
          </View>
        </>
      )}
    </Card>
  );
}

interface CauseRowProps {
  cause: Contribution;
  largest: number;
}

function CauseRow({ cause, largest }: CauseRowProps): ReactNode {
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
  const sideTone = share > 0 ? 'amber' : 'green';
  return (
    <Tappable
      label={[title, amount, note].filter(Boolean).join(', ')}
      style={styles.row}
      onPress={() =>
        navigator.push('Evidence', {
          title,
          note: evidenceNote(cause, text, format),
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
    paddingVertical: 7,
  },
  card: { gap: 6 },
  total: { marginRight: 26 },
  bar: { height: 4, borderRadius: RADIUS.pill },
  fill: { position: 'absolute', minWidth: 3 },
  above: { left: '50%' },
  below: { right: '50%' },
});

import type { HabitRecord } from '@finance-habit/contract';
import type { DayRange } from '@finance-habit/core/calendar';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useFormat, useText } from '@/i18n';
import {
  AppText,
  Banner,
  Card,
  Divider,
  Icon,
  IconButton,
  Row,
  RowIcon,
  Stack,
  Tappable,
} from '@/shared/components';
import { FigureRow } from '@/shared/figures';
import { useNavigator } from '@/shared/routes';
import { SPACE, TOUCH_TARGET, type Tone } from '@/theme';
import { evidenceOf, lookOf, ruleText, statusText } from '../wording';
import { PeriodDots } from './PeriodDots';

interface LineProps {
  label: string;
  tone?: Tone;
  onPress?: () => void;
}

function Line({ label, tone, onPress }: LineProps): ReactNode {
  const content = (
    <Row spread style={styles.line}>
      <AppText variant="label" color={tone ?? 'secondary'} style={styles.label}>
        {label}
      </AppText>
      {onPress && <Icon name="chevron-forward" size={16} />}
    </Row>
  );
  return onPress ? <Tappable onPress={onPress}>{content}</Tappable> : content;
}

export function HabitCard({ habit }: { habit: HabitRecord }): ReactNode {
  const text = useText();
  const { habits } = text;
  const format = useFormat();
  const navigator = useNavigator();
  const { id, period, status, open, lastBreach, correction } = habit;
  const show = (range: DayRange) => (): void =>
    navigator.navigate('Evidence', evidenceOf(habit, range, format));

  function statusAction(): (() => void) | undefined {
    if (status === 'waiting') return () => navigator.navigate('LinkAccounts');
    return Number(open.used) > 0 ? show(open) : undefined;
  }

  return (
    <Card style={styles.card}>
      <Row gap={12}>
        <RowIcon {...lookOf(habit)} size={44} />
        <Stack grow gap={2}>
          <AppText variant="heading" role="heading">
            {habit.name}
          </AppText>
          <AppText variant="small">{ruleText(habit, text, format)}</AppText>
        </Stack>
        <IconButton
          icon="create-outline"
          tone="neutral"
          label={habits.editNamed(habit.name)}
          onPress={() => navigator.navigate('HabitForm', { id })}
        />
      </Row>
      <FigureRow
        figures={[
          {
            caption: habits.current,
            value: habits.length[period](habit.currentStreak),
          },
          {
            caption: habits.best,
            value:
              habit.bestDays % 7 === 0
                ? habits.length[period](habit.bestStreak)
                : habits.length.day(habit.bestDays),
          },
        ]}
      />
      <PeriodDots recent={habit.recent} size={26} />
      {correction && (
        <Banner title={habits.corrected} body={habits[correction.reason]} />
      )}
      <Stack gap={0}>
        <Divider />
        <Line
          label={statusText(habit, text, format)}
          tone={status === 'over' ? 'amber' : undefined}
          onPress={statusAction()}
        />
        {lastBreach && (
          <Line
            label={habits.lastBreach(format.range(lastBreach))}
            onPress={show(lastBreach)}
          />
        )}
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12, paddingBottom: SPACE.xs },
  line: { minHeight: TOUCH_TARGET, paddingVertical: 6 },
  label: { flex: 1 },
});

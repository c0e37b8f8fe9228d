import type { ReactNode } from 'react';
import { useFormat, useText } from '@/i18n';
import {
  AppText,
  Card,
  ListRow,
  NameAndFigure,
  Pill,
  Row,
  RowIcon,
  SectionTitle,
  Stack,
  Tappable,
} from '@/shared/components';
import { useNavigator } from '@/shared/routes';
import { useHabits } from '../useHabits';
import { lookOf, statusText } from '../wording';
import { PeriodDots } from './PeriodDots';

const MOST_SHOWN = 3;

export function StreakStrip(): ReactNode {
  const text = useText();
  const format = useFormat();
  const navigator = useNavigator();
  const habits = useHabits();
  const open = (): void => navigator.navigate('Habits');

  if (habits.length === 0) {
    return (
      <Card flush>
        <ListRow
          icon="flame-outline"
          tone="orange"
          title={text.habits.start}
          description={text.habits.startHint}
          onPress={open}
        />
      </Card>
    );
  }
  return (
    <Card>
      <SectionTitle
        title={text.habits.streaks}
        action={{ label: text.common.seeAll, onPress: open }}
      />
      {habits.slice(0, MOST_SHOWN).map((habit) => {
        const streak = text.habits.length[habit.period](habit.currentStreak);
        const status = statusText(habit, text, format);
        return (
          <Tappable
            key={habit.id}
            label={`${habit.name}: ${streak}. ${status}`}
            onPress={open}
          >
            <Row gap={12}>
              <RowIcon {...lookOf(habit)} />
              <Stack grow gap={2}>
                <NameAndFigure name={habit.name}>
                  <Pill
                    icon="flame"
                    tone={habit.currentStreak > 0 ? 'orange' : 'neutral'}
                    label={streak}
                  />
                </NameAndFigure>
                {habit.status === 'within' ? (
                  <PeriodDots recent={habit.recent} size={16} />
                ) : (
                  <AppText variant="small">{status}</AppText>
                )}
              </Stack>
            </Row>
          </Tappable>
        );
      })}
    </Card>
  );
}

import type { RecapRecord } from '@finance-habit/contract';
import type { ReactNode } from 'react';
import { useFormat, useText } from '@/i18n';
import { ListRow, RowGroup } from '@/shared/components';
import { useNavigator } from '@/shared/routes';
import { useList } from '@/store';

/** Each goal and streak, with how the update moved it. */
export function Movements(
  changes: Pick<RecapRecord, 'goals' | 'habits'>,
): ReactNode {
  const { recap: text, goals: goalText, habits: habitText } = useText();
  const format = useFormat();
  const navigator = useNavigator();
  const goals = useList('goals').filter(({ status }) => status !== 'closed');
  const habits = useList('habits');

  const goalRows = goals.map(({ id, name, type, status }) => {
    const change = changes.goals.find((one) => one.id === id)?.change ?? '0';
    const size = format.money(change, { rounded: true, absolute: true });
    const rise = Math.round(Number(change));
    const moved = rise !== 0 && text.goal[type][rise > 0 ? 'up' : 'down'](size);
    return (
      <ListRow
        key={id}
        icon="flag-outline"
        tone="teal"
        title={name}
        description={[goalText.statuses[status], moved]
          .filter(Boolean)
          .join(' · ')}
        onPress={() => navigator.navigate('Goal', { id })}
      />
    );
  });
  const habitRows = habits.map(({ id, name, period, currentStreak }) => {
    const change = changes.habits.find((one) => one.id === id)?.change ?? 0;
    const lengthOf = habitText.length[period];
    const now = lengthOf(currentStreak);
    return (
      <ListRow
        key={id}
        icon="flame-outline"
        tone="orange"
        title={name}
        description={
          change === 0
            ? now
            : change > 0
              ? text.streakGrew(now)
              : text.streakEnded(lengthOf(currentStreak - change))
        }
        onPress={() => navigator.navigate('Habits')}
      />
    );
  });
  if (goalRows.length + habitRows.length === 0) return null;
  return (
    <RowGroup caption={text.movements}>{[...goalRows, ...habitRows]}</RowGroup>
  );
}

import type { ReactNode } from 'react';
import { useFormat, useText } from '@/i18n';
import { IconButton, ListRow, RowGroup, showToast } from '@/shared/components';
import { useList } from '@/store';
import { cancelReminder } from '../answers';

/** Every reminder, or one goal's. Cancelling one ends the step that set it. */
export function Reminders({ goalId }: { goalId?: string }): ReactNode {
  const text = useText().insights.reminders;
  const format = useFormat();
  const reminders = useList('reminders')
    .filter((reminder) => !goalId || reminder.goalId === goalId)
    .sort((a, b) => a.due.localeCompare(b.due));
  if (reminders.length === 0) return null;
  return (
    <RowGroup caption={text.title}>
      {reminders.map(({ id, title, due }) => (
        <ListRow
          key={id}
          icon="notifications-outline"
          tone="blue"
          title={title}
          description={format.day(due, 'weekday')}
          trailing={
            <IconButton
              icon="close"
              tone="neutral"
              label={text.cancel(title)}
              onPress={() => {
                cancelReminder(id);
                showToast(text.cancelled);
              }}
            />
          }
        />
      ))}
    </RowGroup>
  );
}

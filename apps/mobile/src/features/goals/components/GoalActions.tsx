import type { GoalRecord } from '@finance-habit/contract';
import { useState, type ReactNode } from 'react';
import { currentText, useText } from '@/i18n';
import {
  Button,
  ConfirmSheet,
  Row,
  showToast,
  Stack,
} from '@/shared/components';
import { useNavigator } from '@/shared/routes';
import { queueEdit } from '@/store';

function setClosed({ id }: GoalRecord, closed: boolean): void {
  queueEdit('PATCH /goals/:id', { params: { id }, body: { closed } }, [
    {
      patch: 'goals',
      where: { id },
      set: { status: closed ? 'closed' : 'measuring' },
    },
  ]);
}

function close(goal: GoalRecord): void {
  const { goals, common } = currentText();
  setClosed(goal, true);
  showToast(goals.actions.closed, {
    label: common.undo,
    onPress: () => setClosed(goal, false),
  });
}

/** What a goal that has stopped moving asks for. */
export function NextStep({ goal }: { goal: GoalRecord }): ReactNode {
  const text = useText().goals.actions;
  const navigator = useNavigator();
  if (goal.status === 'stale') {
    return (
      <Button
        kind="tinted"
        tone="green"
        label={text.update}
        onPress={() => navigator.navigate('LinkAccounts')}
      />
    );
  }
  if (goal.status !== 'overdue') return null;
  return (
    <Row>
      <Stack grow>
        <Button
          label={text.extend}
          onPress={() => navigator.navigate('GoalEditor', { id: goal.id })}
        />
      </Stack>
      <Stack grow>
        <Button kind="outline" label={text.close} onPress={() => close(goal)} />
      </Stack>
    </Row>
  );
}

export function GoalActions({ goal }: { goal: GoalRecord }): ReactNode {
  const { goals, common } = useText();
  const text = goals.actions;
  const navigator = useNavigator();
  const [isDeleting, setIsDeleting] = useState(false);
  const { id, status } = goal;

  function remove(): void {
    setIsDeleting(false);
    navigator.goBack();
    queueEdit('DELETE /goals/:id', { params: { id } }, [
      { remove: 'goals', where: { id } },
      { remove: 'insights', where: { goalId: id } },
      { remove: 'reminders', where: { goalId: id } },
    ]);
  }

  return (
    <Stack>
      {status === 'closed' ? (
        <Button
          kind="outline"
          label={text.reopen}
          onPress={() => setClosed(goal, false)}
        />
      ) : (
        status !== 'overdue' && (
          <Button
            kind="outline"
            label={text.close}
            onPress={() => close(goal)}
          />
        )
      )}
      <Button
        kind="text"
        tone="red"
        label={text.delete}
        onPress={() => setIsDeleting(true)}
      />
      <ConfirmSheet
        visible={isDeleting}
        title={text.deleteTitle(goal.name)}
        body={text.deleteBody}
        confirmLabel={common.delete}
        destructive
        onConfirm={remove}
        onClose={() => setIsDeleting(false)}
      />
    </Stack>
  );
}

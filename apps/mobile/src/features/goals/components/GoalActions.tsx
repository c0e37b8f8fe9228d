import type { GoalRecord } from '@finance-habit/contract';
import { useState, type ReactNode } from 'react';
import { useText } from '@/i18n';
import { Button, ConfirmSheet, Stack } from '@/shared/components';
import { useNavigator } from '@/shared/routes';
import { closeGoal, deleteGoal, setClosed } from '../edits';

export function GoalActions({ goal }: { goal: GoalRecord }): ReactNode {
  const { goals, common } = useText();
  const text = goals.actions;
  const navigator = useNavigator();
  const [isDeleting, setIsDeleting] = useState(false);
  const { id, status } = goal;

  function remove(): void {
    setIsDeleting(false);
    navigator.goBack();
    deleteGoal(id);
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
            onPress={() => closeGoal(goal)}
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

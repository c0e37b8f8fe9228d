import type { GoalRecord } from '@finance-habit/contract';
import type { ReactNode } from 'react';
import { useText } from '@/i18n';
import { Button, Row, Stack } from '@/shared/components';
import { useNavigator } from '@/shared/routes';
import { closeGoal } from '../edits';
import { useGoalWords } from '../useGoalWords';

/** What a goal that has stopped moving asks for. */
export function NextStep({ goal }: { goal: GoalRecord }): ReactNode {
  const text = useText().goals.actions;
  const navigator = useNavigator();
  const { lacksData } = useGoalWords(goal);
  return (
    <>
      {lacksData && (
        <Button
          kind="tinted"
          tone="green"
          label={text.update}
          onPress={() => navigator.navigate('LinkAccounts')}
        />
      )}
      {goal.status === 'overdue' && (
        <Row>
          <Stack grow>
            <Button
              label={text.extend}
              onPress={() => navigator.navigate('GoalEditor', { id: goal.id })}
            />
          </Stack>
          <Stack grow>
            <Button
              kind="outline"
              label={text.close}
              onPress={() => closeGoal(goal)}
            />
          </Stack>
        </Row>
      )}
    </>
  );
}

import type { GoalRecord, GoalReport } from '@finance-habit/contract';
import { Fragment, useState, type ReactNode } from 'react';
import { undoAdvice } from '@/features/insights';
import { errorText, useText } from '@/i18n';
import {
  Button,
  Card,
  Divider,
  ListRow,
  Pill,
  SectionTitle,
  showToast,
} from '@/shared/components';
import { useNavigator } from '@/shared/routes';
import { callAndSync, useIsOffline } from '@/store';
import { CATEGORY_LOOK, SPACE } from '@/theme';
import { useGoalWords } from '../useGoalWords';

export function Levers({
  goal,
  levers,
}: {
  goal: GoalRecord;
  levers: GoalReport['levers'];
}): ReactNode {
  const { goals, common } = useText();
  const text = goals.levers;
  const navigator = useNavigator();
  const isOffline = useIsOffline();
  const { money } = useGoalWords(goal);
  const [starting, setStarting] = useState<string | null>(null);
  if (levers.length === 0) return null;

  function start(leverId: string): void {
    setStarting(leverId);
    callAndSync('POST /goals/:id/levers/:leverId', {
      params: { id: goal.id, leverId },
    })
      .then(
        ({ insightId: id }) =>
          showToast(text.started, {
            label: common.undo,
            onPress: () => undoAdvice({ id }),
          }),
        (error: unknown) => showToast(errorText(error)),
      )
      .finally(() => setStarting(null));
  }

  return (
    <Card style={{ gap: SPACE.sm }}>
      <SectionTitle title={text.title} />
      {levers.map(
        (
          {
            id,
            category,
            name,
            body,
            monthly,
            daysGained,
            actionLabel,
            evidence,
          },
          index,
        ) => (
          <Fragment key={id}>
            {index > 0 && <Divider />}
            <ListRow
              bare
              {...CATEGORY_LOOK[category]}
              title={name}
              value={text.monthly(money(monthly))}
              amountColor="green"
              description={body}
              onPress={() =>
                navigator.navigate('Evidence', {
                  title: name,
                  note: body,
                  ids: evidence,
                })
              }
            />
            {daysGained !== null && (
              <Pill
                tone="green"
                icon="play-forward"
                label={text.days(daysGained)}
              />
            )}
            <Button
              kind="tinted"
              tone="green"
              compact
              label={actionLabel}
              loading={starting === id}
              disabled={isOffline || starting !== null}
              onPress={() => start(id)}
            />
          </Fragment>
        ),
      )}
    </Card>
  );
}

import type { GoalRecord } from '@finance-habit/contract';
import { isOpen } from '@finance-habit/core/goals';
import type { ReactNode } from 'react';
import { useFormat, useText } from '@/i18n';
import {
  AppText,
  Card,
  Divider,
  IconTile,
  Pill,
  ProgressBar,
  Row,
  Stack,
} from '@/shared/components';
import { FigureRow } from '@/shared/figures';
import { goalLook, STATUS_LOOK } from '../look';
import { useGoalWords } from '../useGoalWords';

export function GoalFigures({ goal }: { goal: GoalRecord }): ReactNode {
  const { goals } = useText();
  const format = useFormat();
  const { money, standing, status, hasEnded } = useGoalWords(goal);
  const { figures } = goals;
  const { name, baseline, method } = goal;
  const isSave = goal.type === 'save';
  const measure = isSave ? method : 'reduce';
  const terms = [
    baseline !== null && { caption: figures.baseline, value: money(baseline) },
    isSave &&
      isOpen(goal) && {
        caption: figures.monthlyNeed,
        value: money(goal.monthlyNeed),
      },
    { caption: figures.deadline, value: format.day(goal.targetDate) },
  ];
  return (
    <>
      <Stack align="center">
        <IconTile {...goalLook(goal)} size={48} />
        <AppText variant="headline" role="heading" centered>
          {name}
        </AppText>
        <Row>
          <Pill label={goals.statuses[status]} {...STATUS_LOOK[status]} />
        </Row>
        <AppText color="secondary" centered>
          {standing}
        </AppText>
      </Stack>
      <Card>
        <FigureRow
          figures={[
            {
              caption: isSave
                ? figures.saved
                : figures[hasEnded ? 'final30' : 'last30'],
              value: money(goal.amount),
            },
            {
              caption: isSave ? figures.target : figures.monthlyTarget,
              value: money(goal.targetAmount),
            },
          ]}
        />
        <ProgressBar
          value={goal.progress}
          label={goals.progress(name)}
          tone={STATUS_LOOK[status].tone}
          height={6}
        />
        <FigureRow small figures={terms.filter((term) => term !== false)} />
        {measure && (
          <>
            <Divider />
            <AppText variant="small">{goals.methods[measure]}</AppText>
          </>
        )}
      </Card>
    </>
  );
}

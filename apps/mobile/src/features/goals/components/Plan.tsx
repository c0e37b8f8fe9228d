import type { GoalRecord, GoalReport } from '@finance-habit/contract';
import { isOpen } from '@finance-habit/core/goals';
import { Fragment, type ReactNode } from 'react';
import { useFormat, useText } from '@/i18n';
import {
  AppText,
  Button,
  Card,
  Divider,
  Pill,
  Row,
  SectionTitle,
} from '@/shared/components';
import { FigureRow } from '@/shared/figures';
import { retarget } from '../edits';
import { VERDICT_LOOK } from '../look';
import { useGoalWords } from '../useGoalWords';
import { usePlanAnswers } from '../usePlanAnswers';
import { PlanStep } from './PlanStep';

interface PlanProps {
  goal: GoalRecord;
  report: GoalReport;
}

/** The steps that close a goal's gap, how each is going, and what they have come to. */
export function Plan({ goal, report }: PlanProps): ReactNode {
  const text = useText().goals.plan;
  const format = useFormat();
  const { money } = useGoalWords(goal);
  const answers = usePlanAnswers(goal.id);
  const { plan, levers, tally } = report;
  const { targetDate, targetAmount } = plan?.works ?? {};
  const spentLess = Number(tally.spentLess);
  const totals = [
    Number(tally.putAway) > 0 && {
      caption: text.putAway,
      value: money(tally.putAway),
    },
    spentLess !== 0 && {
      caption: spentLess > 0 ? text.spentLess : text.spentMore,
      value: money(tally.spentLess),
    },
  ].filter((figure) => figure !== false);
  if (!isOpen(goal) && totals.length === 0) return null;
  return (
    <Card testID="plan">
      <Row spread wrap>
        <SectionTitle title={text.title} />
        {plan && (
          <Pill
            label={text.verdicts[plan.verdict]}
            {...VERDICT_LOOK[plan.verdict]}
          />
        )}
      </Row>
      {isOpen(goal) && (
        <AppText color="secondary">{plan?.summary ?? text.learning}</AppText>
      )}
      {totals.length > 0 && <FigureRow small figures={totals} />}
      {levers.map((step) => (
        <Fragment key={step.id}>
          <Divider />
          <PlanStep goal={goal} step={step} answers={answers} />
        </Fragment>
      ))}
      {levers.filter(({ going }) => !going).length > 1 && (
        <Button
          label={text.startAll}
          disabled={answers.isBlocked}
          onPress={() => answers.start()}
        />
      )}
      {!!(targetDate ?? targetAmount) && (
        <>
          <Divider />
          <AppText variant="label">{text.works}</AppText>
        </>
      )}
      {!!targetDate && (
        <Button
          kind="outline"
          label={text.takeDate(format.day(targetDate, 'long'))}
          onPress={() => retarget(goal, { targetDate })}
        />
      )}
      {!!targetAmount && (
        <Button
          kind="outline"
          label={text.takeAmount(money(targetAmount))}
          onPress={() => retarget(goal, { targetAmount })}
        />
      )}
    </Card>
  );
}

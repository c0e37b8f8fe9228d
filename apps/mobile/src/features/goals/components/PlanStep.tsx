import type { GoalRecord, GoalReport } from '@finance-habit/contract';
import type { ReactNode } from 'react';
import { RESULT_TONE } from '@/features/insights';
import { useText } from '@/i18n';
import {
  AppText,
  Button,
  ListRow,
  Pill,
  ProgressBar,
  Row,
  RowGroup,
  RowIcon,
  Sheet,
  Stack,
  useSheet,
} from '@/shared/components';
import { useNavigator } from '@/shared/routes';
import { CATEGORY_LOOK, SPACE } from '@/theme';
import { SAVING_LOOK } from '../look';
import { useGoalWords } from '../useGoalWords';
import type { PlanAnswers } from '../usePlanAnswers';

interface PlanStepProps {
  goal: GoalRecord;
  step: GoalReport['levers'][number];
  answers: PlanAnswers;
}

export function PlanStep({ goal, step, answers }: PlanStepProps): ReactNode {
  const { plan: text, history } = useText().goals;
  const navigator = useNavigator();
  const sheet = useSheet();
  const { money } = useGoalWords(goal);
  const { id, kind, name, body, going, daysGained, evidence } = step;
  const isTransfer = kind === 'transfer';
  const swap = (essential: boolean) => () =>
    sheet.closeThen(() => answers.swap(id, essential));
  return (
    <Stack gap={SPACE.sm}>
      <Row gap={12} align="flex-start">
        <RowIcon
          {...(isTransfer ? SAVING_LOOK : CATEGORY_LOOK[step.category])}
        />
        <Stack gap={2} grow>
          <AppText variant="subheading">{name}</AppText>
          <AppText variant="label" color="green">
            {[
              text.monthly(money(step.monthly)),
              daysGained && text.days(daysGained),
            ]
              .filter(Boolean)
              .join(' · ')}
          </AppText>
          <AppText variant="small" color="secondary">
            {going?.outcome ?? body}
          </AppText>
        </Stack>
      </Row>
      {going && (
        <>
          <ProgressBar
            value={going.share}
            label={going.words}
            tone={going.share > 1 && !isTransfer ? 'amber' : 'green'}
          />
          <AppText variant="small">{going.words}</AppText>
        </>
      )}
      <Row spread wrap>
        <Row gap={0}>
          <Button
            kind="text"
            label={text.why}
            spokenLabel={`${text.why} ${name}`}
            onPress={() =>
              navigator.navigate('Evidence', {
                title: name,
                note: going?.words ?? body,
                ids: evidence,
              })
            }
          />
          <Button
            kind="text"
            label={text.change}
            spokenLabel={`${text.change}: ${name}`}
            disabled={answers.isBlocked}
            onPress={sheet.open}
          />
        </Row>
        {!going && (
          <Button
            kind="tinted"
            tone="green"
            compact
            label={text.start}
            spokenLabel={`${text.start}: ${name}`}
            disabled={answers.isBlocked}
            onPress={() => answers.start(id)}
          />
        )}
        {!!going?.result && (
          <Pill
            label={history.results[going.result]}
            tone={RESULT_TONE[going.result]}
          />
        )}
      </Row>
      <Sheet {...sheet.props} title={name}>
        <RowGroup>
          <ListRow
            icon="swap-horizontal"
            tone="blue"
            title={text.swap}
            description={text.swapNote}
            onPress={swap(false)}
          />
          {!isTransfer && (
            <ListRow
              icon="heart-outline"
              tone="pink"
              title={text.essential}
              description={text.essentialNote}
              onPress={swap(true)}
            />
          )}
        </RowGroup>
      </Sheet>
    </Stack>
  );
}

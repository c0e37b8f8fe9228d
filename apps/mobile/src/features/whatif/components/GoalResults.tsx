import {
  goalPreviews,
  monthlyChange,
  type GoalPreview,
} from '@finance-habit/core/scenarios';
import type { ReactNode } from 'react';
import { UpdateButton } from '@/features/updates';
import { useFormat, useText } from '@/i18n';
import {
  AppText,
  Card,
  ProgressBar,
  SectionTitle,
  Stack,
} from '@/shared/components';
import { useNavigator } from '@/shared/routes';
import { useList, useToday, useView } from '@/store';
import { ShiftLine } from './ShiftLine';
import type { ResultProps } from './SpendResult';

function GoalResult({
  goal,
  amount,
  progress,
  arrival,
}: GoalPreview): ReactNode {
  const text = useText().whatif;
  const format = useFormat();
  const about = format.roundedMoney;
  const dayOf = (day: string | null): string =>
    day ? format.day(day) : text.noArrival;
  return (
    <Stack gap={6}>
      <AppText variant="subheading">
        {text.goalAim(goal.name, about(goal.targetAmount))}
      </AppText>
      <ProgressBar value={progress.after} label={goal.name} />
      <ShiftLine
        label={
          arrival
            ? text.savedBy(format.day(goal.targetDate))
            : text.monthlyLevel
        }
        before={about(amount.before)}
        after={about(amount.after)}
      />
      {arrival && (
        <ShiftLine
          label={text.arrival}
          before={dayOf(arrival.before)}
          after={dayOf(arrival.after)}
        />
      )}
    </Stack>
  );
}

export function GoalResults({ basis, target, change }: ResultProps): ReactNode {
  const text = useText().whatif;
  const navigator = useNavigator();
  const today = useToday();
  const added = monthlyChange(target.monthly, change);
  const previews = goalPreviews(
    basis.goals,
    basis.targets,
    target,
    added,
    today,
  );
  const hasGoals = useList('goals').length > 0;
  const isWaiting =
    !!useView('compass')?.stale && hasGoals && previews.length === 0;
  const isSaving = previews.some(({ arrival }) => arrival);
  return (
    <Card>
      <SectionTitle
        title={text.goals}
        action={{
          label: text.openGoals,
          onPress: () => navigator.navigate('Goals'),
        }}
      />
      {previews.length === 0 && (
        <AppText variant="small">
          {isWaiting ? text.staleGoals : text.noGoals}
        </AppText>
      )}
      {isWaiting && <UpdateButton />}
      <Stack gap={16}>
        {previews.map((preview) => (
          <GoalResult key={preview.goal.id} {...preview} />
        ))}
        {isSaving && <AppText variant="small">{text.assumesSaved}</AppText>}
      </Stack>
    </Card>
  );
}

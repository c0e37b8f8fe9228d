import type { ReactNode } from 'react';
import { GoalAdvice } from '@/features/insights';
import { useText } from '@/i18n';
import { HeaderAction, ReportView, Screen } from '@/shared/components';
import type { ScreenProps } from '@/shared/routes';
import { useRecord, useReport } from '@/store';
import { GoalActions } from '../components/GoalActions';
import { GoalChart } from '../components/GoalChart';
import { GoalFigures } from '../components/GoalFigures';
import { GoneGoal } from '../components/GoneGoal';
import { NextStep } from '../components/NextStep';
import { PastAdvice } from '../components/PastAdvice';
import { Plan } from '../components/Plan';
import { Sources } from '../components/Sources';

export function GoalScreen({
  route: { params },
  navigation,
}: ScreenProps<'Goal'>): ReactNode {
  const { common } = useText();
  const { id } = params;
  const goal = useRecord('goals', id);
  const report = useReport(
    'GET /goals/:id/report',
    { params: { id } },
    { enabled: !!goal },
  );
  // The plan tells how its own steps are going.
  const running = report.data?.levers.map(({ name }) => name) ?? [];
  if (!goal) return <GoneGoal />;
  return (
    <Screen>
      <HeaderAction
        label={common.edit}
        onPress={() => navigation.navigate('GoalEditor', { id })}
      />
      <GoalFigures goal={goal} />
      <NextStep goal={goal} />
      <ReportView report={report}>
        {(data) => (
          <>
            <Plan goal={goal} report={data} />
            <GoalChart goal={goal} points={data.chart} />
          </>
        )}
      </ReportView>
      <GoalAdvice goalId={id} />
      {report.data && (
        <>
          <Sources goal={goal} sources={report.data.sources} />
          <PastAdvice
            advice={report.data.advice.filter(
              ({ summary }) => !running.includes(summary),
            )}
          />
        </>
      )}
      <GoalActions goal={goal} />
    </Screen>
  );
}

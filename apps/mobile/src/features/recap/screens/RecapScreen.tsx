import type { RecapRecord } from '@finance-habit/contract';
import { useEffect, type ReactNode } from 'react';
import { UndoUploads } from '@/features/links';
import { OpenQuestionCard } from '@/features/transactions';
import { useText } from '@/i18n';
import {
  Button,
  ErrorState,
  GoneState,
  Row,
  Screen,
  Skeleton,
  Stack,
} from '@/shared/components';
import type { ScreenProps } from '@/shared/routes';
import { queueEdit, useReport, useView } from '@/store';
import { Arrivals } from '../components/Arrivals';
import { FinishedMonth } from '../components/FinishedMonth';
import { MonthSoFar } from '../components/MonthSoFar';
import { Movements } from '../components/Movements';
import { UnusualCharges } from '../components/UnusualCharges';

export function RecapScreen({ navigation }: ScreenProps<'Recap'>): ReactNode {
  const { common, recap: text } = useText();
  const latest = useView('recap');
  const { data, error, reload } = useReport('GET /recap', {});
  // The cache may still hold the one before.
  const recap = data?.recap?.id === latest?.id ? data?.recap : null;
  const unseenId = latest?.isSeen === false ? recap?.id : undefined;
  const goHome = (): void => navigation.popTo('Tabs', { screen: 'Home' });

  useEffect(() => {
    if (!unseenId) return;
    queueEdit('PUT /recap/seen', { body: { id: unseenId } }, [
      { view: 'recap', set: { isSeen: true } },
    ]);
  }, [unseenId]);

  if (!recap) {
    return (
      <Screen>
        {!latest ? (
          <GoneState icon="document-text-outline" title={text.none} />
        ) : error ? (
          <ErrorState error={error} onRetry={reload} />
        ) : (
          <Skeleton />
        )}
      </Screen>
    );
  }
  const footer = (
    <Row>
      <UndoUploads ids={recap.uploadIds} onDone={goHome} />
      <Stack grow>
        <Button label={common.done} onPress={goHome} />
      </Stack>
    </Row>
  );
  return (
    <Screen footer={footer}>
      <Recap recap={recap} />
    </Screen>
  );
}

function Recap({ recap }: { recap: RecapRecord }): ReactNode {
  const { finishedMonth } = recap;
  return (
    <>
      {finishedMonth && <FinishedMonth result={finishedMonth} />}
      <Arrivals arrived={recap.arrived} />
      <MonthSoFar earlier={recap.earlier} told={finishedMonth?.month} />
      <OpenQuestionCard />
      <Movements goals={recap.goals} habits={recap.habits} />
      <UnusualCharges ids={recap.unusualIds} />
    </>
  );
}

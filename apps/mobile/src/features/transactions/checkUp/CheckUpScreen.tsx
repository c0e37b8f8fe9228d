import { isSpending } from '@finance-habit/core/ledger';
import type { ReactNode } from 'react';
import { useText } from '@/i18n';
import {
  AppText,
  Button,
  ProgressBar,
  Screen,
  Skeleton,
  Stack,
} from '@/shared/components';
import type { ScreenProps } from '@/shared/routes';
import { queueEdit, useList, useStore } from '@/store';
import { ledgerRow } from '../ledgerRows';
import { GoBackButton } from './GoBackButton';
import { QuestionStep } from './QuestionStep';
import { useSitting } from './useSitting';
import { WhatChanged } from './WhatChanged';

/** The few questions after a first link. */
export function CheckUpScreen({
  navigation,
  route,
}: ScreenProps<'CheckUp'>): ReactNode {
  const { checkUp } = useText();
  const sitting = useSitting(true);
  const { question, taken, left } = sitting;
  const isLoading = useStore((state) => state.isLoadingRows);
  const paysOtherCard = useList('transactions').some(
    (row) => row.trait === 'cardPayment' && isSpending(ledgerRow(row)),
  );

  function finish(): void {
    queueEdit('PATCH /check-up', { body: { isDue: false } }, [
      { view: 'checkUp', set: { isDue: false } },
    ]);
    if (route.params?.onboarding) navigation.replace('FirstGoal');
    else navigation.goBack();
  }

  if (isLoading && taken === 0) {
    return (
      <Screen>
        <Skeleton />
      </Screen>
    );
  }
  if (question) {
    const position = checkUp.position(taken + 1, taken + left);
    return (
      <QuestionStep
        key={question.key}
        question={question}
        sitting={sitting}
        leave={<Button kind="text" label={checkUp.skip} onPress={finish} />}
        header={
          <Stack>
            <AppText variant="caption">{position}</AppText>
            <ProgressBar label={position} value={taken / (taken + left)} />
            {taken === 0 && <AppText variant="small">{checkUp.intro}</AppText>}
          </Stack>
        }
      />
    );
  }
  const { others } = checkUp;
  return (
    <Screen
      refreshable={false}
      footer={
        <>
          <Button
            kind="outline"
            icon="add"
            label={others.add}
            onPress={() => navigation.push('LinkAccounts')}
          />
          <Button label={others.no} onPress={finish} />
        </>
      }
    >
      <WhatChanged {...sitting.change()} />
      <GoBackButton sitting={sitting} />
      <Stack>
        <AppText variant="title" role="heading">
          {others.title}
        </AppText>
        <AppText color="secondary">
          {paysOtherCard ? others.card : others.body}
        </AppText>
      </Stack>
    </Screen>
  );
}

import type { ReactNode } from 'react';
import { useFormat, useText } from '@/i18n';
import { AppText, Button, EmptyState, Row, Screen } from '@/shared/components';
import type { ScreenProps } from '@/shared/routes';
import { GoBackButton } from './GoBackButton';
import { QuestionStep } from './QuestionStep';
import { useSitting } from './useSitting';
import { WhatChanged } from './WhatChanged';

/** The check-up, continued for as long as the member likes. */
export function SortScreen({
  navigation,
}: ScreenProps<'ReviewMerchants'>): ReactNode {
  const { checkUp, common } = useText();
  const format = useFormat();
  const sitting = useSitting(false);
  const { question, taken, left } = sitting;
  const answers = (
    <Button
      kind="text"
      label={checkUp.answers.title}
      onPress={() => navigation.navigate('Answers')}
    />
  );
  if (question) {
    return (
      <QuestionStep
        key={question.key}
        question={question}
        sitting={sitting}
        leave={
          <Button kind="text" label={common.done} onPress={navigation.goBack} />
        }
        header={
          <Row spread wrap>
            <AppText variant="caption">
              {checkUp.left(left, format.number(left))}
            </AppText>
            {answers}
          </Row>
        }
      />
    );
  }
  return (
    <Screen footer={<Button label={common.done} onPress={navigation.goBack} />}>
      <EmptyState icon="checkmark-done" tone="green" {...checkUp.finished} />
      {taken > 0 && <WhatChanged {...sitting.change()} />}
      <GoBackButton sitting={sitting} />
      {answers}
    </Screen>
  );
}

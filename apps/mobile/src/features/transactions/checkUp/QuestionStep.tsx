import type { Question } from '@finance-habit/core/checkUp';
import type { ReactNode } from 'react';
import { useText } from '@/i18n';
import { AppText, Button, Row, Screen, Stack } from '@/shared/components';
import { AnswerButtons } from './AnswerButtons';
import { GoBackButton } from './GoBackButton';
import { Payee } from './Payee';
import type { Sitting } from './useSitting';

interface QuestionStepProps {
  question: Question;
  sitting: Sitting;
  /** How far along the member is. */
  header: ReactNode;
  /** Beside "Not sure". */
  leave: ReactNode;
}

export function QuestionStep({
  question,
  sitting,
  header,
  leave,
}: QuestionStepProps): ReactNode {
  const { checkUp } = useText();
  return (
    <Screen
      refreshable={false}
      footer={
        <Row spread wrap gap={0}>
          <GoBackButton sitting={sitting} />
          <Button
            kind="text"
            tone="neutral"
            label={checkUp.notSure}
            onPress={() => sitting.answer(null)}
          />
          {leave}
        </Row>
      }
    >
      {header}
      <Payee question={question} />
      <Stack gap={2}>
        <AppText variant="heading">{checkUp.whatIsIt}</AppText>
        <AppText variant="small">{checkUp.guesses[question.guess]}</AppText>
      </Stack>
      <AnswerButtons question={question} onAnswer={sitting.answer} />
    </Screen>
  );
}

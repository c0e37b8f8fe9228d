import {
  editsFor,
  newestIdOf,
  undoOf,
  type Answer,
  type Ledger,
  type Question,
  type Stake,
} from '@finance-habit/core/checkUp';
import type { ReactNode } from 'react';
import { useText } from '@/i18n';
import {
  AppText,
  Banner,
  Button,
  Card,
  Row,
  showToast,
  Stack,
} from '@/shared/components';
import { useNavigator } from '@/shared/routes';
import { queueEdit, useIsOffline, useStore, useView } from '@/store';
import { SPACE } from '@/theme';
import { editLedger } from '../edits';
import { AnswerButtons, answerLabel } from './AnswerButtons';
import { useShowRows, useSummary } from './Payee';
import { useQuestions } from './useQuestions';

/** At most one question: the unfinished check-up, or the payee that could change the dial or a goal. */
export function OpenQuestionCard(): ReactNode {
  const { due } = useText().checkUp;
  const navigator = useNavigator();
  const isDue = useView('checkUp')?.isDue;
  const open = useView('openQuestion');
  if (isDue) {
    return (
      <Banner
        icon="help-circle-outline"
        title={due.title}
        body={due.body}
        action={{
          label: due.start,
          onPress: () => navigator.navigate('CheckUp'),
        }}
      />
    );
  }
  return (
    open &&
    open.transactionIds.length > 0 && (
      <Open payee={open.key} stake={open.stake} />
    )
  );
}

function Open({ payee, stake }: { payee: string; stake: Stake }): ReactNode {
  const { checkUp } = useText();
  const { ledger, questions } = useQuestions('recent');
  const isOffline = useIsOffline();
  const isLoading = useStore((state) => state.isLoadingRows);
  const question = questions.find(({ key }) => key === payee);
  if (isLoading) return null;
  if (!question)
    return isOffline && <Banner tone="green" title={checkUp.waiting} />;
  return (
    <Asked key={payee} question={question} stake={stake} ledger={ledger} />
  );
}

interface AskedProps {
  question: Question;
  stake: Stake;
  ledger: Ledger;
}

function Asked({ question, stake, ledger }: AskedProps): ReactNode {
  const text = useText();
  const { checkUp, common } = text;
  const showRows = useShowRows(question);

  function answer(given: Answer): void {
    const edits = editsFor(question.rows, given);
    edits.forEach(editLedger);
    showToast(`${question.name}: ${answerLabel(given, text)}`, {
      label: common.undo,
      onPress: () =>
        edits.forEach((edit) => editLedger(undoOf(edit, ledger.merchantRules))),
    });
  }

  function pass(): void {
    queueEdit('PATCH /check-up', { body: { passedId: newestIdOf(question) } }, [
      { view: 'openQuestion', set: { transactionIds: [] } },
    ]);
  }

  return (
    <Card tone="blue">
      <Stack gap={2}>
        <AppText variant="heading" role="heading">
          {checkUp.whatIs(question.name)}
        </AppText>
        <AppText color="secondary">{useSummary(question)}</AppText>
        <AppText variant="small">{checkUp.stakes[stake]}</AppText>
      </Stack>
      <AnswerButtons question={question} onAnswer={answer} />
      <Row spread wrap style={{ marginVertical: -SPACE.sm }}>
        <Button
          kind="text"
          label={checkUp.seeAll(question.rows.length)}
          onPress={showRows}
        />
        <Button
          kind="text"
          tone="neutral"
          label={checkUp.notNow}
          onPress={pass}
        />
      </Row>
    </Card>
  );
}

import {
  directionOf,
  likelyAnswers,
  type Answer,
  type Question,
} from '@finance-habit/core/checkUp';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useText, type Catalogue } from '@/i18n';
import { Button, CategoryPicker, Row } from '@/shared/components';
import { CATEGORY_LOOK, SPACE, useIsLargeText } from '@/theme';
import { CATEGORIES_FOR } from '../categories';

export function answerLabel(answer: Answer, text: Catalogue): string {
  return answer === 'oneOff' || answer === 'transfer' || answer === 'investing'
    ? text.checkUp.labels[answer]
    : text.categories[answer];
}

interface AnswerButtonsProps {
  question: Question;
  onAnswer: (answer: Answer) => void;
}

/** The likely answers, two to a line, and a way to every other. */
export function AnswerButtons({
  question,
  onAnswer,
}: AnswerButtonsProps): ReactNode {
  const text = useText();
  const [isPicking, setIsPicking] = useState(false);
  const isLargeText = useIsLargeText();
  const likely = likelyAnswers(question);
  const cell = [styles.cell, isLargeText && styles.wide];

  function pick(answer: Answer): void {
    setIsPicking(false);
    onAnswer(answer);
  }

  return (
    <Row wrap gap={SPACE.sm} align="stretch">
      {likely.map((answer, index) => (
        <Button
          key={answer}
          compact
          kind={index === 0 ? 'tinted' : 'outline'}
          icon={
            answer === 'oneOff' ? 'flash-outline' : CATEGORY_LOOK[answer].icon
          }
          label={answerLabel(answer, text)}
          onPress={() => onAnswer(answer)}
          style={cell}
        />
      ))}
      <Button
        compact
        kind="outline"
        icon="ellipsis-horizontal"
        label={text.checkUp.somethingElse}
        onPress={() => setIsPicking(true)}
        style={cell}
      />
      <CategoryPicker
        visible={isPicking}
        title={question.name}
        categories={
          CATEGORIES_FOR[directionOf(question.rows[0] ?? { amount: 0 })]
        }
        selected={null}
        onSelect={pick}
        onClose={() => setIsPicking(false)}
        header={
          !likely.includes('oneOff') && (
            <Button
              kind="text"
              label={text.checkUp.labels.oneOff}
              onPress={() => pick('oneOff')}
            />
          )
        }
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1, flexBasis: 140, paddingHorizontal: SPACE.sm },
  wide: { flexBasis: '100%' },
});

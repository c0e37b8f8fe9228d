import type { VNode } from 'preact';
import { wordQuestion, type Question } from '../../../../banks/statements';
import { mergeAnswers, type FileReport } from '../../../../pipeline/imports';
import { Button } from './controls';
import { useWording } from './parts';
import { RawTable } from './RawTable';

export function QuestionForm(props: {
  file: FileReport;
  question: Question;
}): VNode {
  const { file, question } = props;
  const { text, rows, choices } = wordQuestion(question, useWording().language);
  const path = `files.${file.index}.answers`;
  return (
    <>
      <h3>{text}</h3>
      {rows.length > 0 && <RawTable label={file.fileName} rows={rows} />}
      {choices.map(({ label, answers }) => (
        <Button
          key={label}
          action="preview"
          look="option"
          sets={{ path, value: mergeAnswers(file.choices.answers, answers) }}
        >
          {label}
        </Button>
      ))}
    </>
  );
}

import type { VNode } from 'preact';
import { wordQuestion, type Question } from '../../../../banks/statements';
import { mergeAnswers } from '../../upload/readFile';
import type { FileReport } from '../../upload/takeFiles';
import { Button } from './controls';
import { useWording } from './parts';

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
      {rows.length > 0 && <Sheet label={file.fileName} rows={rows} />}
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

/** The member's own rows, as the file spells them. */
export function Sheet(props: {
  label: string;
  headers?: readonly string[];
  rows: readonly (readonly string[])[];
}): VNode {
  return (
    <div class="sheet" role="group" aria-label={props.label} tabindex={0}>
      <table>
        {props.headers && (
          <tr>
            {props.headers.map((header, index) => (
              <th key={index}>{header}</th>
            ))}
          </tr>
        )}
        {props.rows.map((cells, row) => (
          <tr key={row}>
            {cells.map((cell, index) => (
              <td key={index}>{cell}</td>
            ))}
          </tr>
        ))}
      </table>
    </div>
  );
}

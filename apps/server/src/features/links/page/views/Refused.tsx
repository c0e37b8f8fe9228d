import type { VNode } from 'preact';
import {
  isDoubt,
  wordRefusal,
  type Refusal,
} from '../../../../banks/statements';
import type { FileReport } from '../../../../pipeline/imports';
import { Button, Field } from './controls';
import { Note, useWording } from './parts';

/** Why a file was not read, and the way on where the member has one. */
export function Refused(props: { file: FileReport; refusal: Refusal }): VNode {
  const { file, refusal } = props;
  const { language, texts } = useWording();
  const { preview } = texts.links;
  const path = `files.${file.index}`;
  const isLocked = refusal.cause === 'needsPassword';
  return (
    <>
      <Note hue={isLocked ? 'amber' : 'red'}>
        {wordRefusal(refusal, language)}
      </Note>
      {(isLocked || refusal.cause === 'wrongPassword') && (
        <>
          <Field label={preview.password}>
            <input
              type="password"
              name={`${path}.password`}
              autocomplete="off"
              data-action="preview"
            />
          </Field>
          <p class="hint">{preview.passwordHint}</p>
          <Button action="preview">{preview.unlock}</Button>
        </>
      )}
      {isDoubt(refusal) && (
        <Button
          action="preview"
          look="option"
          sets={{ path: `${path}.trustsRows`, value: true }}
        >
          {preview.trustRows}
        </Button>
      )}
    </>
  );
}

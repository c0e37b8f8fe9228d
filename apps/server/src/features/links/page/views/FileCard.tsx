import type { Day } from '@finance-habit/core/calendar';
import type { VNode } from 'preact';
import {
  isUnproved,
  wordCaution,
  wordProof,
} from '../../../../banks/statements';
import type { ReadFile, FileReport } from '../../../../pipeline/imports';
import { AccountPreview } from './AccountPreview';
import { Button } from './controls';
import { Corrections } from './Corrections';
import { AccountName, CurrencyChoice } from './FileBasics';
import { Note, Tile, useWording } from './parts';
import { QuestionForm } from './QuestionForm';
import { Refused } from './Refused';
import { Uncovered } from './Uncovered';

interface Props {
  file: FileReport;
  today: Day;
  isAlone: boolean;
}

export function FileCard({ file, today, isAlone }: Props): VNode {
  const { texts, dayAndYear } = useWording();
  const { preview } = texts.links;
  const { read, period, stored } = file;
  const skip = { path: `files.${file.index}.skipped`, value: read !== null };
  return (
    <section class="card stack">
      <div class="row">
        <Tile icon="file" hue={stored ? 'green' : 'amber'} />
        <div class="grow">
          <h2>{file.fileName}</h2>
          <p class="hint">
            {!read && preview.skipped}
            {period &&
              preview.period(dayAndYear(period.from), dayAndYear(period.to))}
          </p>
        </div>
      </div>
      {read && <Findings file={file} read={read} />}
      {read && <Corrections file={file} read={read} today={today} />}
      {!isAlone && (
        <Button action="preview" look="quiet" sets={skip}>
          {read ? preview.skip : preview.include}
        </Button>
      )}
    </section>
  );
}

function Findings({ file, read }: { file: FileReport; read: ReadFile }): VNode {
  const { language, texts } = useWording();
  const { preview } = texts.links;
  const { reading, placements } = read;
  if (reading.outcome === 'refused') {
    return (
      <>
        <Refused file={file} refusal={reading.refusal} />
        {reading.refusal.cause === 'tooPrecise' && (
          <CurrencyChoice file={file} read={read} />
        )}
      </>
    );
  }
  if (reading.outcome === 'question') {
    return <QuestionForm file={file} question={reading.question} />;
  }
  const { stored } = file;
  return (
    <>
      {stored ? (
        <Note hue="green">
          <strong>{preview.counts(stored.added, stored.alreadyThere)}</strong>
          {stored.posted > 0 && <p>{preview.posted(stored.posted)}</p>}
        </Note>
      ) : (
        <Note hue="red">{preview.badPeriod}</Note>
      )}
      {reading.proof && (
        <Note hue={isUnproved(reading) ? 'amber' : 'green'}>
          {wordProof(reading.proof, language)}
        </Note>
      )}
      {reading.cautions.map((caution) => (
        <Note key={caution.about} hue="amber">
          {wordCaution(caution, language)}
        </Note>
      ))}
      {stored && <Uncovered file={file} sources={reading.accounts} />}
      {!reading.namesCurrency && <CurrencyChoice file={file} read={read} />}
      {placements.every(({ account }) => !account) && (
        <AccountName file={file} />
      )}
      {placements.map((placement, index) => (
        <AccountPreview
          key={index}
          file={file}
          placement={placement}
          index={index}
          isAlone={placements.length === 1}
        />
      ))}
    </>
  );
}

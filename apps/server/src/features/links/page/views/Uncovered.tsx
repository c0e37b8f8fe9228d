import { isFarAhead, type SourceAccount } from '@finance-habit/core/intake';
import type { VNode } from 'preact';
import type { FileReport } from '../../../../pipeline/imports';
import { Checkbox } from './controls';
import { Note, useWording } from './parts';

/** The days that a file leaves unknown, and its rows that lie outside its period. */
export function Uncovered(props: {
  file: FileReport;
  sources: readonly SourceAccount[];
}): VNode | null {
  const { file, sources } = props;
  const { texts, dayAndYear } = useWording();
  const { preview } = texts.links;
  const { period } = file;
  const gaps = file.stored?.gaps ?? [];
  if (!period) return null;
  const outside = sources
    .flatMap(({ rows }) => rows)
    .filter(({ date }) => date < period.from || isFarAhead(date, period.to));
  const [stray] = outside;
  return (
    <>
      {stray && (
        <Note hue="amber">
          {preview.outside(
            outside.length,
            stray.description,
            dayAndYear(stray.date),
          )}
        </Note>
      )}
      {gaps.length > 0 && (
        <Note hue="amber">
          <p>{preview.gaps}</p>
          {gaps.map(({ from, to }) => (
            <p key={from}>
              <strong>
                {preview.period(dayAndYear(from), dayAndYear(to))}
              </strong>
            </p>
          ))}
          <Checkbox
            label={preview.wasIdle}
            path={`files.${file.index}.wasIdle`}
            checked={file.choices.wasIdle ?? false}
            on={true}
            off={false}
          />
        </Note>
      )}
    </>
  );
}

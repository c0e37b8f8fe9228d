import type { Day } from '@finance-habit/core/calendar';
import type { VNode } from 'preact';
import {
  DATE_ORDERS,
  wordCodePages,
  type ColumnChoice,
  type Layout,
} from '../../../../banks/statements';
import type { ReadFile, FileReport } from '../../../../pipeline/imports';
import { Checkbox, Field, Select } from './controls';
import { useWording } from './parts';
import { RawTable } from './RawTable';

const ROLES: readonly (keyof ColumnChoice)[] = [
  'date',
  'description',
  'amount',
  'moneyOut',
  'moneyIn',
];

export function Corrections(props: {
  file: FileReport;
  read: ReadFile;
  today: Day;
}): VNode | null {
  const { file, read, today } = props;
  const { language, texts } = useWording();
  const { preview, dateOrders } = texts.links;
  const { layout } = read.reading;
  const { period } = file;
  if (!layout || (!period && !layout.columns && !layout.encoding)) return null;
  const path = `files.${file.index}`;
  return (
    <details id={`corrections-${file.index}`}>
      <summary>{preview.correct}</summary>
      <div class="stack">
        {period && (
          <Checkbox
            label={preview.swapped}
            path={`${path}.answers.swapped`}
            checked={read.answers.swapped ?? false}
            on={true}
            off={false}
          />
        )}
        {layout.encoding && (
          <Select
            label={preview.encoding}
            path={`${path}.answers.encoding`}
            value={layout.encoding}
            options={wordCodePages(layout.encoding, language)}
          />
        )}
        {layout.dateOrder && (
          <Select
            label={preview.dateOrder}
            path={`${path}.answers.dateOrder`}
            value={layout.dateOrder}
            options={DATE_ORDERS.map((order) => [order, dateOrders[order]])}
          />
        )}
        {period && (
          <div class="pair">
            {(['from', 'to'] as const).map((end) => (
              <Field key={end} label={preview[end]}>
                <input
                  type="date"
                  name={`${path}.${end}`}
                  value={period[end]}
                  max={today}
                  data-action="preview"
                />
              </Field>
            ))}
          </div>
        )}
        <Columns path={`${path}.answers.columns`} layout={layout} file={file} />
      </div>
    </details>
  );
}

function Columns(props: {
  path: string;
  layout: Layout;
  file: FileReport;
}): VNode | null {
  const texts = useWording().texts.links;
  const { columns, sampleRows } = props.layout;
  if (!columns) return null;
  const headers = props.layout.headers.map(
    (header, index) => header || texts.preview.column(index + 1),
  );
  return (
    <>
      <RawTable
        label={props.file.fileName}
        headers={headers}
        rows={sampleRows}
      />
      {ROLES.map((role) => (
        <Select<number | null>
          key={role}
          label={texts.columns[role]}
          path={`${props.path}.${role}`}
          value={columns[role]}
          options={[[null, texts.preview.noColumn], ...headers.entries()]}
        />
      ))}
    </>
  );
}

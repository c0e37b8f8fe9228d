import type { Day } from '@finance-habit/core/calendar';
import { NAME_MAX_LENGTH } from '@finance-habit/core/member';
import type { VNode } from 'preact';
import type { ColumnChoice, Layout } from '../../../../banks/statements';
import type { Placement } from '../../upload/placement';
import type { ReadFile } from '../../upload/readFile';
import type { FileReport } from '../../upload/takeFiles';
import { Checkbox, Field, Select } from './controls';
import { useWording } from './parts';
import { RawTable } from './RawTable';

const COMMON_CURRENCIES = ['USD', 'EUR', 'GBP', 'CAD', 'AUD', 'MXN', 'COP'];
const CURRENCIES = [
  ...new Set([...COMMON_CURRENCIES, ...Intl.supportedValuesOf('currency')]),
];
const DATE_ORDERS = ['dmy', 'mdy'] as const;
const ROLES: readonly (keyof ColumnChoice)[] = [
  'date',
  'description',
  'amount',
  'moneyOut',
  'moneyIn',
];

/** What only the member can know, so it is never folded away. */
export function FileBasics(props: {
  file: FileReport;
  placements: readonly Placement[];
  namesCurrency: boolean;
}): VNode {
  const { file, placements, namesCurrency } = props;
  const { language, texts } = useWording();
  const { preview } = texts.links;
  const names = new Intl.DisplayNames(language, { type: 'currency' });
  return (
    <>
      {placements.every(({ account }) => !account) && (
        <Field label={preview.name}>
          <input
            type="text"
            name={`files.${file.index}.name`}
            value={file.name}
            maxlength={NAME_MAX_LENGTH}
            autocomplete="off"
          />
        </Field>
      )}
      {!namesCurrency && (
        <div class="tight">
          <Select
            label={preview.currency}
            path={`files.${file.index}.currency`}
            value={placements[0]?.source.currency}
            options={CURRENCIES.map((code) => [
              code,
              `${code} · ${names.of(code)}`,
            ])}
          />
          <p class="hint">{preview.currencyHint}</p>
        </div>
      )}
    </>
  );
}

export function Corrections(props: {
  file: FileReport;
  read: ReadFile;
  today: Day;
}): VNode | null {
  const { file, read, today } = props;
  const { preview, dateOrders } = useWording().texts.links;
  const { layout } = read.reading;
  const { period } = file;
  if (!layout || (!period && !layout.columns)) return null;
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

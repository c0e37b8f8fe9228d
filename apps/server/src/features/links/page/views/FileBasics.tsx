import { NAME_MAX_LENGTH } from '@finance-habit/core/member';
import type { VNode } from 'preact';
import {
  type ReadFile,
  lacksCurrency,
  type FileReport,
} from '../../../../pipeline/imports';
import { Button, Field, Select } from './controls';
import { useWording } from './parts';

const COMMON_CURRENCIES = ['USD', 'EUR', 'GBP', 'CAD', 'AUD', 'MXN', 'COP'];
const CURRENCIES = [
  ...new Set([...COMMON_CURRENCIES, ...Intl.supportedValuesOf('currency')]),
];

export function AccountName({ file }: { file: FileReport }): VNode {
  const { preview } = useWording().texts.links;
  return (
    <Field label={preview.name}>
      <input
        type="text"
        name={`files.${file.index}.name`}
        value={file.name}
        maxlength={NAME_MAX_LENGTH}
        autocomplete="off"
      />
    </Field>
  );
}

/** For a file that names none. Until the member answers, the likeliest is offered and none is selected. */
export function CurrencyChoice(props: {
  file: FileReport;
  read: ReadFile;
}): VNode {
  const { file, read } = props;
  const { language, texts } = useWording();
  const { preview } = texts.links;
  const names = new Intl.DisplayNames(language, { type: 'currency' });
  const labelOf = (code: string): string => `${code} · ${names.of(code)}`;
  const options = CURRENCIES.map((code) => [code, labelOf(code)] as const);
  const path = `files.${file.index}.currency`;
  if (!lacksCurrency(file)) {
    return (
      <Select
        label={preview.currency}
        path={path}
        value={read.currency}
        options={options}
      />
    );
  }
  return (
    <>
      <h3>{preview.whichCurrency}</h3>
      <Button
        action="preview"

        sets={{ path, value: read.currency }}
      >
        {preview.useCurrency(labelOf(read.currency))}
      </Button>
      <Select<string | null>
        label={preview.otherCurrency}
        path={path}
        value={null}
        options={[[null, preview.choose], ...options]}
      />
    </>
  );
}

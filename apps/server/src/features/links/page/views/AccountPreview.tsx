import { grossOf } from '@finance-habit/core/cashflow';
import type { SourceAccount } from '@finance-habit/core/intake';
import { ACCOUNT_TYPES, type Account } from '@finance-habit/core/ledger';
import { money } from '@finance-habit/core/money';
import type { VNode } from 'preact';
import {
  NEW_ACCOUNT,
  type Placement,
  type FileReport,
} from '../../../../pipeline/imports';
import { Button, Checkbox, Select } from './controls';
import { Note, useWording } from './parts';

const SHOWN_ROWS = 5;

interface Props {
  file: FileReport;
  placement: Placement;
  index: number;
  isAlone: boolean;
}

export function AccountPreview(props: Props): VNode {
  const { file, index, isAlone } = props;
  const { source, account, type, doubt } = props.placement;
  const texts = useWording().texts.links;
  const path = `files.${file.index}.accounts.${index}`;
  const targets = file.accounts
    .filter(({ currency }) => currency === source.currency)
    .map((one) => [one.id, labelOf(one)] as const);
  return (
    <div class={isAlone ? 'stack' : 'stack ruled'}>
      {!isAlone && <h3>{source.name ?? source.key ?? source.currency}</h3>}
      {targets.length > 0 && (
        <Select
          label={texts.preview.account}
          path={`${path}.target`}
          value={account?.id ?? NEW_ACCOUNT}
          options={[...targets, [NEW_ACCOUNT, texts.preview.newAccount]]}
        />
      )}
      {account && doubt && (
        <Note hue="amber">
          <p>{texts.doubt(labelOf(account), texts.doubts[doubt])}</p>
          <Checkbox
            label={texts.preview.insist}
            path={`${path}.confirmed`}
            checked={file.choices.accounts?.[index]?.confirmed === account.id}
            on={account.id}
            off={NEW_ACCOUNT}
          />
        </Note>
      )}
      {!account && type && (
        <Select
          label={texts.preview.type}
          path={`${path}.type`}
          value={type}
          options={ACCOUNT_TYPES.map((one) => [one, texts.accountTypes[one]])}
        />
      )}
      {!type && <h3>{texts.preview.whichType}</h3>}
      {!type &&
        ACCOUNT_TYPES.map((value) => (
          <Button
            key={value}
            action="preview"
            look="option"
            sets={{ path: `${path}.type`, value }}
          >
            {texts.accountTypes[value]}
          </Button>
        ))}
      <Rows source={source} />
    </div>
  );
}

function labelOf({ name, mask }: Account): string {
  return mask ? `${name} •• ${mask}` : name;
}

function Rows({ source }: { source: SourceAccount }): VNode {
  const wording = useWording();
  const { preview } = wording.texts.links;
  const { rows, currency } = source;
  const { moneyIn, moneyOut } = grossOf(rows);
  const plain = (units: number): string =>
    wording.money(money(Math.abs(units)), currency);
  return (
    <>
      <div class="pair">
        <p class="grow">
          <span class="caption">{preview.moneyOut}</span>
          <span class="figure">{plain(moneyOut)}</span>
        </p>
        <p class="grow">
          <span class="caption">{preview.moneyIn}</span>
          <span class="figure inflow">{plain(moneyIn)}</span>
        </p>
      </div>
      <div class="tight">
        <p class="caption">
          {rows.length > SHOWN_ROWS
            ? preview.latest(rows.length)
            : preview.allRows(rows.length)}
        </p>
        <ul class="rows">
          {rows
            .slice(-SHOWN_ROWS)
            .reverse()
            .map(({ date, description, amount, pending }, index) => (
              <li key={index} class="row">
                <span class="grow">
                  <span class="description">{description}</span>
                  <span class="hint">
                    {wording.dayAndYear(date)}
                    {pending && ` · ${preview.pending}`}
                  </span>
                </span>
                <strong class={amount < 0 ? 'amount inflow' : 'amount'}>
                  {amount < 0 ? '+' : '−'}
                  {plain(amount)}
                </strong>
              </li>
            ))}
        </ul>
      </div>
    </>
  );
}

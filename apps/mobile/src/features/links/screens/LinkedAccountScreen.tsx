import type { AccountRecord } from '@finance-habit/contract';
import type { DayRange } from '@finance-habit/core/calendar';
import { ACCOUNT_TYPES, missingDays } from '@finance-habit/core/ledger';
import { NAME_MAX_LENGTH } from '@finance-habit/core/member';
import { COMMON_CURRENCIES } from '@finance-habit/core/money';
import { useFormik } from 'formik';
import type { ReactNode } from 'react';
import { useFormat, useText } from '@/i18n';
import {
  FormFrame,
  GoneState,
  ListRow,
  OptionField,
  RowGroup,
  Screen,
  settleForm,
  SwitchRow,
  TextField,
} from '@/shared/components';
import { useNavigator, type ScreenProps } from '@/shared/routes';
import { sendEdit, useRecord } from '@/store';
import { ACCOUNT_LOOK } from '@/theme';

export function LinkedAccountScreen({
  route,
}: ScreenProps<'LinkedAccount'>): ReactNode {
  const { links } = useText();
  const account = useRecord('accounts', route.params.id);
  if (account) return <AccountForm account={account} />;
  return (
    <Screen>
      <GoneState icon="mc:bank-off-outline" title={links.account.gone} />
    </Screen>
  );
}

function AccountForm({ account }: { account: AccountRecord }): ReactNode {
  const { links, common } = useText();
  const text = links.account;
  const format = useFormat();
  const navigator = useNavigator();
  const { id, name, type, closed, newlyOpened } = account;
  const { currency, currentBalance, balanceDate } = account;
  const form = useFormik({
    initialValues: {
      name,
      type,
      currency,
      closed,
      newlyOpened,
      wasIdle: [] as DayRange[],
    },
    validate: (values) =>
      values.name.trim() ? {} : { name: text.nameMissing },
    async onSubmit(values, helpers) {
      const { wasIdle, ...settings } = values;
      const outcome = await sendEdit(
        'PATCH /accounts/:id',
        { params: { id }, body: { ...settings, wasIdle } },
        [{ patch: 'accounts', where: { id }, set: settings }],
      );
      if (settleForm(helpers, values, outcome)) navigator.goBack();
    },
  });
  const missing = missingDays(account.coverage);
  return (
    <FormFrame form={form}>
      <TextField name="name" label={text.name} maxLength={NAME_MAX_LENGTH} />
      <OptionField
        name="type"
        label={text.type}
        options={ACCOUNT_TYPES.map((value) => ({
          ...ACCOUNT_LOOK[value],
          value,
          label: common.accountTypes[value],
        }))}
      />
      <OptionField
        name="currency"
        label={text.currency}
        hint={text.currencyHint}
        options={[...new Set([currency, ...COMMON_CURRENCIES])].map(
          (value) => ({ value, label: value }),
        )}
      />
      <RowGroup>
        {(['closed', 'newlyOpened'] as const).map((flag) => (
          <SwitchRow
            key={flag}
            title={text[flag]}
            description={text[`${flag}Hint`]}
            value={form.values[flag]}
            onChange={(value) => void form.setFieldValue(flag, value)}
          />
        ))}
      </RowGroup>
      {missing.length > 0 && (
        <RowGroup caption={text.missing} footer={text.missingHint}>
          {missing.map((range) => {
            const others = form.values.wasIdle.filter(
              ({ from }) => from !== range.from,
            );
            return (
              <SwitchRow
                key={range.from}
                title={format.range(range)}
                description={text.wasIdle}
                value={others.length < form.values.wasIdle.length}
                onChange={(isIdle) =>
                  void form.setFieldValue(
                    'wasIdle',
                    isIdle ? [...others, range] : others,
                  )
                }
              />
            );
          })}
        </RowGroup>
      )}
      <RowGroup caption={text.coverage} footer={text.coverageHint}>
        {account.coverage.map((range) => (
          <ListRow key={range.from} title={format.range(range)} />
        ))}
        {currentBalance !== null && balanceDate !== null && (
          <ListRow
            title={text.balance(format.day(balanceDate))}
            value={format.money(currentBalance, { currency })}
          />
        )}
      </RowGroup>
    </FormFrame>
  );
}

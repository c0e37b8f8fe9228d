import {
  HABIT_LIMIT_TYPES,
  HABIT_PERIODS,
  HABIT_SCOPES,
  type HabitDraft,
} from '@finance-habit/core/habits';
import { SPENDING_CATEGORIES } from '@finance-habit/core/ledger';
import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useText } from '@/i18n';
import {
  AmountField,
  CategoryField,
  choicesOf,
  FieldFrame,
  OptionField,
  Segmented,
  SegmentedField,
  TextField,
} from '@/shared/components';
import { useMerchantOptions } from '@/shared/useMerchantOptions';

function MerchantField(): ReactNode {
  const { habits } = useText();
  const options = useMerchantOptions();
  return (
    <OptionField
      name="scopeValue"
      label={habits.scopes.merchant}
      hint={options.length === 0 ? habits.noMerchants : undefined}
      options={options}
    />
  );
}

export function RuleFields(): ReactNode {
  const { habits } = useText();
  const { values, setValues } = useFormikContext<HabitDraft>();
  return (
    <>
      <FieldFrame name="scope" label={habits.scope}>
        <Segmented
          options={choicesOf(HABIT_SCOPES, habits.scopes)}
          value={values.scope}
          onChange={(scope) => {
            if (scope === values.scope) return;
            void setValues({ ...values, scope, scopeValue: '' });
          }}
        />
      </FieldFrame>
      {values.scope === 'category' ? (
        <CategoryField
          name="scopeValue"
          label={habits.scopes.category}
          categories={SPENDING_CATEGORIES}
        />
      ) : (
        <MerchantField />
      )}
      <SegmentedField
        name="limitType"
        label={habits.limitType}
        options={choicesOf(HABIT_LIMIT_TYPES, habits.limitTypes)}
      />
      {values.limitType === 'count' ? (
        <TextField
          name="limit"
          label={habits.limit}
          hint={habits.limitHint}
          inputMode="numeric"
        />
      ) : (
        <AmountField
          name="limit"
          label={habits.limit}
          hint={habits.limitHint}
        />
      )}
      <SegmentedField
        name="period"
        label={habits.period}
        hint={habits.periodHints[values.period]}
        options={choicesOf(HABIT_PERIODS, habits.periods)}
      />
    </>
  );
}

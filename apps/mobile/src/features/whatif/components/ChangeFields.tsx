import { SCENARIO_SCOPES } from '@finance-habit/core/scenarios';
import { useFormikContext } from 'formik';
import { useMemo, type ReactNode } from 'react';
import { useFormat, useText } from '@/i18n';
import {
  AmountField,
  choicesOf,
  OptionField,
  Segmented,
  Stack,
} from '@/shared/components';
import { CATEGORY_LOOK } from '@/theme';
import type { Basis } from '../basis';
import type { WhatIfValues } from '../values';
import { PercentField } from './PercentField';

const MODES = ['changePct', 'weeklyAmount'] as const;
const DIRECTIONS = ['less', 'more'] as const;

export function ChangeFields({ targets }: Pick<Basis, 'targets'>): ReactNode {
  const { whatif: text, categories } = useText();
  const format = useFormat();
  const { values, setFieldValue } = useFormikContext<WhatIfValues>();
  const { scope, mode } = values;
  const options = useMemo(
    () =>
      targets
        .filter((target) => target.scope === scope)
        .map(({ key, name, category, monthly }) => ({
          value: key,
          label: name ?? categories[category],
          description: text.perMonth(format.money(monthly)),
          ...CATEGORY_LOOK[category],
        })),
    [targets, scope, text, categories, format],
  );

  function choice<Name extends 'scope' | 'mode' | 'direction'>(
    name: Name,
    all: readonly WhatIfValues[Name][],
    labels: Record<WhatIfValues[Name], string>,
  ): ReactNode {
    return (
      <Segmented
        options={choicesOf(all, labels)}
        value={values[name]}
        onChange={(value) => void setFieldValue(name, value)}
      />
    );
  }

  return (
    <Stack gap={12}>
      {choice('scope', SCENARIO_SCOPES, text.scopes)}
      <OptionField
        key={scope}
        name={scope}
        label={text.target}
        options={options}
      />
      {choice('mode', MODES, text.modes)}
      {mode === 'changePct' ? (
        <PercentField />
      ) : (
        <>
          {choice('direction', DIRECTIONS, text.directions)}
          <AmountField name="weeklyAmount" label={text.eachWeek} />
        </>
      )}
    </Stack>
  );
}

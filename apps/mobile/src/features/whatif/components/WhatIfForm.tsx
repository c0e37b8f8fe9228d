import type { ScenarioBasis } from '@finance-habit/contract';
import { readChange } from '@finance-habit/core/scenarios';
import { useFormik } from 'formik';
import { useMemo, useState, type ReactNode } from 'react';
import { useFormat, useText } from '@/i18n';
import { AppText, FormFrame, settleForm, showToast } from '@/shared/components';
import type { RouteParams } from '@/shared/routes';
import { useList } from '@/store';
import { inMinorUnits, targetIn } from '../basis';
import { saveScenario, type NewScenario } from '../edits';
import {
  draftOf,
  firstValues,
  savedValues,
  type WhatIfValues,
} from '../values';
import { scenarioText } from '../wording';
import { ChangeFields } from './ChangeFields';
import { CompassResult } from './CompassResult';
import { GoalResults } from './GoalResults';
import { SavedScenarios } from './SavedScenarios';
import { SpendResult } from './SpendResult';

const NO_CHANGE = { changePct: 0, weeklyAmount: null };
const TERMS = [
  'scope',
  'target',
  'changePct',
  'weeklyAmount',
  'currency',
] as const;

interface WhatIfFormProps {
  sent: ScenarioBasis;
  params: RouteParams['WhatIf'];
}

export function WhatIfForm({ sent, params }: WhatIfFormProps): ReactNode {
  const text = useText();
  const format = useFormat();
  const saved = useList('scenarios');
  const basis = useMemo(() => inMinorUnits(sent), [sent]);
  const [timesOpened, setTimesOpened] = useState(0);
  const { currency } = basis;
  const { whatif } = text;

  function scenarioOf(values: WhatIfValues): NewScenario {
    const { scope } = values;
    const targetName = targetIn(basis, scope, values[scope])?.name ?? null;
    return {
      scope,
      target: values[scope],
      targetName,
      currency,
      ...draftOf(values, currency),
    };
  }

  const form = useFormik<WhatIfValues>({
    initialValues: firstValues(basis, params),
    validate(values) {
      const { scope, mode } = values;
      if (!targetIn(basis, scope, values[scope]))
        return { [scope]: whatif.chooseTarget };
      const change = readChange(draftOf(values, currency), currency);
      return typeof change === 'string'
        ? { [mode]: whatif.problems[mode] }
        : {};
    },
    async onSubmit(values, helpers) {
      const outcome = await saveScenario(scenarioOf(values));
      settleForm(helpers, values, outcome);
      if (outcome.status === 'saved') showToast(whatif.savedNow);
    },
  });

  const scenario = scenarioOf(form.values);
  const target = targetIn(basis, scenario.scope, scenario.target);
  const read = readChange(scenario, currency);
  const result = target && {
    basis,
    target,
    change: typeof read === 'string' ? NO_CHANGE : read,
  };
  const isSaved = saved.some((one) =>
    TERMS.every((term) => one[term] === scenario[term]),
  );
  return (
    <FormFrame
      // A new frame starts at the top, where an opened scenario shows.
      key={timesOpened}
      form={form}
      guarded={false}
      saveLabel={isSaved ? whatif.saved : whatif.save}
      disabled={isSaved}
    >
      <ChangeFields targets={basis.targets} />
      {result ? (
        <>
          <SpendResult {...result} />
          <CompassResult {...result} />
          <GoalResults {...result} />
        </>
      ) : (
        <AppText color="hint">{whatif.chooseTarget}</AppText>
      )}
      <SavedScenarios
        basis={basis}
        onOpen={(chosen) => {
          void form.setValues({ ...form.values, ...savedValues(chosen) });
          setTimesOpened(timesOpened + 1);
          showToast(whatif.showing(scenarioText(chosen, text, format)));
        }}
      />
    </FormFrame>
  );
}

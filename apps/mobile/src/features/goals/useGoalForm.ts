import { changedProblems, goalProblems } from '@finance-habit/core/goals';
import { wordProblems } from '@finance-habit/core/member';
import { useFormik } from 'formik';
import { useEffect, useRef, useState } from 'react';
import { useText } from '@/i18n';
import { newId } from '@/services/device';
import { settleForm } from '@/shared/components';
import { sendEdit, type EditOutcome } from '@/store';
import {
  baselineFor,
  bodyOf,
  draftOf,
  prefill,
  unsentGoal,
  valuesOf,
  type FormSetting,
  type GoalValues,
} from './goalForm';

const PREFILLED = ['category', 'name', 'targetAmount', 'targetDate'] as const;

export function useGoalForm(
  setting: FormSetting,
  onSaved: () => void,
): ReturnType<typeof useFormik<GoalValues>> {
  const text = useText();
  const { goal, currency, today } = setting;
  const [initialValues] = useState(() =>
    goal ? valuesOf(goal) : prefill('save', '', setting, text),
  );
  const form = useFormik<GoalValues>({
    initialValues,
    validate(values) {
      const draft = draftOf(values, currency);
      const all = goalProblems(draft, baselineFor(draft, setting), today);
      const problems = goal
        ? changedProblems(all, draft, draftOf(initialValues, currency))
        : all;
      return wordProblems(problems, text.goals.form.problems);
    },
    async onSubmit(values, helpers) {
      if (settleForm(helpers, values, await save(values, setting))) onSaved();
    },
  });

  // Another type or category brings its own suggestions, but never over what the member typed.
  const suggested = useRef(initialValues);
  const { values, setValues } = form;
  useEffect(() => {
    const before = suggested.current;
    if (values.type === before.type && values.category === before.category)
      return;
    const next = prefill(values.type, values.category, setting, text);
    suggested.current = next;
    const untouched = PREFILLED.filter(
      (field) => values[field] === before[field],
    );
    void setValues({
      ...values,
      ...Object.fromEntries(untouched.map((field) => [field, next[field]])),
    });
  }, [values, setValues, setting, text]);
  return form;
}

function save(
  values: GoalValues,
  setting: FormSetting,
): Promise<EditOutcome<unknown>> {
  const { goal, currency } = setting;
  const body = bodyOf(draftOf(values, currency), currency);
  if (!goal) {
    const id = newId();
    return sendEdit('POST /goals', { body: { ...body, id } }, [
      { insert: 'goals', record: unsentGoal(id, body, setting) },
    ]);
  }
  // Only what changed, so that an edit made on another device to another field survives.
  const edit = Object.fromEntries(
    (['name', 'targetAmount', 'targetDate'] as const)
      .filter((field) => body[field] !== goal[field])
      .map((field) => [field, body[field]]),
  );
  const where = { id: goal.id };
  return sendEdit('PATCH /goals/:id', { params: where, body: edit }, [
    { patch: 'goals', where, set: edit },
  ]);
}

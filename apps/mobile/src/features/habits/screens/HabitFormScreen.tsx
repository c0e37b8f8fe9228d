import {
  HABIT_TEMPLATES,
  habitProblems,
  tidyHabitDraft,
  type HabitDraft,
} from '@finance-habit/core/habits';
import { NAME_MAX_LENGTH, wordProblems } from '@finance-habit/core/member';
import { useFormik } from 'formik';
import { useEffect, useState, type ReactNode } from 'react';
import { useText } from '@/i18n';
import {
  Banner,
  ConfirmSheet,
  FormFrame,
  HeaderAction,
  settleForm,
  TextField,
} from '@/shared/components';
import type { ScreenProps } from '@/shared/routes';
import { useCurrency, useRecord } from '@/store';
import { BadgeOutlook } from '../components/BadgeOutlook';
import { RuleFields } from '../components/RuleFields';
import { changesRule, createHabit, deleteHabit, updateHabit } from '../edits';

const BLANK: HabitDraft = {
  name: '',
  scope: 'category',
  scopeValue: '',
  limitType: 'count',
  limit: '',
  period: 'week',
};

export function HabitFormScreen({
  navigation,
  route: { params },
}: ScreenProps<'HabitForm'>): ReactNode {
  const { habits, common } = useText();
  const currency = useCurrency();
  // As it was on opening, so that a sync cannot turn an edit into a new habit.
  const [habit] = useState(useRecord('habits', params?.id));
  const [deletion, setDeletion] = useState<'asked' | 'done' | null>(null);
  const template = params?.template && {
    ...HABIT_TEMPLATES[params.template],
    name: habits.templates[params.template],
  };
  const { name, scope, scopeValue, limitType, limit, period } =
    habit ?? template ?? BLANK;

  const form = useFormik<HabitDraft>({
    initialValues: { name, scope, scopeValue, limitType, limit, period },
    validate(values) {
      const problems = habitProblems(
        tidyHabitDraft(values, currency),
        currency,
      );
      return wordProblems(problems, habits.problems);
    },
    async onSubmit(values, helpers) {
      const tidy = tidyHabitDraft(values, currency);
      const outcome = await (habit
        ? updateHabit(habit, tidy)
        : createHabit(tidy));
      if (settleForm(helpers, values, outcome)) navigation.goBack();
    },
  });
  const draft = tidyHabitDraft(form.values, currency);
  const isNewRule = !habit || changesRule(habit, draft);

  useEffect(() => {
    if (!habit || deletion !== 'done') return;
    deleteHabit(habit.id);
    navigation.goBack();
  }, [habit, deletion, navigation]);

  return (
    <FormFrame
      form={form}
      guarded={deletion !== 'done'}
      saveLabel={habit ? common.save : habits.begin}
    >
      <TextField
        name="name"
        label={habits.name}
        placeholder={habits.namePlaceholder}
        maxLength={NAME_MAX_LENGTH}
      />
      <RuleFields />
      {habit && isNewRule && <Banner tone="amber" title={habits.restarts} />}
      {isNewRule && <BadgeOutlook draft={draft} />}
      {habit && (
        <>
          <HeaderAction
            icon="trash-outline"
            label={habits.remove.action}
            onPress={() => setDeletion('asked')}
          />
          <ConfirmSheet
            visible={deletion === 'asked'}
            title={habits.remove.title(habit.name)}
            body={habits.remove.body}
            confirmLabel={common.delete}
            destructive
            onConfirm={() => setDeletion('done')}
            onClose={() => setDeletion(null)}
          />
        </>
      )}
    </FormFrame>
  );
}

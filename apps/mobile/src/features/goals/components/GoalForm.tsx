import type { GoalRecord } from '@finance-habit/contract';
import { addDays } from '@finance-habit/core/calendar';
import { GOAL_TYPES } from '@finance-habit/core/goals';
import type { ReactNode } from 'react';
import { TokenGoalNote } from '@/features/achievements';
import { useFormat, useText } from '@/i18n';
import {
  AmountField,
  AppText,
  CategoryField,
  choicesOf,
  DayField,
  FormFrame,
  Screen,
  SegmentedField,
  Skeleton,
  TextField,
} from '@/shared/components';
import { useCurrency, useIsOffline, useReport, useToday } from '@/store';
import { baselineFor, draftOf, type FormSetting } from '../goalForm';
import { useGoalForm } from '../useGoalForm';
import { RealismNote } from './RealismNote';

interface GoalFormProps {
  /** The goal to edit. */
  goal?: GoalRecord;
  intro?: string;
  footer?: ReactNode;
  /** False lets the member leave without being asked. */
  guarded?: boolean;
  onSaved: () => void;
}

/** Waits for the member's months to prefill from, and does without them when they cannot be had. */
export function GoalForm(props: GoalFormProps): ReactNode {
  const { goal, footer } = props;
  const report = useReport('GET /goals/outlook', {});
  const isOffline = useIsOffline();
  const mainCurrency = useCurrency();
  const today = useToday();
  if (report.isLoading && !isOffline && !goal) {
    return (
      <Screen footer={footer}>
        <Skeleton heights={[48, 72, 72, 72]} />
      </Screen>
    );
  }
  const currency = goal?.currency ?? mainCurrency;
  const outlook = currency === mainCurrency ? report.data : undefined;
  return <Fields {...props} setting={{ goal, outlook, currency, today }} />;
}

function Fields({
  setting,
  intro,
  footer,
  guarded,
  onSaved,
}: GoalFormProps & { setting: FormSetting }): ReactNode {
  const { goals, common } = useText();
  const format = useFormat();
  const text = goals.form;
  const { goal, outlook, currency, today } = setting;
  const form = useGoalForm(setting, onSaved);
  const isReduce = form.values.type === 'reduce';
  const draft = draftOf(form.values, currency);
  const { type, targetAmount } = draft;
  const baseline = baselineFor(draft, setting);
  const usually = baseline
    ? text.usually(format.money(baseline, { currency, rounded: true }))
    : undefined;
  const method = goal?.method ?? outlook?.method;
  const spentOn = outlook?.categories.map(({ category }) => category);
  return (
    <FormFrame
      form={form}
      saveLabel={goal ? undefined : text.create}
      footer={footer}
      guarded={guarded}
    >
      {!!intro && <AppText color="secondary">{intro}</AppText>}
      {!goal && (
        <SegmentedField
          name="type"
          label={text.type}
          options={choicesOf(GOAL_TYPES, text.types)}
        />
      )}
      {!goal && isReduce && (
        <CategoryField
          name="category"
          label={common.category}
          categories={spentOn?.length ? spentOn : undefined}
        />
      )}
      <TextField name="name" label={text.name} selectTextOnFocus />
      <AmountField
        name="targetAmount"
        label={isReduce ? text.monthly : text.amount}
        currency={currency}
        hint={usually}
        selectTextOnFocus
      />
      <DayField
        name="targetDate"
        label={text.date}
        earliest={addDays(today, 1)}
      />
      <RealismNote {...setting} />
      {!!targetAmount && (
        <TokenGoalNote
          goal={{ type, targetAmount, baseline: baseline ?? null }}
        />
      )}
      {(isReduce || method) && (
        <AppText variant="small">
          {goals.methods[isReduce || !method ? 'reduce' : method]}
        </AppText>
      )}
    </FormFrame>
  );
}

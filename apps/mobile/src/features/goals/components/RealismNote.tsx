import {
  isOpen,
  metTarget,
  reducingRealism,
  savingRealism,
  type GoalDraft,
  type Verdict,
} from '@finance-habit/core/goals';
import { money, toDecimal, type Money } from '@finance-habit/core/money';
import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useFormat, useText } from '@/i18n';
import { AppText, Banner } from '@/shared/components';
import type { Look } from '@/theme';
import {
  asTyped,
  baselineFor,
  draftOf,
  minorUnits,
  type FormSetting,
  type GoalValues,
} from '../goalForm';

const VERDICT_LOOK: Record<Verdict, Look> = {
  realistic: { icon: 'checkmark-circle-outline', tone: 'green' },
  stretch: { icon: 'trending-up', tone: 'blue' },
  beyond: { icon: 'alert-circle-outline', tone: 'amber' },
};

interface NoteProps extends FormSetting {
  draft: GoalDraft;
  target: Money;
}

/** Says, as the member types, how the target compares with their own months. */
export function RealismNote(setting: FormSetting): ReactNode {
  const { values, errors } = useFormikContext<GoalValues>();
  const draft = draftOf(values, setting.currency);
  const target = draft.targetAmount;
  const isJudgeable =
    !errors.targetAmount &&
    !errors.targetDate &&
    !errors.category &&
    draft.targetDate > setting.today;
  if (!setting.outlook || !target || !isJudgeable) return null;
  const Note = draft.type === 'save' ? SavingNote : ReducingNote;
  return <Note {...setting} draft={draft} target={target} />;
}

function SavingNote({
  goal,
  outlook,
  currency,
  today,
  draft,
  target,
}: NoteProps): ReactNode {
  const text = useText().goals.realism;
  const format = useFormat();
  const { setFieldValue } = useFormikContext();
  const units = (amount: string = '0'): Money => minorUnits(amount, currency);
  const own = goal && isOpen(goal) ? goal.monthlyNeed : undefined;
  const committed = money(Math.max(0, units(outlook?.committed) - units(own)));
  const remaining = money(
    target - units(goal?.amount) + units(goal?.shortfall),
  );
  if (remaining <= 0) return null;
  const leftOver = outlook?.leftOver.map((amount) => units(amount)) ?? [];
  const realism = savingRealism(
    { remaining, targetDate: draft.targetDate, committed },
    { leftOver, usual: units(outlook?.usual), cuts: units(outlook?.cuts) },
    today,
  );
  if (!realism) return <AppText variant="small">{text.unknown}</AppText>;
  const { verdict, needed, usual, best, feasibleDate } = realism;
  const about = (amount: Money): string =>
    format.roundedMoney(money(Math.max(0, amount)));
  const body = [
    text.needs(about(needed)),
    best > 0
      ? text.leaves(usual > 0 ? about(usual) : null, about(best))
      : text.leavesNothing,
    committed > 0 && text.afterOthers,
    verdict === 'realistic' && needed > usual && text.planFinds,
  ];
  const later =
    verdict !== 'realistic' && feasibleDate && feasibleDate > draft.targetDate
      ? feasibleDate
      : undefined;
  return (
    <Banner
      {...VERDICT_LOOK[verdict]}
      title={text.verdicts[verdict]}
      body={body.filter(Boolean).join(' ')}
      action={
        later
          ? {
              label: text.takeDate(format.day(later, 'long')),
              onPress: () => void setFieldValue('targetDate', later),
            }
          : undefined
      }
    />
  );
}

function ReducingNote({ draft, target, ...setting }: NoteProps): ReactNode {
  const text = useText().goals.realism;
  const format = useFormat();
  const { setFieldValue } = useFormikContext();
  const usual = setting.outlook?.categories.find(
    ({ category }) => category === draft.category,
  );
  const baseline = baselineFor(draft, setting);
  if (!usual || !baseline) return null;
  const months = usual.months.map((amount) =>
    minorUnits(amount, setting.currency),
  );
  const realism = reducingRealism({ target, baseline }, months);
  if (!realism) return <AppText variant="small">{text.unknown}</AppText>;
  const { verdict, best, monthsMet } = realism;
  // The note says that no month was this low, so what it offers is a month that was.
  const met =
    verdict === 'beyond' && metTarget(months, baseline, setting.currency);
  const gentler = met && {
    label: text.takeAmount(format.roundedMoney(met)),
    onPress: () =>
      void setFieldValue(
        'targetAmount',
        asTyped(toDecimal(met, setting.currency)),
      ),
  };
  return (
    <Banner
      {...VERDICT_LOOK[verdict]}
      title={text.verdicts[verdict]}
      body={
        monthsMet > 0
          ? text.met(monthsMet, months.length)
          : text.lowest(format.roundedMoney(best), months.length)
      }
      action={gentler || undefined}
    />
  );
}

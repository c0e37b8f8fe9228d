import {
  QUALIFYING_WEEKS,
  ruleProblems,
  type HabitDraft,
} from '@finance-habit/core/habits';
import type { ReactNode } from 'react';
import { useText } from '@/i18n';
import { Banner } from '@/shared/components';
import { useCurrency, useReport, useView } from '@/store';

/** Says before saving whether the rule asks enough to earn the longer streak badges. */
export function BadgeOutlook({ draft }: { draft: HabitDraft }): ReactNode {
  const { outlook } = useText().habits;
  const currency = useCurrency();
  const { name, ...query } = draft;
  const hasData = useView('month') !== null;
  const enabled =
    hasData && Object.keys(ruleProblems(query, currency)).length === 0;
  const { data } = useReport('GET /habits/trial', { query }, { enabled });
  if (!enabled || !data) return null;
  return (
    <Banner
      tone={data.qualifies ? 'green' : 'neutral'}
      icon="ribbon-outline"
      title={outlook.broken(data.weeksBroken, QUALIFYING_WEEKS)}
      body={data.qualifies ? outlook.qualifies : outlook.tooEasy}
    />
  );
}

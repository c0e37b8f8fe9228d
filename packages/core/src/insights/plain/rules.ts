import type { Day } from '../../calendar';
import type { InsightCard, InsightKind } from '../card';
import { categoryRise, type CategoryRiseFacts } from './categoryRise';
import { driftingMerchant, type DriftFacts } from './driftingMerchant';
import type { PlainRule } from './finding';
import { summary, type SummaryFacts } from './summary';
import { unusualCharge, type UnusualFacts } from './unusualCharge';
import { weeklyMove, type MoveFacts } from './weeklyMove';
import { weeklyWatch, type WatchFacts } from './weeklyWatch';
import { weeklyWin, type WinFacts } from './weeklyWin';

export type PlainFacts =
  | SummaryFacts
  | UnusualFacts
  | DriftFacts
  | CategoryRiseFacts
  | WinFacts
  | WatchFacts
  | MoveFacts;

export type PlainRuleName = PlainFacts['rule'];

export interface PlainCard extends InsightCard<PlainFacts> {
  kind: Exclude<InsightKind, 'goal'>;
  subject: string;
  /** The day that the facts describe. */
  asOf: Day;
  /** The accounts that it drew on, so that it leaves with them. */
  accountIds: string[];
}

export const PLAIN_RULES: Record<
  PlainRuleName,
  Pick<PlainCard, 'kind' | 'period'> & { find: PlainRule<PlainFacts> }
> = {
  summary: { kind: 'change', period: 'daily', find: summary },
  unusualCharge: { kind: 'unusual', period: 'daily', find: unusualCharge },
  driftingMerchant: { kind: 'drift', period: 'daily', find: driftingMerchant },
  categoryRise: { kind: 'change', period: 'daily', find: categoryRise },
  weeklyWin: { kind: 'win', period: 'weekly', find: weeklyWin },
  weeklyWatch: { kind: 'watch', period: 'weekly', find: weeklyWatch },
  weeklyMove: { kind: 'move', period: 'weekly', find: weeklyMove },
};

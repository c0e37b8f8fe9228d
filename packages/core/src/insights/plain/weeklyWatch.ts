import type { Day } from '../../calendar';
import type { History } from '../../ledger';
import { driftingMerchant, type DriftFacts } from './driftingMerchant';
import type { Finding } from './finding';

export interface WatchFacts extends Omit<DriftFacts, 'rule'> {
  rule: 'weeklyWatch';
}

export function weeklyWatch(history: History, day: Day): Finding<WatchFacts>[] {
  return driftingMerchant(history, day).map((finding) => ({
    ...finding,
    facts: { ...finding.facts, rule: 'weeklyWatch' },
  }));
}

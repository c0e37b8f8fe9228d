import type { Change, ScenarioScope } from '@finance-habit/core/scenarios';
import { collection } from '../collection';

export interface StoredScenario extends Change {
  id: string;
  scope: ScenarioScope;
  target: string;
  targetName: string | null;
  currency: string;
  createdAt: string;
  premium: true;
}

export const scenarios = collection<StoredScenario>('scenarios');

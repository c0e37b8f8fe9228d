import { ahead } from './ahead';
import { bestLever } from './bestLever';
import { biggerTickets } from './biggerTickets';
import { costlyDay } from './costlyDay';
import { freedMoney } from './freedMoney';
import { missedContribution } from './missedContribution';
import { moreVisits } from './moreVisits';
import { paydaySurge } from './paydaySurge';
import { priceRise } from './priceRise';
import { reached } from './reached';
import { realityCheck } from './realityCheck';
import { reduceRunway } from './reduceRunway';
import { roomToSave } from './roomToSave';
import { slipping } from './slipping';
import { substitution } from './substitution';
import { windfall } from './windfall';
import type { GoalRule } from '../rule';

export { COSTLY_DAY_WINDOW_WEEKS } from './costlyDay';

/** On equal rank, the earlier rule wins. */
export const GOAL_RULES: readonly GoalRule[] = [
  realityCheck,
  reached,
  windfall,
  missedContribution,
  reduceRunway,
  moreVisits,
  biggerTickets,
  paydaySurge,
  costlyDay,
  substitution,
  roomToSave,
  priceRise,
  freedMoney,
  bestLever,
  slipping,
  ahead,
];

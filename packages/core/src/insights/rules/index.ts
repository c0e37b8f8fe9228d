import type { RuleName } from '../facts';
import type { Rule } from '../finding';
import { billChange } from './billChange';
import { followUp } from './followUp';
import { missedContribution } from './missedContribution';
import { billsYear, newNormal } from './longView';
import { monthResult, reduceRunway } from './month';
import { ahead, slipping } from './pace';
import { payChange } from './payChange';
import { plan, reached, suggestion } from './plan';
import { summary } from './summary';
import {
  categoryRise,
  driftingMerchant,
  weeklyWatch,
  weeklyWin,
} from './trends';
import { trip } from './trip';
import { unusualCharge } from './unusualCharge';
import { weeklyMove } from './weeklyMove';
import { windfall } from './windfall';

/** Of two findings of equal worth, the earlier here goes first. */
export const RULES: Partial<Record<RuleName, Rule>> = {
  summary,
  reached,
  plan,
  payChange,
  billChange,
  unusualCharge,
  monthResult,
  followUp,
  slipping,
  ahead,
  reduceRunway,
  missedContribution,
  windfall,
  trip,
  newNormal,
  billsYear,
  weeklyWatch,
  weeklyWin,
  weeklyMove,
  driftingMerchant,
  categoryRise,
  suggestion,
};

import { CATEGORY_NAMES } from '@finance-habit/core/ledger';
import { achievements } from './achievements';
import { auth } from './auth';
import { billing } from './billing';
import { compass } from './compass';
import { friends } from './friends';
import { games } from './games';
import { goals } from './goals';
import { habits } from './habits';
import { insights } from './insights';
import { links } from './links';
import { notices } from './notices';
import { scenarios } from './scenarios';
import { series } from './series';
import { steps } from './steps';
import { updates } from './updates';
import { refusals } from './common';

export const en = {
  achievements,
  auth,
  billing,
  categories: CATEGORY_NAMES.en,
  compass,
  friends,
  games,
  goals,
  habits,
  insights,
  links,
  notices,
  refusals,
  scenarios,
  series,
  steps,
  updates,
};

export type Texts = typeof en;

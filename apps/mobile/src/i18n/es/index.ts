import { CATEGORY_NAMES } from '@finance-habit/core/ledger';
import { account } from './account';
import { achievements } from './achievements';
import { analysis } from './analysis';
import { cashflow } from './cashflow';
import { checkUp } from './checkUp';
import { common } from './common';
import { compass } from './compass';
import { games } from './games';
import { goals } from './goals';
import { habits } from './habits';
import { home } from './home';
import { insights } from './insights';
import { links } from './links';
import { notices } from './notices';
import { paywall } from './paywall';
import { personality } from './personality';
import { planning } from './planning';
import { recap } from './recap';
import { score } from './score';
import { settings } from './settings';
import { transactions } from './transactions';
import { updates } from './updates';
import { welcome } from './welcome';
import { whatif } from './whatif';

export const es = {
  account,
  achievements,
  analysis,
  cashflow,
  categories: CATEGORY_NAMES.es,
  checkUp,
  common,
  compass,
  games,
  goals,
  habits,
  home,
  insights,
  links,
  notices,
  paywall,
  personality,
  planning,
  recap,
  score,
  settings,
  transactions,
  updates,
  welcome,
  whatif,
};

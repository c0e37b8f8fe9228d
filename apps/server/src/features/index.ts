import type { AnyFeature } from '../http/feature';
import { achievementsFeature } from './achievements';
import { analysisFeature } from './analysis';
import { authFeature } from './auth';
import { billingFeature } from './billing';
import { checkUpFeature } from './checkUp';
import { compassFeature } from './compass';
import { exportsFeature } from './exports';
import { friendsFeature } from './friends';
import { gamesFeature } from './games';
import { goalsFeature } from './goals';
import { habitsFeature } from './habits';
import { insightsFeature } from './insights';
import { linksFeature } from './links';
import { memberFeature } from './member';
import { noticesFeature } from './notices';
import { recapFeature } from './recap';
import { scenariosFeature } from './scenarios';
import { scoreFeature } from './score';
import { seriesFeature } from './series';
import { syncFeature } from './sync';
import { transactionsFeature } from './transactions';
import { updatesFeature } from './updates';
import { uploadKeysFeature } from './uploadKeys';

const SUBJECTS: readonly AnyFeature[] = [
  achievementsFeature,
  analysisFeature,
  authFeature,
  billingFeature,
  checkUpFeature,
  compassFeature,
  exportsFeature,
  friendsFeature,
  gamesFeature,
  goalsFeature,
  habitsFeature,
  insightsFeature,
  linksFeature,
  memberFeature,
  noticesFeature,
  recapFeature,
  scenariosFeature,
  scoreFeature,
  seriesFeature,
  transactionsFeature,
  updatesFeature,
  uploadKeysFeature,
];

export const features: readonly AnyFeature[] = [
  ...SUBJECTS,
  syncFeature(SUBJECTS),
];

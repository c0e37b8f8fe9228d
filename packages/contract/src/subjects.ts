import { achievementsApi } from './subjects/achievements';
import { analysisApi } from './subjects/analysis';
import { authApi } from './subjects/auth';
import { billingApi } from './subjects/billing';
import { checkUpApi } from './subjects/checkUp';
import { compassApi } from './subjects/compass';
import { exportsApi } from './subjects/exports';
import { friendsApi } from './subjects/friends';
import { gamesApi } from './subjects/games';
import { goalsApi } from './subjects/goals';
import { habitsApi } from './subjects/habits';
import { insightsApi } from './subjects/insights';
import { linksApi } from './subjects/links';
import { memberApi } from './subjects/member';
import { noticesApi } from './subjects/notices';
import { recapApi } from './subjects/recap';
import { scenariosApi } from './subjects/scenarios';
import { scoreApi } from './subjects/score';
import { seriesApi } from './subjects/series';
import { transactionsApi } from './subjects/transactions';
import { updatesApi } from './subjects/updates';
import { uploadKeysApi } from './subjects/uploadKeys';

type Everything<Union> = (
  Union extends unknown ? (part: Union) => void : never
) extends (part: infer All) => void
  ? All
  : never;

const SUBJECTS = [
  achievementsApi,
  analysisApi,
  authApi,
  billingApi,
  checkUpApi,
  compassApi,
  exportsApi,
  friendsApi,
  gamesApi,
  goalsApi,
  habitsApi,
  insightsApi,
  linksApi,
  memberApi,
  noticesApi,
  recapApi,
  scenariosApi,
  scoreApi,
  seriesApi,
  transactionsApi,
  updatesApi,
  uploadKeysApi,
] as const;

type AnySubject = (typeof SUBJECTS)[number];

function gather<Part extends keyof AnySubject>(
  part: Part,
): Everything<AnySubject[Part]> {
  return Object.assign({}, ...SUBJECTS.map((subject) => subject[part]));
}

export const subjectRoutes = gather('routes');
export const syncedLists = gather('lists');
export const syncedViews = gather('views');

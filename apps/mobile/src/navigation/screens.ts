import { accountScreens } from '@/features/account';
import { achievementsScreens } from '@/features/achievements';
import { analysisScreens } from '@/features/analysis';
import { cashflowScreens } from '@/features/cashflow';
import { compassScreens } from '@/features/compass';
import { gamesScreens } from '@/features/games';
import { goalsScreens } from '@/features/goals';
import { habitsScreens } from '@/features/habits';
import { insightsScreens } from '@/features/insights';
import { linksScreens } from '@/features/links';
import { noticesScreens } from '@/features/notices';
import { paywallScreens } from '@/features/paywall';
import { personalityScreens } from '@/features/personality';
import { planningScreens } from '@/features/planning';
import { recapScreens } from '@/features/recap';
import { scoreScreens } from '@/features/score';
import { settingsScreens } from '@/features/settings';
import { transactionsScreens } from '@/features/transactions';
import { updatesScreens } from '@/features/updates';
import { whatifScreens } from '@/features/whatif';
import type { ScreenTable } from '@/shared/routes';

export const SCREENS: ScreenTable = {
  ...accountScreens,
  ...achievementsScreens,
  ...analysisScreens,
  ...cashflowScreens,
  ...compassScreens,
  ...gamesScreens,
  ...goalsScreens,
  ...habitsScreens,
  ...insightsScreens,
  ...linksScreens,
  ...noticesScreens,
  ...paywallScreens,
  ...personalityScreens,
  ...planningScreens,
  ...recapScreens,
  ...scoreScreens,
  ...settingsScreens,
  ...transactionsScreens,
  ...updatesScreens,
  ...whatifScreens,
};

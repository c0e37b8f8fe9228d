import type { ScreenTable } from '@/shared/routes';

export const insightsScreens: ScreenTable = {};

export function InsightsScreen(): null {
  return null;
}

export function TodayInsightCard(): null {
  return null;
}

export function SignalChips(): null {
  return null;
}

import type { Day, DayRange } from '@finance-habit/core/calendar';
import type { Category } from '@finance-habit/core/ledger';
import {
  createNavigationContainerRef,
  useNavigation,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { Catalogue } from '@/i18n';

export type TabName =
  'Home' | 'Transactions' | 'Insights' | 'Settings' | 'Progress';

/** Without transfers and excluded rows. "counted" is the other three together. */
export type CountedFlow = 'spending' | 'income' | 'refunds' | 'counted';

/** With them, as a balance sees money move. */
export type GrossFlow = 'in' | 'out' | 'any';

/** Rows must match every part that is given. */
export interface EvidenceFilter {
  from?: Day;
  to?: Day;
  /** The row's day is in one of these. */
  ranges?: readonly DayRange[];
  categories?: readonly Category[];
  merchantKey?: string;
  accountId?: string;
  currency?: string;
  flow?: CountedFlow | GrossFlow;
  withoutIds?: readonly string[];
}

export type EvidenceParams = { title: string; note?: string } & (
  { ids: readonly string[] } | { filter: EvidenceFilter }
);

/** The screens that features open in one another. A feature adds its inner ones by augmenting this interface. */
export interface RouteParams {
  Welcome: undefined;
  Recover: { email?: string } | undefined;
  Tabs: NavigatorScreenParams<Record<TabName, undefined>> | undefined;
  Evidence: EvidenceParams;
  Transaction: { id: string };
  LinkAccounts: { onboarding?: boolean } | undefined;
  Update: undefined;
  Recap: undefined;
  UploadKeys: undefined;
  FirstGoal: undefined;
  Goals: undefined;
  Compass: undefined;
  Habits: undefined;
  Score: undefined;
  Achievements: undefined;
  CashFlow: undefined;
  Analysis: undefined;
  Planning: undefined;
  WhatIf:
    | { category?: Category; merchantKey?: string; changePct?: number }
    | undefined;
  Paywall: undefined;
  Games: undefined;
  Personality: undefined;
  Friends: undefined;
}

export type RouteName = keyof RouteParams;
export type Routes = { [Name in RouteName]: RouteParams[Name] };
export type Navigator = NativeStackNavigationProp<Routes>;

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<
  Routes,
  Name
>;

export interface ScreenEntry<Name extends RouteName> {
  /** A function, so that the screen's code is loaded only when it opens: see metro.config.js. */
  getComponent: () => ComponentType<ScreenProps<Name>>;
  title: (text: Catalogue, params: RouteParams[Name]) => string;
  /** An editor: it slides up, and closes with a cross. */
  modal?: boolean;
  /** A free member sees the premium offer in its place. */
  premium?: boolean;
  /** It takes two columns on a tablet, so its header is as wide. */
  wide?: boolean;
  /** Reached from Welcome, before sign-in. */
  signedOut?: boolean;
}

export type ScreenTable = { [Name in RouteName]?: ScreenEntry<Name> };

export function useNavigator(): Navigator {
  return useNavigation<Navigator>();
}

/** For code outside a screen. Check `isReady()` first. */
export const navigationRef = createNavigationContainerRef<Routes>();

/** A notice or a shared file that starts the app comes before its first screen. */
export function whenNavigable(navigate: () => void): void {
  if (navigationRef.isReady()) return navigate();
  const stop = navigationRef.addListener('ready', () => {
    stop();
    navigate();
  });
}

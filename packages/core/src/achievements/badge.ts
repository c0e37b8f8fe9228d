import type { Day, DayRange, Month } from '../calendar';
import type { Category, Transaction } from '../ledger';
import type { Money } from '../money';

/** Each family's tiers, lowest first, in its own unit: months, days, percent or usual months. */
export const TIERS = {
  first_link: [1],
  on_course: [1, 3, 6, 12],
  comeback: [1],
  course_corrected: [1],
  in_the_black: [1, 3, 6, 12],
  keeper: [5, 10, 20],
  cushion: [0.25, 1, 3, 6],
  steady_saver: [3, 6, 12],
  goal_getter: [25, 50, 100],
  new_normal: [1, 3, 6],
  streak: [7, 30, 90, 180],
  lighter_living: [5, 10, 20],
  debt_down: [25, 50, 100],
  fee_free: [3, 12],
  trimmed: [1],
  made_it_stick: [1],
} satisfies Record<string, number[]>;

export type Family = keyof typeof TIERS;

export const FAMILIES = Object.keys(TIERS) as Family[];

/** Stored with each badge. Raise it when a rule changes. */
export const RULE_VERSION = 2;

export interface Badge {
  code: string;
  family: Family;
  tier: number;
  /** Its place in the family, from 1 to `levels`. */
  level: number;
  levels: number;
}

export const BADGES: readonly Badge[] = FAMILIES.flatMap((family) =>
  TIERS[family].map((tier, index, tiers) => ({
    code: tiers.length === 1 ? family : `${family}_${tier}`,
    family,
    tier,
    level: index + 1,
    levels: tiers.length,
  })),
);

const BY_CODE = new Map(BADGES.map((badge) => [badge.code, badge]));

export function badgeOf(code: string): Badge {
  const badge = BY_CODE.get(code);
  if (!badge) throw new RangeError(`No badge has the code ${code}`);
  return badge;
}

export type FigureLabel =
  | 'transactions'
  | 'monthSpent'
  | 'monthLeftOver'
  | 'monthSaved'
  | 'monthInCategory'
  | 'monthFees'
  | 'monthTotal'
  | 'monthKept'
  | 'monthMoved'
  | 'putAway'
  | 'oldPace'
  | 'spentLess'
  | 'income'
  | 'spending'
  | 'kept'
  | 'forecast'
  | 'usualMonth'
  | 'lowestBalance'
  | 'goalTarget'
  | 'goalSaved'
  | 'goalHeld'
  | 'habitDays'
  | 'flexibleBefore'
  | 'flexibleAfter'
  | 'debtBefore'
  | 'debtAfter'
  | 'monthlyPrice'
  | 'missedCharge'
  | 'clearChange';

/** The values that a figure or a note is worded with. Each label uses only some. */
export interface Values {
  amount?: Money;
  /** What `amount` was held against. */
  against?: Money;
  count?: number;
  month?: Month;
  day?: Day;
  name?: string;
  category?: Category;
}

export interface Figure extends Values {
  label: FigureLabel;
}

/** Why figures that might be good enough cannot be certified. */
export type Hold =
  | 'uncovered'
  | 'stale'
  | 'quiet'
  | 'newCurrency'
  | 'accountsDiffer'
  | 'spendingMoved'
  | 'noBalances'
  | 'otherDebt'
  | 'smallGoal'
  | 'easyHabit';

/** What is still missing. */
export type Step =
  | 'linkAccount'
  | 'finishCheckUp'
  | 'moreMonths'
  | 'figuresMet'
  | 'roomLeft'
  | 'goalRoomLeft'
  | 'overBy'
  | 'nextMonth'
  | 'afterHardMonth'
  | 'afterWarning'
  | 'ahead'
  | 'behind'
  | 'keepMore'
  | 'holdACushion'
  | 'holdMore'
  | 'stayAbove'
  | 'holdLonger'
  | 'savedEnough'
  | 'saveMore'
  | 'setSaveGoal'
  | 'goalMore'
  | 'setReduceGoal'
  | 'startHabit'
  | 'moreDays'
  | 'moreWeeks'
  | 'spendLess'
  | 'noDebt'
  | 'addBalance'
  | 'payDown'
  | 'stayBelow'
  | 'noFees'
  | 'noFeesYet'
  | 'feesCharged'
  | 'noSubscriptions'
  | 'cancelOne'
  | 'oneMoreMiss'
  | 'takeAdvice';

export interface Note<Kind> extends Values {
  kind: Kind;
}

export interface Earning {
  /** The days judged. The badge was earned on the last. */
  period: DayRange;
  figures: Figure[];
  rows: readonly Transaction[];
}

export interface Standing {
  /** How far along, in the unit of the family's tiers. Null until it can be measured. */
  have: number | null;
  /** From 0 to 1. Left out when it is simply `have` over the tier. */
  share?: number;
  next: Note<Step>;
  hold?: Note<Hold>;
  decidedOn?: Day;
  /** Nothing in the member's history could earn it, such as Debt down without card debt. */
  inapplicable?: boolean;
}

/** A family's rule over one member's facts. `standing` is asked only of tiers that were not earned. */
export interface Judge {
  earning: (tier: number) => Earning | undefined;
  standing: (tier: number) => Standing;
}

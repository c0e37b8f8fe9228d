export type CategoryTrait =
  /** Money that stays the member's own: neither spending nor income. */
  | 'move'
  /** Only ever money in. */
  | 'inflow'
  /** Money in under it is income. Under any other kind of spending it is a refund. */
  | 'mayBeIncome'
  /** The only spending that advice may suggest cutting. Taxis are flexible too: see `isFlexible`. */
  | 'flexible'
  /** Paid as you go, so a weekly cap fits it. */
  | 'everyday'
  /** Mostly paid by the month. */
  | 'bill'
  /** A price rise is worth questioning. */
  | 'reviewable'
  /** Never named as the place to save, not even for a goal. */
  | 'neverCut'
  /** Never blamed for a setback. */
  | 'blameless'
  /** Does not show what the money bought. */
  | 'untraced';

const TRAITS_OF = {
  groceries: ['flexible', 'everyday'],
  dining: ['flexible', 'everyday'],
  coffee: ['flexible', 'everyday'],
  shopping: ['flexible', 'everyday'],
  transport: ['everyday'],
  travel: ['flexible', 'everyday'],
  entertainment: ['flexible', 'everyday', 'reviewable'],
  subscriptions: ['flexible', 'bill', 'reviewable'],
  health: ['neverCut', 'blameless'],
  personal_care: ['flexible', 'everyday', 'reviewable'],
  housing: ['bill', 'neverCut', 'blameless'],
  utilities: ['bill', 'reviewable'],
  insurance: ['bill', 'reviewable', 'neverCut'],
  education: ['neverCut'],
  childcare: ['bill', 'neverCut'],
  debt: ['bill', 'neverCut', 'blameless'],
  taxes: ['neverCut', 'blameless'],
  fees: [],
  cash: ['everyday', 'mayBeIncome', 'untraced'],
  people: ['mayBeIncome'],
  giving: [],
  income: ['inflow', 'mayBeIncome'],
  refund: ['inflow'],
  transfer: ['move'],
  investing: ['move'],
  other: ['mayBeIncome', 'neverCut', 'untraced'],
} as const satisfies Record<string, readonly CategoryTrait[]>;

export type Category = keyof typeof TRAITS_OF;

export const CATEGORIES = Object.keys(TRAITS_OF) as [Category, ...Category[]];

export function categoryIs(category: Category, trait: CategoryTrait): boolean {
  return (TRAITS_OF[category] as readonly CategoryTrait[]).includes(trait);
}

export function categoriesThatAre(trait: CategoryTrait): readonly Category[] {
  return CATEGORIES.filter((category) => categoryIs(category, trait));
}

export const SPENDING_CATEGORIES: readonly Category[] = CATEGORIES.filter(
  (category) =>
    !categoryIs(category, 'move') && !categoryIs(category, 'inflow'),
);

export const FLEXIBLE_CATEGORIES = categoriesThatAre('flexible');

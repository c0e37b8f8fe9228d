import Ionicons from '@expo/vector-icons/Ionicons';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { AccountType, Category } from '@finance-habit/core/ledger';
import type { Tone } from './palette';

export type ControlIcon = keyof typeof Ionicons.glyphMap;
export type SubjectIcon = keyof typeof MaterialCommunityIcons.glyphMap;

/** An Ionicons name, or a Material Community name after "mc:". */
export type IconName = ControlIcon | `mc:${SubjectIcon}`;

export const ICON_FONTS = { ...Ionicons.font, ...MaterialCommunityIcons.font };

export function glyphOf(name: IconName): { fontFamily: string; glyph: string } {
  const [family, code] = name.startsWith('mc:')
    ? [
        MaterialCommunityIcons,
        MaterialCommunityIcons.glyphMap[name.slice(3) as SubjectIcon],
      ]
    : [Ionicons, Ionicons.glyphMap[name as ControlIcon]];
  return {
    fontFamily: family.getFontFamily(),
    glyph: String.fromCodePoint(Number(code) || 0x3f),
  };
}

export interface Look {
  icon: IconName;
  tone: Tone;
}

export const CATEGORY_LOOK: Record<Category, Look> = {
  groceries: { icon: 'mc:cart-outline', tone: 'teal' },
  dining: { icon: 'mc:silverware-fork-knife', tone: 'orange' },
  coffee: { icon: 'mc:coffee-outline', tone: 'amber' },
  shopping: { icon: 'mc:shopping-outline', tone: 'pink' },
  transport: { icon: 'mc:train-car', tone: 'blue' },
  travel: { icon: 'mc:airplane', tone: 'cyan' },
  entertainment: { icon: 'mc:ticket-outline', tone: 'violet' },
  subscriptions: { icon: 'mc:autorenew', tone: 'indigo' },
  health: { icon: 'mc:heart-pulse', tone: 'pink' },
  personal_care: { icon: 'mc:content-cut', tone: 'violet' },
  housing: { icon: 'mc:home-outline', tone: 'indigo' },
  utilities: { icon: 'mc:flash-outline', tone: 'amber' },
  insurance: { icon: 'mc:shield-check-outline', tone: 'cyan' },
  education: { icon: 'mc:school-outline', tone: 'blue' },
  childcare: { icon: 'mc:baby-carriage', tone: 'pink' },
  debt: { icon: 'mc:credit-card-clock-outline', tone: 'orange' },
  taxes: { icon: 'mc:bank-outline', tone: 'neutral' },
  fees: { icon: 'mc:percent-outline', tone: 'amber' },
  cash: { icon: 'mc:cash', tone: 'teal' },
  people: { icon: 'mc:account-outline', tone: 'cyan' },
  giving: { icon: 'mc:hand-heart-outline', tone: 'violet' },
  income: { icon: 'mc:cash-plus', tone: 'green' },
  refund: { icon: 'mc:cash-refund', tone: 'green' },
  transfer: { icon: 'mc:swap-horizontal', tone: 'blue' },
  investing: { icon: 'mc:chart-line', tone: 'green' },
  other: { icon: 'mc:shape-outline', tone: 'neutral' },
};

export const ACCOUNT_LOOK: Record<AccountType, Look> = {
  checking: { icon: 'mc:bank-outline', tone: 'blue' },
  savings: { icon: 'mc:piggy-bank-outline', tone: 'green' },
  credit: { icon: 'mc:credit-card-outline', tone: 'violet' },
  other: { icon: 'mc:wallet-outline', tone: 'neutral' },
};

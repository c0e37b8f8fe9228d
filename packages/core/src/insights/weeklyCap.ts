import { FLEXIBLE_CATEGORIES, type Category } from '../ledger';
import { amountCap, checkIn, type AdviceAction } from './action';
import { perWeek } from './blocks';
import { hasHabitOn, type Scene } from './scene';
import { categorySubject } from './subject';

const PAID_AS_YOU_GO: readonly Category[] = [
  ...FLEXIBLE_CATEGORIES.filter((category) => category !== 'subscriptions'),
  'transport',
  'cash',
];

/** A habit that holds a reduce goal's category to `monthly`. Bills get a reminder, since no weekly cap fits them. */
export function weeklyCap(
  scene: Scene,
  category: Category,
  monthly: number,
): AdviceAction {
  const subject = categorySubject(category);
  return PAID_AS_YOU_GO.includes(category) && !hasHabitOn(scene, subject)
    ? amountCap(subject, perWeek(monthly), scene.history.currency)
    : checkIn(scene.today);
}

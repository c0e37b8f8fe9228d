import { categoryIs, type Category } from '../ledger';
import { amountCap, checkIn, type AdviceAction } from './action';
import { perWeek } from './blocks';
import { hasHabitOn, type Scene } from './scene';
import { categorySubject } from './subject';

/** A habit that holds a reduce goal's category to `monthly`. Bills get a reminder, since no weekly cap fits them. */
export function weeklyCap(
  scene: Scene,
  category: Category,
  monthly: number,
): AdviceAction {
  const subject = categorySubject(category);
  return categoryIs(category, 'everyday') && !hasHabitOn(scene, subject)
    ? amountCap(subject, perWeek(monthly), scene.history.currency)
    : checkIn(scene.today);
}

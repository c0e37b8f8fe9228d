import { breather } from '../../db/breathe';

const ITEMS_PER_SLICE = 2000;

/** Lets other members' requests run, if reading has held the process for a while. */
export const pause: () => Promise<void> = breather();

/** `forEach`, with pauses in a long list. */
export async function eachInSlices<Item>(
  items: readonly Item[],
  visit: (item: Item, index: number) => void,
): Promise<void> {
  for (let index = 0; index < items.length; index++) {
    if (index % ITEMS_PER_SLICE === 0) await pause();
    visit(items[index] as Item, index);
  }
}

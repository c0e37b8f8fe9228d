import { setImmediate } from 'node:timers/promises';

const ITEMS_PER_SLICE = 10_000;

/** Lets other members' requests run. */
export const pause: () => Promise<void> = setImmediate;

/** `forEach`, with pauses in a long list. */
export async function eachInSlices<Item>(
  items: readonly Item[],
  visit: (item: Item, index: number) => void,
): Promise<void> {
  for (let index = 0; index < items.length; index++) {
    if (index > 0 && index % ITEMS_PER_SLICE === 0) await pause();
    visit(items[index] as Item, index);
  }
}

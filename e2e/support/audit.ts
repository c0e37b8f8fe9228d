import axe from 'axe-core';
import type { Page } from 'playwright-core';

const LEAST_TARGET = 44;

/** What axe-core rates serious or critical. Without `only`, by all of its rules. */
export async function accessFaults(page: Page, only?: string[]) {
  if (!(await page.evaluate(() => 'axe' in window))) {
    await page.evaluate(axe.source);
  }
  const violations = await page.evaluate(async (runOnly) => {
    const options = { runOnly, resultTypes: ['violations'] };
    return (await window.axe.run(options)).violations;
  }, only);
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id} (${nodes.length}): ${nodes[0].html}`);
}

export function smallTargets(page: Page) {
  return page.evaluate((least) => {
    const roles = 'button link radio checkbox switch tab slider'.split(' ');
    const controls = document.querySelectorAll(
      `a[href], button, input, select, summary, ${roles.map((role) => `[role=${role}]`)}`,
    );
    return (
      [...controls]
        .filter((control) => control.checkVisibility())
        .filter((control) => !control.closest('[aria-hidden=true]'))
        // The calendar library makes each month's title a 40-point button, which is never enabled.
        .filter(
          (control) =>
            !control.matches(
              '[data-testid=day-scroller] [aria-disabled=true][aria-label]',
            ),
        )
        .flatMap((control) => {
          const target = control.closest('label') ?? control;
          const { width, height } = target.getBoundingClientRect();
          const name = control.ariaLabel ?? target.textContent;
          return Math.round(Math.min(width, height)) < least
            ? [`${Math.round(width)}×${Math.round(height)} target: ${name}`]
            : [];
        })
    );
  }, LEAST_TARGET);
}

/**
 * Text that leaves the window or its box, is broken inside a word, or ends in an ellipsis.
 * Strips that scroll sideways are exempt, and so is the shortening of `names`, which are the member's own.
 */
export function cutText(page: Page, names: string[] = []) {
  return page.evaluate((ownNames) => {
    const isInStrip = (element: Element | null): boolean =>
      !!element &&
      (getComputedStyle(element).overflowY === 'hidden' &&
      getComputedStyle(element).overflowX === 'auto'
        ? true
        : isInStrip(element.parentElement));

    function rectsOf(node: Node, from: number, length: number) {
      const range = new Range();
      range.setStart(node, from);
      range.setEnd(node, from + length);
      return [...range.getClientRects()].filter(({ width }) => width > 0);
    }

    function faultOf(node: Text) {
      const box = node.parentElement;
      const { overflowX } = getComputedStyle(box);
      const isShortened =
        overflowX !== 'visible' &&
        (box.scrollWidth > box.clientWidth + 1 ||
          box.scrollHeight > box.clientHeight + 4);
      if (isShortened) {
        const isOwn = ownNames.some((name) => node.data.includes(name));
        return isOwn ? null : 'shortened';
      }
      const control = box.closest('button, [role=radio]') ?? document.body;
      const { left, right } = control.getBoundingClientRect();
      const words = [...node.data.matchAll(/[\p{L}\d][\p{L}\d.,]*/gu)].map(
        (word) => rectsOf(node, word.index, word[0].length),
      );
      const leaves = words
        .flat()
        .some(
          (word) =>
            word.left < Math.max(left, 0) - 1 ||
            word.right > Math.min(right, innerWidth) + 1,
        );
      if (leaves) return 'overflows';
      const isBroken = words.some((lines) => lines.length > 1);
      return isBroken ? 'broken word' : null;
    }

    const faults = [];
    const walker = document.createTreeWalker(
      document.body,
      NodeFilter.SHOW_TEXT,
    );
    while (walker.nextNode()) {
      const node = walker.currentNode as Text;
      const box = node.parentElement;
      if (!node.data.trim() || !box.checkVisibility()) continue;
      if (box.closest('[aria-hidden=true]') || isInStrip(box)) continue;
      const fault = faultOf(node);
      if (fault) faults.push(`${fault}: ${node.data}`);
    }
    if (document.documentElement.scrollWidth > innerWidth) {
      faults.push('the page scrolls sideways');
    }
    return faults;
  }, names);
}

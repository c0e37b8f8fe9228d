import type { BrowserContext } from 'playwright-core';

const SCALE = 2;

/** Imitates a phone's largest text, which the web build knows nothing of. It applies from the next page load. */
export async function enlargeText(context: BrowserContext) {
  await context.route('**/_expo/**/index-*.js', async (route) => {
    const response = await route.fetch();
    const code = await response.text();
    if (!code.includes('fontScale:1,'))
      throw new Error('The bundle no longer sets fontScale.');
    const body = code.replaceAll('fontScale:1,', `fontScale:${SCALE},`);
    await route.fulfill({ response, body });
  });
  await context.addInitScript((scale) => {
    const LEVELS_UP_TO_TEXT = 6;
    const enlarged = new WeakSet<Element>();

    /** The web drops the props that limit a text's growth, but React's tree still has them. */
    function scaleOf(element: Element) {
      const key = Object.keys(element).find((name) =>
        name.startsWith('__reactFiber'),
      );
      let fiber = element[key];
      for (let level = 0; fiber && level < LEVELS_UP_TO_TEXT; level++) {
        const { allowFontScaling, maxFontSizeMultiplier } =
          fiber.memoizedProps ?? {};
        if (allowFontScaling === false) return 1;
        if (maxFontSizeMultiplier)
          return Math.min(scale, maxFontSizeMultiplier);
        fiber = fiber.return;
      }
      return key ? scale : 1;
    }

    new MutationObserver(() => {
      const texts = document.querySelectorAll<HTMLElement>('[dir=auto], input');
      for (const text of texts) {
        if (enlarged.has(text)) continue;
        enlarged.add(text);
        const { fontSize, lineHeight } = getComputedStyle(text);
        const by = scaleOf(text);
        text.style.fontSize = `${parseFloat(fontSize) * by}px`;
        text.style.lineHeight = `${parseFloat(lineHeight) * by}px`;
      }
    }).observe(document, { childList: true, subtree: true });
  }, SCALE);
}

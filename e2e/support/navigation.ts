import type { Page } from 'playwright-core';

/** The app's navigator, found in React's tree, so that the shipped build needs no hook for tests. */
function navigatorOf(page: Page) {
  return page.evaluateHandle(() => {
    const root = document.getElementById('root');
    const key = Object.keys(root).find((name) =>
      name.startsWith('__reactContainer'),
    );
    const fibers = [root[key].stateNode.current];
    for (const fiber of fibers) {
      const value = fiber.memoizedProps?.value;
      if (value?.getRootState) return value;
      fibers.push(...[fiber.child, fiber.sibling].filter(Boolean));
    }
    throw new Error('The app shows no navigator.');
  });
}

/** Opens a tab, or a screen directly above the tabs. */
export async function goTo(page: Page, name: string, params?: object) {
  const navigator = await navigatorOf(page);
  await navigator.evaluate(
    (app, route) => {
      const [first] = app.getRootState().routes;
      const isTab = first.state?.routeNames.includes(route.name);
      app.resetRoot({ routes: isTab ? [first] : [first, route] });
      if (isTab) app.navigate(first.name, { screen: route.name });
    },
    { name, params },
  );
  await page.waitForFunction(
    ([app, wanted]) => app.getCurrentRoute().name === wanted,
    [navigator, name] as const,
  );
}

/** Every screen and tab that can be opened now. Signing in changes them. */
export async function registeredScreens(page: Page): Promise<string[]> {
  return (await navigatorOf(page)).evaluate((app) => {
    const { routeNames, routes } = app.getRootState();
    const tabs = routes[0].state?.routeNames ?? [];
    return [...routeNames, ...tabs].filter((name) => name !== 'Tabs');
  });
}

/** Waits until nothing is loading, and nothing has moved for a few frames. */
export async function settled(page: Page) {
  await page.evaluate(async () => {
    const STILL_FRAMES = 4;
    const picture = () =>
      [...document.querySelectorAll('[role]')]
        .map((element) => element.getBoundingClientRect())
        .map(({ top, height }) => top + height)
        .join();
    const isBusy = () =>
      document.fonts.status === 'loading' ||
      document.getAnimations().some((one) => one instanceof CSSTransition) ||
      [...document.querySelectorAll('[aria-busy="true"]')].some((element) =>
        element.checkVisibility(),
      );
    for (let still = 0, last = ''; still < STILL_FRAMES;) {
      await new Promise(requestAnimationFrame);
      // The end of a long screen is drawn in spare time.
      await new Promise((resolve) =>
        requestIdleCallback(resolve, { timeout: 2000 }),
      );
      const now = picture();
      still = now === last && !isBusy() ? still + 1 : 0;
      last = now;
    }
  });
}

/** Lets the screen show what has just changed, before slow work. A phone draws on another thread, so a new task is enough. */
export function afterPaint(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}

/** A hidden page draws no frames. */
const LONGEST_WAIT_MS = 500;

export function afterPaint(): Promise<void> {
  return new Promise((resolve) => {
    requestAnimationFrame(() => setTimeout(resolve));
    setTimeout(resolve, document.hidden ? 0 : LONGEST_WAIT_MS);
  });
}

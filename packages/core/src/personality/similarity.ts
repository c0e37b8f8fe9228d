/** Cosine × 100, rounded. Neither vector may be all zeros. */
export function similarityOf(
  a: readonly number[],
  b: readonly number[],
): number {
  const dot = a.reduce((sum, share, at) => sum + share * (b[at] ?? 0), 0);
  return Math.round((100 * dot) / (Math.hypot(...a) * Math.hypot(...b)));
}

/** The most similar friend. `friends` are oldest first, and the oldest wins a tie. */
export function twinAmong<Friend extends { similarity: number | null }>(
  friends: readonly Friend[],
): Friend | null {
  const best = Math.max(...friends.map(({ similarity }) => similarity ?? 0));
  return friends.find(({ similarity }) => similarity === best) ?? null;
}

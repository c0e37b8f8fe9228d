import type { Hold, Judge, Standing, Step } from './badge';

export function shareOf(standing: Standing, tier: number): number {
  return standing.share ?? (standing.have ?? 0) / tier;
}

/** A family that cannot be earned until the member takes a step. */
export function notStarted(step: Step, hold?: Hold): Judge {
  return {
    earning: () => undefined,
    standing: () => ({
      have: 0,
      next: { kind: step },
      hold: hold && { kind: hold },
    }),
  };
}

/** A family that any one of several goals or habits can earn: the earliest earning, and the best standing. */
export function bestOf(judges: readonly Judge[], without: Judge): Judge {
  if (judges.length === 0) return without;
  const isStarted = (standing: Standing): number =>
    Number(
      standing.decidedOn !== undefined || standing.next.name !== undefined,
    );
  return {
    earning: (tier) =>
      judges
        .flatMap((judge) => judge.earning(tier) ?? [])
        .sort((a, b) => a.period.to.localeCompare(b.period.to))[0],
    standing: (tier) =>
      judges
        .map((judge) => judge.standing(tier))
        .sort(
          (a, b) =>
            shareOf(b, tier) - shareOf(a, tier) || isStarted(b) - isStarted(a),
        )[0] as Standing,
  };
}

/** A family that nothing in the member's history could earn. */
export function inapplicable(step: Step): Judge {
  return {
    earning: () => undefined,
    standing: () => ({ have: 0, next: { kind: step }, inapplicable: true }),
  };
}

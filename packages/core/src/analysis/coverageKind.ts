import { daysCovered, lengthOf, type DayRange } from '../calendar';

export const COVERAGE_KINDS = ['whole', 'partial', 'none'] as const;

export type CoverageKind = (typeof COVERAGE_KINDS)[number];

/** How much of a chart's period we hold. One that holds rows is never blank. */
export function coverageKindOf(
  covered: readonly DayRange[],
  days: DayRange,
  rows: readonly unknown[],
): CoverageKind {
  const known = daysCovered(covered, days);
  if (known === lengthOf(days)) return 'whole';
  return known > 0 || rows.length > 0 ? 'partial' : 'none';
}

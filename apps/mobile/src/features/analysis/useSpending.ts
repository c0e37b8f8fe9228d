import type { AnalysisRecord } from '@finance-habit/contract';
import { useNavigator, type EvidenceFilter } from '@/shared/routes';

export interface SectionProps {
  analysis: AnalysisRecord;
}

type OpenSpending = (
  title: string,
  filter: EvidenceFilter,
  note?: string,
) => void;

/** Opens the month's spending, or whatever `filter` says in its place. */
export function useSpending({
  from,
  to,
  currency,
}: AnalysisRecord): OpenSpending {
  const navigator = useNavigator();
  return (title, filter, note) =>
    navigator.navigate('Evidence', {
      title,
      note,
      filter: {
        ...(!filter.ranges && { from, to }),
        currency,
        flow: 'spending',
        ...filter,
      },
    });
}

import type { ReactNode } from 'react';
import type { Report } from '@/store';
import { ErrorState } from './EmptyState';
import { Skeleton } from './Skeleton';

interface ReportViewProps<Data> {
  report: Report<Data>;
  children: (data: Data) => ReactNode;
}

/** A report's content, or else its skeleton or its failure. */
export function ReportView<Data>({
  report: { data, error, reload },
  children,
}: ReportViewProps<Data>): ReactNode {
  if (data !== undefined) return children(data);
  return error ? <ErrorState error={error} onRetry={reload} /> : <Skeleton />;
}

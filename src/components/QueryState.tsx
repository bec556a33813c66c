import type { ReactElement, ReactNode } from 'react';

import { ErrorState } from './ErrorState';
import { SkeletonCards } from './SkeletonCards';

type QueryStateProps<Data> = {
  query: { data: Data | undefined; error: unknown; isFetching: boolean; refetch(): unknown };
  skeleton?: ReactNode;
  children(data: Data): ReactNode;
};

/** Renders loaded data, even after a failed refetch; without data, the error or a skeleton. */
export function QueryState<Data>({
  query,
  skeleton = <SkeletonCards />,
  children,
}: QueryStateProps<Data>): ReactElement {
  if (query.data !== undefined) return <>{children(query.data)}</>;
  if (!query.error) return <>{skeleton}</>;
  return <ErrorState error={query.error} isRetrying={query.isFetching} onRetry={query.refetch} />;
}

import type { ReactNode } from 'react';
import { hasStatus } from '~/lib/react-query/api-error';
import { RetryBanner } from '../retry-banner';
import { SkeletonRows } from '../skeleton';

interface Props<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  skeleton?: ReactNode;
  /** Shown for a 404, in place of the server's words. */
  missing?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** A query's skeleton, retry banner and data. Data that has loaded stays on screen through a failed refresh. */
export function QueryView<Data>({
  query,
  skeleton = <SkeletonRows />,
  missing,
  children,
}: Props<Data>) {
  const banner = <RetryBanner error={query.error} onRetry={query.refetch} />;
  if (hasStatus(query.error, 404)) return missing ?? banner;
  return (
    <>
      {banner}
      {query.data === undefined
        ? !query.error && skeleton
        : children(query.data)}
    </>
  );
}

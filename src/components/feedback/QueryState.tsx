import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';

import {Banner, OfflineBanner} from './Banner';
import {ErrorState} from './EmptyState';
import {CardSkeleton, RowsSkeleton, SkeletonGroup} from './Skeleton';

/** A query as the UI sees it. It is loading while it has neither `data` nor a failure. */
export interface LoadState<Data> {
  data: Data | undefined;
  errorMessage?: string;
  isOffline?: boolean;
  /** Replaces the general wording of the offline state. */
  offlineMessage?: string;
  refetch: () => unknown;
}

interface QueryProps {
  query: LoadState<unknown>;
}

/** Explains why the data on screen may be out of date. Renders nothing when it is current. */
export function StaleDataBanner({query}: QueryProps): ReactElement | null {
  const {t} = useTranslation();
  if (query.isOffline) {
    return <OfflineBanner message={query.offlineMessage} />;
  }
  if (query.errorMessage === undefined) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      message={query.errorMessage}
      action={{label: t('actions.retry'), onPress: query.refetch}}
    />
  );
}

/** Stands in for data that has not arrived: the failure if there is one, otherwise `skeleton`. */
export function QueryPlaceholder({
  query,
  skeleton,
}: QueryProps & {skeleton: ReactNode}): ReactElement {
  if (query.isOffline || query.errorMessage !== undefined) {
    return (
      <ErrorState
        message={query.isOffline ? query.offlineMessage : query.errorMessage}
        isOffline={query.isOffline}
        onRetry={query.refetch}
      />
    );
  }
  return <SkeletonGroup>{skeleton}</SkeletonGroup>;
}

interface QueryStateProps<Data> {
  query: LoadState<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

const DEFAULT_SKELETON = (
  <>
    <CardSkeleton />
    <RowsSkeleton rowCount={3} />
  </>
);

export function QueryState<Data>({
  query,
  skeleton = DEFAULT_SKELETON,
  children,
}: QueryStateProps<Data>): ReactElement {
  if (query.data === undefined) {
    return <QueryPlaceholder query={query} skeleton={skeleton} />;
  }
  return (
    <>
      <StaleDataBanner query={query} />
      {children(query.data)}
    </>
  );
}

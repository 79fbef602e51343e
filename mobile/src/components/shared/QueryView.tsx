import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasStatus } from '@/api/ApiError';
import { probeServer } from '@/api/reachability';
import { DetailSkeleton } from '@/components/skeletons/DetailSkeleton';
import { useOnline } from '@/stores/network';
import { describeError } from '@/utils/describeError';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { OfflineBar } from './OfflineBar';

export type QueryState<Data> = Pick<
  UseQueryResult<Data>,
  'data' | 'error' | 'isError' | 'dataUpdatedAt'
> & { refetch: () => unknown };

/** What stands in for data that has not come: offline, an error with a retry, or the skeleton. */
export function QueryFallback(props: { query: QueryState<unknown>; skeleton: ReactNode }) {
  const { query } = props;
  const { t } = useTranslation();
  if (!useOnline()) {
    return (
      <EmptyState
        icon="wifi-off"
        title={t('offlineTitle')}
        message={t('offlineNothingSaved')}
        action={{ label: t('tryAgain'), onPress: () => void probeServer() }}
      />
    );
  }
  if (!query.isError) return props.skeleton;
  return (
    <EmptyState
      icon="alert-circle"
      title={t('couldNotLoad')}
      message={describeError(query.error)}
      action={{ label: t('tryAgain'), onPress: () => query.refetch() }}
    />
  );
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  children: (data: Data) => ReactNode;
  skeleton?: ReactNode;
  empty?: EmptyStateProps & { when: (data: Data) => boolean };
  /** Turn it off where the screen shows one bar for several queries. */
  offlineBar?: boolean;
}

export function QueryView<Data>(props: QueryViewProps<Data>) {
  const { query, empty, offlineBar = true, skeleton = <DetailSkeleton /> } = props;
  const isGone = hasStatus(query.error, 403, 404);
  if (query.data === undefined || isGone)
    return <QueryFallback query={query} skeleton={skeleton} />;
  return (
    <>
      {offlineBar && <OfflineBar query={query} />}
      {empty?.when(query.data) ? <EmptyState {...empty} /> : props.children(query.data)}
    </>
  );
}

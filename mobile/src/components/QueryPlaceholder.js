import { useSelector } from 'react-redux';
import { useRefresh } from '../hooks/useRefresh';
import { selectIsOnline } from '../store/connection.slice';
import { describeError } from '../utils/error-messages';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

/** The state of a `query` that has no data: offline, failed, or loading with `skeleton`. */
export function QueryPlaceholder({ query, skeleton = <Skeleton /> }) {
  const isOnline = useSelector(selectIsOnline);
  const { refreshScreen, isRefreshing } = useRefresh();
  if (isOnline && !query.isError) return skeleton;

  return (
    <EmptyState
      icon={isOnline ? 'alert-circle-outline' : 'cloud-off-outline'}
      tone={isOnline ? 'danger' : 'warning'}
      {...describeError(isOnline ? query.error : { code: 'offline' })}
    >
      <Button label="Try again" variant="tonal" isLoading={isRefreshing} onPress={refreshScreen} />
    </EmptyState>
  );
}

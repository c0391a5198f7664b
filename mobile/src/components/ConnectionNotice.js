import { useNavigation } from '@react-navigation/native';
import { joinCaption } from '@trofare/common/format.js';
import { useSelector } from 'react-redux';
import { useDeviceTime } from '../hooks/useDeviceTime';
import { useRefresh } from '../hooks/useRefresh';
import { selectIsOnline } from '../store/connection.slice';
import { selectUserEntries } from '../store/outbox.slice';
import { describeLastUpdate } from '../utils/descriptions';
import { Notice } from './Notice';

/** Says when `query` is offline or failed to refresh, and links to the writes that are not sent. */
export function ConnectionNotice({ query }) {
  const navigation = useNavigation();
  const isOnline = useSelector(selectIsOnline);
  const entries = useSelector(selectUserEntries);
  const { refreshScreen } = useRefresh();
  const lastUpdateText = describeLastUpdate(query, useDeviceTime());
  const failedCount = entries.filter(({ status }) => status === 'failed').length;
  const pendingCount = entries.length - failedCount;
  const openOutbox = () => navigation.navigate('Outbox');

  if (!isOnline) {
    const action = pendingCount > 0 && { label: `${pendingCount} pending`, onPress: openOutbox };
    return (
      <Notice
        icon="cloud-off-outline"
        title={joinCaption('Offline', lastUpdateText)}
        action={action}
      />
    );
  }
  if (query.isRefetchError) {
    const action = { label: 'Try again', onPress: refreshScreen };
    return (
      <Notice
        icon="sync-alert"
        title={joinCaption('Could not refresh', lastUpdateText)}
        action={action}
      />
    );
  }
  if (failedCount > 0) {
    const action = { label: 'See why', onPress: openOutbox };
    return (
      <Notice
        tone="danger"
        icon="alert-circle-outline"
        title={`${failedCount} could not be sent`}
        action={action}
      />
    );
  }
  return null;
}

import { useDispatch, useSelector } from 'react-redux';
import { usePermission } from '../hooks/usePermission';
import { dismissNotice, selectPreferences } from '../store/preferences.slice';
import { Notice } from './Notice';

const NOTICE_ID = 'location';

/** Offers the location permission until the user grants it or dismisses the offer. */
export function LocationNotice() {
  const dispatch = useDispatch();
  const { status, requestPermission } = usePermission('location');
  const { dismissedNoticeIds } = useSelector(selectPreferences);
  if (!status || status === 'granted' || dismissedNoticeIds.includes(NOTICE_ID)) return null;

  return (
    <Notice
      tone="primary"
      icon="map-marker-off-outline"
      title="Location is off"
      message="Allow it to see what is near you."
      action={{ label: status === 'blocked' ? 'Settings' : 'Allow', onPress: requestPermission }}
      onDismiss={() => dispatch(dismissNotice(NOTICE_ID))}
    />
  );
}

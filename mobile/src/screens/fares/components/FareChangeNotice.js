import { isFareChangeNoticeDue } from '@trofare/common/fare-changes.js';
import { useDispatch, useSelector } from 'react-redux';
import { Notice } from '../../../components/Notice';
import { dismissNotice, selectPreferences } from '../../../store/preferences.slice';
import { describeFareChange } from '../../../utils/descriptions';

export function FareChangeNotice({ fareChange, now }) {
  const dispatch = useDispatch();
  const { dismissedNoticeIds } = useSelector(selectPreferences);
  const isDue = fareChange && isFareChangeNoticeDue(fareChange, now);
  if (!isDue || dismissedNoticeIds.includes(fareChange.id)) return null;

  return (
    <Notice
      icon="bullhorn-outline"
      title={describeFareChange(fareChange)}
      message="Quiet routes may still show the old fare."
      onDismiss={() => dispatch(dismissNotice(fareChange.id))}
    />
  );
}

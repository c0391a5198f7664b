import { Notice } from '../../../components/Notice';
import { useNow } from '../../../hooks/useNow';
import { useOnlineMutation } from '../../../hooks/useOnlineMutation';
import { useTimetable } from '../../../hooks/useTimetable';
import { useRecordSave } from '../hooks/useRecordWrites';
import { hasActiveDelayFlag } from './delay-flag';

export function DelayNotice({ departureId }) {
  const now = useNow();
  const departure = useTimetable().departures.find(({ id }) => id === departureId);
  const saveDeparture = useRecordSave('departure', 'Delay cleared');
  const { mutate: clearDelayFlag } = useOnlineMutation({
    mutationFn: (id) => saveDeparture({ id, delayedFlagAt: null }),
  });
  if (!departure || !hasActiveDelayFlag(departure, now)) return null;

  return (
    <Notice
      tone="danger"
      icon="clock-alert-outline"
      title="Shown as delayed"
      message="A rider flagged this train today."
      action={{ label: 'Clear', onPress: () => clearDelayFlag(departureId) }}
    />
  );
}

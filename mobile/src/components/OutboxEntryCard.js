import { joinCaption } from '@trofare/common/format.js';
import { formatFare } from '@trofare/common/money.js';
import { QUEUE_LEVEL_TITLES } from '@trofare/common/queues.js';
import { useSelector } from 'react-redux';
import { useDialog } from '../hooks/useDialog';
import { useItemTargetName } from '../hooks/useItemTargetName';
import { useDeviceTime } from '../hooks/useDeviceTime';
import { useServices } from '../hooks/useServices';
import { selectIsOnline } from '../store/connection.slice';
import { formatPastTime } from '../utils/dates';
import { describeError } from '../utils/error-messages';
import { INCIDENT_APPEARANCES } from '../utils/labels';
import { Badge } from './Badge';
import { Card } from './Card';
import { CardHeader } from './CardHeader';
import { IconButton } from './IconButton';
import { IconCircle } from './IconCircle';
import { Row } from './Layout';
import { Text } from './Text';

const HEADING_BUILDERS = {
  fare: ({ amount }) => ({ icon: 'cash-multiple', label: `You paid ${formatFare(amount)}` }),
  queue: ({ level }) => ({ icon: 'account-group', label: QUEUE_LEVEL_TITLES[level] }),
  incident: ({ type }) => INCIDENT_APPEARANCES[type],
  post: () => ({ icon: 'forum', label: 'Your post' }),
};

function StatusBadge({ entry }) {
  const isOnline = useSelector(selectIsOnline);
  if (entry.status === 'failed') {
    const { title } = describeError({ code: entry.errorCode });
    return (
      <Badge tone="danger" icon="alert-circle-outline" label={joinCaption('Not sent', title)} />
    );
  }
  const detail = isOnline ? 'sending soon' : 'sends when you are back online';
  return <Badge tone="warning" icon="clock-outline" label={joinCaption('Pending', detail)} />;
}

/** A pending or failed write of any kind, shown where the item will appear. */
export function OutboxEntryCard({ entry }) {
  const { outbox } = useServices();
  const { showConfirmation } = useDialog();
  const now = useDeviceTime();
  const targetName = useItemTargetName(entry.kind, entry.body);
  const { icon, tone, label } = HEADING_BUILDERS[entry.kind](entry.body);
  const text = entry.body.text ?? entry.body.note;

  function confirmDiscard() {
    showConfirmation({
      title: 'Discard this?',
      message: 'It has not been sent, and will be removed from your phone.',
      confirmLabel: 'Discard',
      isDestructive: true,
      onConfirm: () => outbox.deleteEntry(entry.id),
    });
  }

  return (
    <Card>
      <CardHeader
        leading={<IconCircle name={icon} tone={tone} />}
        title={label}
        caption={joinCaption(targetName, formatPastTime(entry.createdAt, now))}
      >
        <IconButton icon="delete-outline" label={`Discard: ${label}`} onPress={confirmDiscard} />
      </CardHeader>
      {text ? <Text>{text}</Text> : null}
      <Row>
        <StatusBadge entry={entry} />
      </Row>
    </Card>
  );
}

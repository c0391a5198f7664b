import { formatCount, joinCaption } from '@trofare/common/format.js';
import { formatFare } from '@trofare/common/money.js';
import { QUEUE_LEVEL_TITLES } from '@trofare/common/queues.js';
import { Badge } from '../../../components/Badge';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Layout';
import { PostPhoto } from '../../../components/PostPhoto';
import { Text } from '../../../components/Text';
import { useItemTargetName } from '../../../hooks/useItemTargetName';
import { INCIDENT_APPEARANCES } from '../../../utils/labels';
import { ReviewCard } from './ReviewCard';

const SUMMARY_FORMATTERS = {
  fare: ({ amount }) => formatFare(amount),
  queue: ({ level }) => QUEUE_LEVEL_TITLES[level],
  incident: ({ type }) => INCIDENT_APPEARANCES[type].label,
};

/** A flagged or hidden post or report. */
export function ReviewItemCard({ item, actions, now }) {
  const targetName = useItemTargetName(item.kind, item);
  const summary = SUMMARY_FORMATTERS[item.kind]?.(item);
  const text = item.text ?? item.note;

  const menuButton = (
    <IconButton
      icon="dots-horizontal"
      label={`More actions for ${item.author.displayName}`}
      onPress={() => actions.showItemMenu(item)}
    />
  );

  return (
    <ReviewCard
      item={item}
      now={now}
      menuButton={menuButton}
      decisions={actions.listItemDecisions(item)}
    >
      {summary ? <Text variant="section">{joinCaption(summary, targetName)}</Text> : null}
      {text ? <Text>{text}</Text> : null}
      {item.photoKey ? <PostPhoto post={item} /> : null}
      <Row gap="sm" isWrapped>
        {item.flagCount > 0 && (
          <Badge tone="danger" icon="flag" label={formatCount(item.flagCount, 'flag')} />
        )}
        {item.status === 'hidden' && <Badge icon="eye-off" label="Hidden from riders" />}
      </Row>
    </ReviewCard>
  );
}

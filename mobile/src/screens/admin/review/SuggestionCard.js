import { formatRouteLabel } from '@trofare/common/routes.js';
import { Badge } from '../../../components/Badge';
import { Column, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { ReviewCard } from './ReviewCard';

export function SuggestionCard({ item, actions, now }) {
  const hasMissingStation = !item.originStationId || !item.destStationId;

  return (
    <ReviewCard item={item} now={now} decisions={actions.listSuggestionDecisions(item)}>
      <Column gap="xs">
        <Text variant="section">
          {formatRouteLabel({ name: item.originName }, { name: item.destName })}
        </Text>
        {item.note ? <Text>{item.note}</Text> : null}
      </Column>
      {hasMissingStation && (
        <Row>
          <Badge tone="warning" icon="map-marker-plus-outline" label="Needs a new station" />
        </Row>
      )}
    </ReviewCard>
  );
}

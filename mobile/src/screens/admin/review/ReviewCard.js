import { formatReportAge, joinCaption } from '@trofare/common/format.js';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Column, Row } from '../../../components/Layout';
import { Caption, Text } from '../../../components/Text';

const KIND_LABELS = {
  post: 'Post',
  fare: 'Fare report',
  queue: 'Queue report',
  incident: 'Incident',
  route_suggestion: 'Route suggestion',
};

/** The frame of every review item: its author, `children`, and a Button for each of `decisions`. */
export function ReviewCard({ item, now, menuButton, decisions, children }) {
  const { displayName } = item.author;
  const kindLabel = KIND_LABELS[item.kind];

  return (
    <Card>
      <Row>
        <Avatar displayName={displayName} />
        <Column accessible isFlexible>
          <Text variant="bodyStrong">{displayName}</Text>
          <Caption>{joinCaption(kindLabel, formatReportAge(item.createdAt, now))}</Caption>
        </Column>
        {menuButton}
      </Row>
      {children}
      <Row gap="sm" isWrapped>
        {decisions.map((decision) => (
          <Button
            key={decision.label}
            aria-label={`${decision.label}: ${kindLabel} by ${displayName}`}
            style={styles.decision}
            {...decision}
          />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ decision: { flexGrow: 1, minWidth: '45%' } });

import { formatReportAge, joinCaption } from '@trofare/common/format.js';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { CardHeader } from '../../../components/CardHeader';
import { Row } from '../../../components/Layout';
import { insertWordBreaks } from '../../../utils/display-names';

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
      <CardHeader
        leading={<Avatar displayName={displayName} />}
        title={insertWordBreaks(displayName)}
        caption={joinCaption(kindLabel, formatReportAge(item.createdAt, now))}
      >
        {menuButton}
      </CardHeader>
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

import { formatReportAge, joinCaption } from '@trofare/common/format.js';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { CardHeader } from '../../../components/CardHeader';
import { IconButton } from '../../../components/IconButton';
import { IconCircle } from '../../../components/IconCircle';
import { Row } from '../../../components/Layout';
import { Skeleton, SkeletonBlock, SkeletonHeader } from '../../../components/Skeleton';
import { Caption, Text } from '../../../components/Text';
import { useDialog } from '../../../hooks/useDialog';
import { sizes, spacing } from '../../../styles/theme';
import {
  describeConfirmations,
  describeIncidentLocation,
  joinSpokenLabel,
} from '../../../utils/descriptions';
import { insertWordBreaks } from '../../../utils/display-names';
import { INCIDENT_APPEARANCES } from '../../../utils/labels';

const RELATION_BADGES = {
  reported: { label: 'You reported this', icon: 'account', tone: 'primary' },
  confirmed: { label: 'You confirmed', icon: 'check', tone: 'success' },
};

/** `userRelation` is `reported`, `confirmed` or null. `actions` fills the card's menu. */
export function IncidentCard({ incident, stations, userRelation, actions, now, onConfirm }) {
  const { showMenu } = useDialog();
  const { type, note, author, observedAt } = incident;
  const { icon, tone, label } = INCIDENT_APPEARANCES[type];
  const locationText = describeIncidentLocation(incident, stations);
  const spokenName = joinSpokenLabel(label, locationText);

  return (
    <Card style={styles.card}>
      <CardHeader
        leading={<IconCircle name={icon} tone={tone} />}
        title={label}
        caption={joinCaption(locationText, formatReportAge(observedAt, now))}
      >
        {actions.length > 0 && (
          <IconButton
            icon="dots-horizontal"
            label={`Options: ${spokenName}`}
            onPress={() =>
              showMenu({ title: `Report by ${insertWordBreaks(author.displayName)}`, actions })
            }
          />
        )}
      </CardHeader>
      {note ? <Text>{note}</Text> : null}
      <Row isSpread style={styles.confirmations}>
        <Caption>{describeConfirmations(incident) ?? 'Not confirmed yet'}</Caption>
        {userRelation ? (
          <Badge {...RELATION_BADGES[userRelation]} />
        ) : (
          <Button
            variant="outline"
            icon="thumb-up"
            label="Still there"
            aria-label={`Still there: ${spokenName}`}
            onPress={onConfirm}
          />
        )}
      </Row>
    </Card>
  );
}

export function IncidentListSkeleton() {
  return (
    <Skeleton count={4}>
      <SkeletonHeader />
      <Row isSpread>
        <SkeletonBlock width={88} height={10} />
        <SkeletonBlock width={120} height={36} />
      </Row>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: spacing.md },
  // The card keeps its height when a badge replaces the button.
  confirmations: { minHeight: sizes.touchTarget, alignContent: 'center' },
});

import { formatReportAge, joinCaption } from '@trofare/common/format.js';
import { isIncidentOnRoute } from '@trofare/common/incidents.js';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconCircle } from '../../../components/IconCircle';
import { JoinedCaption } from '../../../components/JoinedCaption';
import { Column, Row, ValueRow } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { useIncidentConfirmation } from '../../../hooks/useIncidentConfirmation';
import { useIncidents } from '../../../hooks/useIncidents';
import { useStations } from '../../../hooks/useStations';
import { createStylesHook, spacing } from '../../../styles/theme';
import {
  describeConfirmations,
  describeIncidentLocation,
  lowerInitial,
} from '../../../utils/descriptions';
import { INCIDENT_APPEARANCES } from '../../../utils/labels';

export function RouteIncidents({ route, now }) {
  const styles = useStyles();
  const { stations, stationsById } = useStations();
  const { incidents } = useIncidents(now);
  const { getUserRelation, submitConfirmation } = useIncidentConfirmation();

  function renderIncident(incident) {
    const { icon, tone, label } = INCIDENT_APPEARANCES[incident.type];
    const locationText = lowerInitial(describeIncidentLocation(incident, stations));
    const caption = joinCaption(
      formatReportAge(incident.observedAt, now),
      describeConfirmations(incident),
    );
    const title = `${label} ${locationText}`;
    const confirmButton = getUserRelation(incident) === null && (
      <Button
        label="Still there"
        aria-label={`Still there: ${title}`}
        variant="text"
        onPress={() => submitConfirmation(incident)}
      />
    );

    return (
      <Card key={incident.id} style={styles.card}>
        <Row>
          <IconCircle name={icon} tone={tone} />
          <ValueRow isFlexible value={confirmButton}>
            <Column accessible>
              <Text variant="bodyStrong">{title}</Text>
              <JoinedCaption text={caption} />
            </Column>
          </ValueRow>
        </Row>
      </Card>
    );
  }

  return incidents
    .filter((incident) => isIncidentOnRoute(incident, route, stationsById))
    .map(renderIncident);
}

const useStyles = createStylesHook((colors) => ({
  card: { padding: spacing.md, borderLeftWidth: 4, borderLeftColor: colors.red },
}));

import { formatReportAge, joinCaption } from '@trofare/common/format.js';
import { isIncidentOnRoute } from '@trofare/common/incidents.js';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { IconCircle } from '../../../components/IconCircle';
import { Column, Row } from '../../../components/Layout';
import { Caption, Text } from '../../../components/Text';
import { useIncidentConfirmation } from '../../../hooks/useIncidentConfirmation';
import { useIncidents } from '../../../hooks/useIncidents';
import { useStations } from '../../../hooks/useStations';
import { createStylesHook, spacing } from '../../../styles/theme';
import { describeIncidentLocation } from '../../../utils/descriptions';
import { INCIDENT_APPEARANCES } from '../../../utils/labels';

export function RouteIncidents({ route, now }) {
  const styles = useStyles();
  const { stations, stationsById } = useStations();
  const { incidents } = useIncidents(now);
  const { getUserRelation, submitConfirmation } = useIncidentConfirmation();

  function renderIncident(incident) {
    const { icon, tone, label } = INCIDENT_APPEARANCES[incident.type];
    const locationText = describeIncidentLocation(incident, stations).replace(/^./, (initial) =>
      initial.toLowerCase(),
    );
    const caption = joinCaption(
      formatReportAge(incident.observedAt, now),
      incident.confirmCount > 0 && `${incident.confirmCount} confirmed`,
    );

    return (
      <Card key={incident.id} style={styles.card}>
        <Row>
          <IconCircle name={icon} tone={tone} />
          <Column accessible isFlexible>
            <Text variant="bodyStrong">{`${label} ${locationText}`}</Text>
            <Caption>{caption}</Caption>
          </Column>
          {getUserRelation(incident) === null && (
            <Button
              label="Still there"
              variant="text"
              onPress={() => submitConfirmation(incident)}
            />
          )}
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

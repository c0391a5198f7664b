import { useNavigation } from '@react-navigation/native';
import { joinCaption } from '@trofare/common/format.js';
import { View } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Icon } from '../../../components/Icon';
import { IconCircle } from '../../../components/IconCircle';
import { JoinedCaption } from '../../../components/JoinedCaption';
import { Column, Row, ValueRow } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createStylesHook, radius, sizes, spacing } from '../../../styles/theme';
import { describeFareSample, findFareCaveat, joinSpokenLabel } from '../../../utils/descriptions';
import { INCIDENT_APPEARANCES } from '../../../utils/labels';
import { describeCar, describeQueue } from '../itinerary-details';
import { BoundedFare, describeBoundedFare } from './BoundedFare';

function listIncidentBadges(incidents) {
  return [...new Set(incidents.map(({ type }) => type))]
    .map((type) => INCIDENT_APPEARANCES[type])
    .map((appearance) => ({ ...appearance, label: `${appearance.label} on the way` }));
}

/** An only leg shows no fare, which would repeat the itinerary's total. */
export function LegStep({ legDetail, isFirst, isOnlyLeg, now }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { route, fromStation, fare, queue, incidents } = legDetail;
  const caveat = findFareCaveat(route, now);
  const title = `${isFirst ? 'Take' : 'Change to'} ${describeCar(legDetail)}`;
  const boardingText = joinCaption(`At ${fromStation.name}`, describeQueue(queue));
  const sampleText = joinCaption(
    describeFareSample(route, now),
    caveat,
    !route.isConfirmed && 'Unconfirmed',
  );
  const incidentBadges = listIncidentBadges(incidents);

  return (
    <Touchable
      aria-label={joinSpokenLabel(
        title,
        boardingText,
        describeBoundedFare(fare),
        sampleText,
        ...incidentBadges.map(({ label }) => label),
      )}
      onPress={() => navigation.navigate('RouteDetail', { routeId: route.id })}
      style={styles.step}
    >
      <Column align="center">
        <IconCircle name="van-passenger" />
        <View style={styles.connector} />
      </Column>
      <Column isFlexible gap="sm" style={styles.stepContent}>
        <Column>
          <ValueRow
            value={
              !isOnlyLeg && (
                <BoundedFare fare={fare} variant="numberSmall" isStale={caveat !== null} />
              )
            }
          >
            <Text variant="bodyStrong">{title}</Text>
            <JoinedCaption text={boardingText} />
          </ValueRow>
          <JoinedCaption text={sampleText} />
        </Column>
        {incidentBadges.map((badge) => (
          <Row key={badge.label}>
            <Badge {...badge} />
          </Row>
        ))}
      </Column>
    </Touchable>
  );
}

export function ArrivalStep({ station }) {
  const styles = useStyles();
  return (
    <Row>
      <View style={styles.flag}>
        <Icon name="flag" color="onPrimary" />
      </View>
      <Text variant="bodyStrong">{`Get down at ${station.name}`}</Text>
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  step: { flexDirection: 'row', gap: spacing.md },
  stepContent: { paddingBottom: spacing.lg },

  connector: { flex: 1, width: 3, backgroundColor: colors.primary },
  flag: {
    width: sizes.iconCircle,
    height: sizes.iconCircle,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}));

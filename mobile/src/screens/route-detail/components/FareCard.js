import { formatCount } from '@trofare/common/format.js';
import { formatAmount, formatFare } from '@trofare/common/money.js';
import { POINTS_BY_KIND } from '@trofare/common/points.js';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { FareAmount } from '../../../components/FareAmount';
import { Column, Row } from '../../../components/Layout';
import { Caption, Text } from '../../../components/Text';
import { describeFareSample, findFareCaveat } from '../../../utils/descriptions';
import { NO_FARE_TEXT, VEHICLE_APPEARANCES } from '../../../utils/labels';
import { FareTrendChart } from './FareTrendChart';

function FareRange({ route: { minFare, maxFare } }) {
  // Beside the fare the range aligns right. Under a fare that leaves it no room, it aligns left.
  const [isWrapped, setIsWrapped] = useState(false);
  const bounds = [...new Set([minFare, maxFare])];
  return (
    <Column
      accessible
      align={isWrapped ? 'flex-start' : 'flex-end'}
      onLayout={({ nativeEvent }) => setIsWrapped(nativeEvent.layout.x === 0)}
      style={styles.range}
    >
      <Caption variant="captionStrong">Range</Caption>
      <Text variant="bodyStrong">{bounds.map(formatAmount).join(' – ')}</Text>
    </Column>
  );
}

function VehicleFares({ vehicleFares }) {
  return (
    <Row gap="sm" isWrapped>
      {vehicleFares.map(({ vehicle, fare }) => {
        const { icon, label } = VEHICLE_APPEARANCES[vehicle];
        return (
          <Badge key={vehicle} tone="primary" icon={icon} label={`${label} ${formatFare(fare)}`} />
        );
      })}
    </Row>
  );
}

export function FareCard({ route, detail, now }) {
  if (route.currentFare === null) {
    const message = `Taken this car? Tell other riders what you paid and earn ${POINTS_BY_KIND.fare} points.`;
    return <EmptyState title={NO_FARE_TEXT} message={message} />;
  }

  const caveat = findFareCaveat(route, now);
  // A cached detail can be older than the route list, and its range would describe another sample.
  const isDetailCurrent = detail?.route.fareUpdatedAt === route.fareUpdatedAt;

  return (
    <Card>
      <Column>
        <Row isSpread>
          <Column accessible>
            <Caption variant="captionStrong">Current fare</Caption>
            <FareAmount amount={route.currentFare} variant="numberHero" isStale={caveat !== null} />
          </Column>
          {isDetailCurrent && <FareRange route={detail.route} />}
        </Row>
        <Row isSpread>
          <Caption>{describeFareSample(route, now)}</Caption>
          {isDetailCurrent && (
            <Caption>{`from ${formatCount(detail.route.riderCount, 'rider')}`}</Caption>
          )}
        </Row>
      </Column>
      {caveat ? (
        <Row>
          <Badge icon="history" label={caveat} />
        </Row>
      ) : null}
      {isDetailCurrent && detail.vehicleFares.length > 0 && (
        <VehicleFares vehicleFares={detail.vehicleFares} />
      )}
      {detail && <FareTrendChart fareTrend={detail.fareTrend} now={now} />}
    </Card>
  );
}

const styles = StyleSheet.create({ range: { flexGrow: 1 } });

import { Badge } from '../../../components/Badge';
import { Card, ListCard } from '../../../components/Card';
import { Column, Divider, Row } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { Caption } from '../../../components/Text';
import { findFareCaveat } from '../../../utils/descriptions';
import { describeTransferCount, summarizeItinerary } from '../itinerary-details';
import { BoundedFare, describeBoundedFare } from './BoundedFare';
import { ArrivalStep, LegStep } from './ItinerarySteps';

export function ItineraryCard({ totalFare, legDetails, isCheapest, isExpanded, onExpand, now }) {
  const isStale = legDetails.some(({ route }) => findFareCaveat(route, now) !== null);
  const total = totalFare.kind !== 'unknown' && <BoundedFare fare={totalFare} isStale={isStale} />;

  if (!isExpanded) {
    return (
      <ListCard>
        <ListRow
          {...summarizeItinerary(legDetails)}
          value={total}
          spokenValue={describeBoundedFare(totalFare)}
          onPress={onExpand}
        />
      </ListCard>
    );
  }

  return (
    <Card>
      <Row isSpread>
        <Row gap="sm">
          {isCheapest && <Badge tone="success" label="Cheapest" />}
          <Badge label={describeTransferCount(legDetails.length - 1)} />
        </Row>
        {total || <Caption>Total not known</Caption>}
      </Row>
      <Divider />
      <Column>
        {legDetails.map((legDetail, index) => (
          <LegStep
            key={legDetail.route.id}
            legDetail={legDetail}
            isFirst={index === 0}
            isOnlyLeg={legDetails.length === 1}
            now={now}
          />
        ))}
        <ArrivalStep station={legDetails.at(-1).toStation} />
      </Column>
    </Card>
  );
}

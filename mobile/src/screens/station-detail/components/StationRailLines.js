import { useNavigation } from '@react-navigation/native';
import {
  hasDeparted,
  isOccurrenceDelayed,
  listUpcomingOccurrences,
} from '@trofare/common/departures.js';
import { joinCaption } from '@trofare/common/format.js';
import { ListCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { SectionHeader } from '../../../components/SectionHeader';
import { useStations } from '../../../hooks/useStations';
import { useTimetable } from '../../../hooks/useTimetable';
import { formatDepartureTime, getTerminalNames } from '../../../utils/departure-text';

export function StationRailLines({ stationId, now }) {
  const navigation = useNavigation();
  const { stationsById } = useStations();
  const { railLines, departures } = useTimetable();
  const servingLines = railLines.filter(({ stationIds }) => stationIds.includes(stationId));

  function describeNextTrain(railLine) {
    const stationDepartures = departures.filter(
      ({ lineId, fromStationId }) => lineId === railLine.id && fromStationId === stationId,
    );
    const nextOccurrence = listUpcomingOccurrences(stationDepartures, now).find(
      (occurrence) => !hasDeparted(occurrence, now),
    );
    if (!nextOccurrence) return 'No times listed for this stop';

    const { toName } = getTerminalNames(nextOccurrence.departure, stationsById);
    return joinCaption(
      `Next train: ${formatDepartureTime(nextOccurrence.departsAt, now)} to ${toName}`,
      isOccurrenceDelayed(nextOccurrence) && 'Delayed',
    );
  }

  if (servingLines.length === 0) {
    return <Notice tone="neutral" icon="train" title="No train line is listed here yet" />;
  }
  return (
    <>
      <SectionHeader title="Train lines" />
      <ListCard>
        {servingLines.map((railLine) => (
          <ListRow
            key={railLine.id}
            icon="train"
            title={railLine.name}
            subtitle={joinCaption(
              describeNextTrain(railLine),
              !railLine.isConfirmed && 'Unconfirmed',
            )}
            onPress={() => navigation.popTo('Tabs', { screen: 'Trains' })}
          />
        ))}
      </ListCard>
    </>
  );
}

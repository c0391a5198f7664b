import { getStationRoom } from '@trofare/common/rooms.js';
import { MINUTE_MS } from '@trofare/common/time.js';
import { Button } from '../../components/Button';
import { ConnectionNotice } from '../../components/ConnectionNotice';
import { EmptyState } from '../../components/EmptyState';
import { Row } from '../../components/Layout';
import { LiveStatus } from '../../components/LiveStatus';
import { Screen } from '../../components/Screen';
import { Caption } from '../../components/Text';
import { useDeviceTime } from '../../hooks/useDeviceTime';
import { usePosition } from '../../hooks/usePosition';
import { useRooms } from '../../hooks/useRooms';
import { useStations } from '../../hooks/useStations';
import { useTimetable } from '../../hooks/useTimetable';
import { LineSchedule } from './components/LineSchedule';
import { NextTrain } from './components/NextTrain';
import { useDelayFlag } from './hooks/useDelayFlag';
import { buildLineSchedules, findNextTrain } from './line-schedules';

export function TrainsScreen({ navigation }) {
  // Rows change only on the minute. Each Countdown has its own faster clock.
  const now = useDeviceTime(MINUTE_MS);
  const { position } = usePosition();
  const { stationsById } = useStations();
  const { timetableQuery, railLines, departures } = useTimetable();
  const requestDelayFlag = useDelayFlag();
  useRooms(departures.map(({ fromStationId }) => getStationRoom(fromStationId)));

  const schedules = buildLineSchedules({ railLines, departures, stationsById, position, now });
  const nextTrain = findNextTrain(schedules);

  return (
    <Screen
      isRefreshable
      title="Trains"
      headerContent={nextTrain && <NextTrain train={nextTrain} now={now} />}
    >
      <ConnectionNotice query={timetableQuery} />
      {schedules.length > 0 ? (
        <Row isSpread>
          <Caption>Timetable in Ghana time</Caption>
          <LiveStatus query={timetableQuery} />
        </Row>
      ) : (
        <EmptyState
          icon="train"
          title="No trains listed"
          message="There is no timetable right now. A trotro may get you there."
        >
          <Button
            label="Find a trotro"
            variant="tonal"
            onPress={() => navigation.navigate('Fares')}
          />
        </EmptyState>
      )}
      {schedules.map(({ railLine, trains }) => (
        <LineSchedule
          key={railLine.id}
          railLine={railLine}
          trains={trains}
          now={now}
          onFlagDelay={requestDelayFlag}
        />
      ))}
    </Screen>
  );
}

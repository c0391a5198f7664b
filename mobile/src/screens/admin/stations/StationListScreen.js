import { joinCaption } from '@trofare/common/format.js';
import { searchStations } from '@trofare/common/station-search.js';
import { useMemo } from 'react';
import { useScreenQuery } from '../../../hooks/useScreenQuery';
import { useServices } from '../../../hooks/useServices';
import { createStationsQuery } from '../../../services/api/station.api';
import { STATION_APPEARANCES } from '../../../utils/labels';
import { sortStations } from '../../../utils/station-order';
import { RecordRow } from '../components/RecordRow';
import { SearchListScreen } from '../components/SearchListScreen';

export function StationListScreen({ navigation }) {
  const stationsQuery = useScreenQuery(createStationsQuery(useServices().http));
  const stations = useMemo(() => sortStations(stationsQuery.data, null), [stationsQuery.data]);

  function renderStation(station) {
    const { label, ...appearance } = STATION_APPEARANCES[station.kind];
    return (
      <RecordRow
        {...appearance}
        title={station.name}
        subtitle={joinCaption(label, station.area)}
        badge={station.isMajor && { label: 'Major', tone: 'primary' }}
        onPress={() => navigation.navigate('AdminStationForm', { station })}
      />
    );
  }

  return (
    <SearchListScreen
      title="Stations"
      noun="station"
      formScreenName="AdminStationForm"
      query={stationsQuery}
      items={stations}
      searchItems={searchStations}
      renderItem={renderStation}
    />
  );
}

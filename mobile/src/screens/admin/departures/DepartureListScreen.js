import { groupByKey } from '@trofare/common/collections.js';
import { joinCaption } from '@trofare/common/format.js';
import { useMemo } from 'react';
import { SectionRow } from '../../../components/SectionRow';
import { useNow } from '../../../hooks/useNow';
import { useStations } from '../../../hooks/useStations';
import { useTimetable } from '../../../hooks/useTimetable';
import { DELAYED_BADGE } from '../../../utils/labels';
import { RecordRow } from '../components/RecordRow';
import { SearchListScreen } from '../components/SearchListScreen';
import { flattenSections } from '../../../utils/list-sections';
import { getStationName } from '../../../utils/station-name';
import { filterByWords } from '../../../utils/word-search';
import { hasActiveDelayFlag } from './delay-flag';
import { formatServiceDays } from './service-days';

const ONE_DIGIT_HOUR_PATTERN = /\b\d[:.]/;

/** Returns one row for each departure, line by line. */
function listRows({ railLines, departures, stationsById }) {
  return railLines.flatMap((railLine) =>
    departures
      .filter(({ lineId }) => lineId === railLine.id)
      .map((departure) => ({
        id: departure.id,
        departure,
        title: `${departure.departTime} to ${getStationName(stationsById, departure.toStationId)}`,
        subtitle: joinCaption(
          `From ${getStationName(stationsById, departure.fromStationId)}`,
          formatServiceDays(departure.days),
        ),
        lineName: railLine.name,
      })),
  );
}

function groupRows(rows) {
  const rowsByLineName = groupByKey(rows, ({ lineName }) => lineName);
  return flattenSections(Array.from(rowsByLineName, ([title, items]) => ({ title, items })));
}

function searchRows(groupedRows, searchText) {
  const rows = groupedRows.map(({ item }) => item);
  const getText = ({ title, subtitle, lineName }) => joinCaption(title, subtitle, lineName);
  const paddedText = searchText.replace(ONE_DIGIT_HOUR_PATTERN, '0$&');
  return groupRows(filterByWords(rows, paddedText, getText));
}

export function DepartureListScreen({ navigation }) {
  const now = useNow();
  const { stationsById } = useStations();
  const { timetableQuery, railLines, departures } = useTimetable();
  const rows = useMemo(
    () => groupRows(listRows({ railLines, departures, stationsById })),
    [railLines, departures, stationsById],
  );

  function renderRow({ item: { departure, title, subtitle }, sectionTitle }) {
    return (
      <SectionRow sectionTitle={sectionTitle}>
        <RecordRow
          title={title}
          subtitle={subtitle}
          badge={hasActiveDelayFlag(departure, now) && DELAYED_BADGE}
          onPress={() => navigation.navigate('AdminDepartureForm', { departure })}
        />
      </SectionRow>
    );
  }

  return (
    <SearchListScreen
      title="Departures"
      noun="departure"
      formScreenName="AdminDepartureForm"
      query={timetableQuery}
      items={rows}
      searchItems={searchRows}
      renderItem={renderRow}
    />
  );
}

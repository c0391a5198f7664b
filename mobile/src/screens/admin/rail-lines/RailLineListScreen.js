import { useTimetable } from '../../../hooks/useTimetable';
import { SearchListScreen } from '../components/SearchListScreen';
import { filterByWords } from '../../../utils/word-search';
import { RailLineRow } from './RailLineRow';

function searchRailLines(railLines, searchText) {
  return filterByWords(railLines, searchText, ({ name }) => name);
}

export function RailLineListScreen() {
  const { timetableQuery, railLines } = useTimetable();

  return (
    <SearchListScreen
      title="Train lines"
      noun="line"
      formScreenName="AdminRailLineForm"
      query={timetableQuery}
      items={railLines}
      searchItems={searchRailLines}
      renderItem={(railLine) => <RailLineRow railLine={railLine} />}
    />
  );
}

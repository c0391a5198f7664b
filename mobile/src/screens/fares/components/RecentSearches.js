import { formatRouteLabel } from '@trofare/common/routes.js';
import { ScrollView, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { Chip } from '../../../components/Chip';
import { useStations } from '../../../hooks/useStations';
import { selectPreferences } from '../../../store/preferences.slice';
import { spacing } from '../../../styles/theme';

export function RecentSearches({ onSelect }) {
  const { stationsById } = useStations();
  const searches = useSelector(selectPreferences)
    .recentSearches.map(({ originStationId, destStationId }) => ({
      origin: stationsById.get(originStationId),
      dest: stationsById.get(destStationId),
    }))
    .filter(({ origin, dest }) => origin && dest);
  if (searches.length === 0) return null;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {searches.map(({ origin, dest }) => (
        <Chip
          key={`${origin.id} ${dest.id}`}
          role="button"
          icon="history"
          label={formatRouteLabel(origin, dest)}
          aria-label={`Search again: ${origin.name} to ${dest.name}`}
          onPress={() => onSelect({ origin, dest })}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});

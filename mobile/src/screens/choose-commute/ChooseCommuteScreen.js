import { useState } from 'react';
import { ActivityIndicator } from 'react-native-paper';
import { ListCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { ListScreen } from '../../components/ListScreen';
import { SearchField } from '../../components/SearchField';
import { SuggestRouteButton } from '../../components/SuggestRouteButton';
import { useRouteSearch } from '../../hooks/useRouteSearch';
import { useSavedCommute } from '../../hooks/useSavedCommute';
import { useSignInGuard } from '../../hooks/useSignInGuard';

export function ChooseCommuteScreen({ navigation }) {
  const { query, setQuery, matches } = useRouteSearch();
  const { savedRouteId, isSaving, saveCommute } = useSavedCommute();
  const runSignedIn = useSignInGuard();
  const [selectedRouteId, setSelectedRouteId] = useState(null);

  function selectRoute({ id }) {
    setSelectedRouteId(id);
    runSignedIn('save your commute', () =>
      saveCommute(id, { onSuccess: () => navigation.goBack() }),
    );
  }

  function renderRoute(route) {
    const isSaved = route.id === savedRouteId;
    return (
      <ListCard>
        <ListRow
          title={route.label}
          subtitle={isSaved ? 'Your commute now' : null}
          trailing={
            isSaving && route.id === selectedRouteId ? (
              <ActivityIndicator size={18} />
            ) : (
              <Icon name={isSaved ? 'bookmark' : 'bookmark-outline'} color="primary" />
            )
          }
          onPress={() => selectRoute(route)}
        />
      </ListCard>
    );
  }

  return (
    <ListScreen
      title="My commute"
      subtitle="Pick the route you take in the morning"
      onBack={navigation.goBack}
      headerContent={<SearchField label="Station or route" value={query} onChangeText={setQuery} />}
      items={matches}
      renderItem={renderRoute}
    >
      {matches.length === 0 && (
        <EmptyState
          icon="map-search-outline"
          title="No route found"
          message="Try only the name of the station where you board."
        >
          <SuggestRouteButton />
        </EmptyState>
      )}
    </ListScreen>
  );
}

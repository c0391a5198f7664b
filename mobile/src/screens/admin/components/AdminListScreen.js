import { useNavigation } from '@react-navigation/native';
import { ConnectionNotice } from '../../../components/ConnectionNotice';
import { EmptyState } from '../../../components/EmptyState';
import { ListScreen } from '../../../components/ListScreen';
import { QueryPlaceholder } from '../../../components/QueryPlaceholder';

/** A ListScreen of the `items` of `query`, in every state. `emptyState` holds EmptyState's props. */
export function AdminListScreen({ query, items, emptyState, skeleton, ...listScreenProps }) {
  const navigation = useNavigation();

  return (
    <ListScreen isRefreshable items={items} onBack={() => navigation.goBack()} {...listScreenProps}>
      {query.data ? (
        <ConnectionNotice query={query} />
      ) : (
        <QueryPlaceholder query={query} skeleton={skeleton} />
      )}
      {query.data && items.length === 0 ? <EmptyState {...emptyState} /> : null}
    </ListScreen>
  );
}

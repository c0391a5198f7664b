import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ADD_BUTTON_CLEARANCE, AddButton } from '../../../components/AddButton';
import { ConnectionNotice } from '../../../components/ConnectionNotice';
import { EmptyState } from '../../../components/EmptyState';
import { ListScreen } from '../../../components/ListScreen';
import { QueryPlaceholder } from '../../../components/QueryPlaceholder';

/**
 * A ListScreen of the `items` of `query`, in every state. `emptyState` holds EmptyState's props.
 * `addAction` is `{ label, onPress }` for the floating button.
 */
export function AdminListScreen({
  query,
  items,
  emptyState,
  skeleton,
  addAction,
  ...listScreenProps
}) {
  const navigation = useNavigation();
  const bottomInset = useSafeAreaInsets().bottom;
  const footerHeight = bottomInset + (addAction ? ADD_BUTTON_CLEARANCE : 0);

  return (
    <>
      <ListScreen
        isRefreshable
        items={items}
        listFooter={<View style={{ height: footerHeight }} />}
        onBack={() => navigation.goBack()}
        {...listScreenProps}
      >
        {query.data ? (
          <ConnectionNotice query={query} />
        ) : (
          <QueryPlaceholder query={query} skeleton={skeleton} />
        )}
        {query.data && items.length === 0 ? <EmptyState {...emptyState} /> : null}
      </ListScreen>
      {addAction && <AddButton {...addAction} bottomInset={bottomInset} />}
    </>
  );
}

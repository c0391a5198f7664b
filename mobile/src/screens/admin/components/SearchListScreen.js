import { useNavigation } from '@react-navigation/native';
import { formatCount } from '@trofare/common/format.js';
import { useDeferredValue, useMemo, useState } from 'react';
import { SearchField } from '../../../components/SearchField';
import { AdminListScreen } from './AdminListScreen';

/**
 * A searchable AdminListScreen of records called `noun`, whose "+" opens `formScreenName`.
 * `searchItems(items, searchText)` must be a stable function.
 */
export function SearchListScreen({ noun, items, searchItems, formScreenName, ...listScreenProps }) {
  const navigation = useNavigation();
  const [inputText, setInputText] = useState('');
  const searchText = useDeferredValue(inputText.trim());
  const matches = useMemo(
    () => (searchText ? searchItems(items, searchText) : items),
    [items, searchItems, searchText],
  );
  const countText = formatCount(items.length, noun);

  return (
    <AdminListScreen
      subtitle={searchText ? `${matches.length} of ${countText}` : countText}
      headerContent={
        <SearchField label={`Search ${noun}s`} value={inputText} onChangeText={setInputText} />
      }
      items={matches}
      emptyState={{
        icon: searchText ? 'magnify' : 'playlist-plus',
        title: searchText ? `No ${noun} found` : `No ${noun}s yet`,
        message: searchText ? 'Check the spelling, or tap + to add it.' : 'Tap + to add the first.',
      }}
      addAction={{ label: `Add a ${noun}`, onPress: () => navigation.navigate(formScreenName, {}) }}
      {...listScreenProps}
    />
  );
}

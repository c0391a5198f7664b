import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRooms } from '../hooks/useRooms';
import { spacing } from '../styles/theme';
import { Column } from './Layout';
import { RecycledList } from './RecycledList';
import { ScreenFrame } from './ScreenFrame';

/**
 * A screen whose `children` are followed by a recycled list of `items`, each with an `id`. With
 * `getItemRoom`, the rows on screen receive their socket events. It takes ScreenFrame's props, and
 * passes `listProps` to FlashList.
 */
export function ListScreen({
  items,
  renderItem,
  getItemRoom,
  listFooter,
  listProps,
  children,
  ...frameProps
}) {
  const [visibleIndexes, setVisibleIndexes] = useState([]);
  const visibleItems = visibleIndexes.map((index) => items[index]).filter(Boolean);
  useRooms(getItemRoom ? visibleItems.map(getItemRoom) : []);

  // Scrolling changes `visibleIndexes`, and a new function would render every row again.
  const renderRow = useCallback(
    ({ item }) => <View style={styles.item}>{renderItem(item)}</View>,
    [renderItem],
  );

  function handleViewableItemsChanged({ viewableItems }) {
    if (getItemRoom) setVisibleIndexes(viewableItems.map(({ index }) => index));
  }

  return (
    <ScreenFrame
      {...frameProps}
      renderScrollView={(header, scrollProps) => (
        <RecycledList
          {...scrollProps}
          data={items}
          keyExtractor={({ id }) => id}
          renderItem={renderRow}
          onViewableItemsChanged={handleViewableItemsChanged}
          maintainVisibleContentPosition={{ disabled: true }}
          ListHeaderComponent={
            <>
              {header}
              <Column gap="md" style={styles.children}>
                {children}
                {/* Adds a gap under the children only when one of them renders. */}
                <View />
              </Column>
            </>
          }
          ListFooterComponent={<View style={styles.item}>{listFooter}</View>}
          {...listProps}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  children: { paddingHorizontal: spacing.lg },
  item: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});

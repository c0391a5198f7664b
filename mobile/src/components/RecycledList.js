import { FlashList } from '@shopify/flash-list';
import { createContext, use, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';

const ListRefContext = createContext(null);

function ListCell({ index, onLayout, ...props }) {
  const listRef = use(ListRefContext);

  function handleLayout(event) {
    if (listRef.current?.getLayout(index)) onLayout(event);
  }

  return <View {...props} onLayout={handleLayout} />;
}

/**
 * A FlashList whose data can shrink. FlashList throws when a removed row is still in its recycle pool
 * (https://github.com/Shopify/flash-list/issues/2440) or reports its layout late
 * (https://github.com/Shopify/flash-list/issues/2291).
 */
export function RecycledList({ ref, ...props }) {
  const listRef = useRef(null);
  useImperativeHandle(ref, () => listRef.current);

  return (
    <ListRefContext value={listRef}>
      <FlashList
        {...props}
        ref={listRef}
        maxItemsInRecyclePool={0}
        CellRendererComponent={ListCell}
      />
    </ListRefContext>
  );
}

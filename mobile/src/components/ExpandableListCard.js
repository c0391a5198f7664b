import { useState } from 'react';
import { Button } from './Button';
import { ListCard } from './Card';

/**
 * Shows the first `collapsedCount` of `items` until the user asks for the rest. `hiddenItemsText`
 * follows their count on the button: "8 more today".
 */
export function ExpandableListCard({ items, renderItem, collapsedCount, hiddenItemsText }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const hiddenCount = items.length - collapsedCount;
  const visibleItems = isExpanded ? items : items.slice(0, collapsedCount);

  return (
    <ListCard>
      {visibleItems.map(renderItem)}
      {hiddenCount > 0 && (
        <Button
          variant="text"
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          label={isExpanded ? 'Show fewer' : `${hiddenCount} ${hiddenItemsText}`}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </ListCard>
  );
}

import { useSelector } from 'react-redux';
import { selectUserEntries } from '../store/outbox.slice';

/**
 * Returns the user's unsent entries of `kind`, newest first. An entry whose reply was lost can
 * already be among `publishedItems`, and is then left out.
 */
export function useOutboxEntries(kind, publishedItems = []) {
  return useSelector(selectUserEntries)
    .filter((entry) => entry.kind === kind && !publishedItems.some(({ id }) => id === entry.id))
    .reverse();
}

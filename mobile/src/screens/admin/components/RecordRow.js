import { Badge } from '../../../components/Badge';
import { ListCard } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';

/** A card with one ListRow. `badge` holds Badge's props, or is falsy. */
export function RecordRow({ badge, ...rowProps }) {
  return (
    <ListCard>
      <ListRow value={badge && <Badge {...badge} />} spokenValue={badge?.label} {...rowProps} />
    </ListCard>
  );
}

import { Badge } from '../../../components/Badge';

export function DelayedBadge() {
  return <Badge tone="danger" label="Delayed" />;
}

export function UnconfirmedBadge() {
  return <Badge icon="help-circle-outline" label="Unconfirmed" />;
}

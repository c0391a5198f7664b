import { ACCOUNT_FEATURE } from './account';
import { ADMIN_FEATURE } from './admin';
import { ALERTS_FEATURE } from './alerts';
import { FARES_FEATURE } from './fares';
import { FEED_FEATURE } from './feed';
import { TRANSIT_FEATURE } from './transit';

// In tab order.
const FEATURES = [
  FARES_FEATURE,
  TRANSIT_FEATURE,
  FEED_FEATURE,
  ACCOUNT_FEATURE,
  ALERTS_FEATURE,
  ADMIN_FEATURE,
];

/**
 * Returns every feature's `[name, component]` pairs of one group: `tabs`, `screens`, `adminScreens`,
 * `sheets`, or `observers`, which take no space and stay mounted after onboarding.
 */
export function listFeatureEntries(groupName) {
  return FEATURES.flatMap((feature) => Object.entries(feature[groupName] ?? {}));
}

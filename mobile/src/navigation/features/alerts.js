export const ALERTS_FEATURE = {};

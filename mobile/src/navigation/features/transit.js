export const TRANSIT_FEATURE = {};

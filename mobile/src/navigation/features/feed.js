export const FEED_FEATURE = {};

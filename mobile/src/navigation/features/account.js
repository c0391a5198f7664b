export const ACCOUNT_FEATURE = {};

export const ADMIN_FEATURE = {};

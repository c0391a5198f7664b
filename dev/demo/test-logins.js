export const TEST_LOGINS = { commuter: 'rider@trofare.test', admin: 'admin@trofare.test' };

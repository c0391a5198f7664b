import { getProfileKey } from '../query-keys';

export function createProfileQuery(http, userId) {
  return {
    queryKey: getProfileKey(userId),
    queryFn: async () => (await http.get('/me')).data.user,
    enabled: userId !== null,
  };
}

export async function updateProfile(http, changes) {
  return (await http.patch('/me', changes)).data.user;
}

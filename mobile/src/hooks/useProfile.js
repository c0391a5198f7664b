import { useSelector } from 'react-redux';
import { createProfileQuery, updateProfile } from '../services/api/profile.api';
import { getProfileKey } from '../services/query-keys';
import { selectUserId } from '../store/session.slice';
import { useScreenQuery } from './useScreenQuery';
import { useServices } from './useServices';

/** `user` is undefined for a guest, and until a signed-in user's profile has loaded once. */
export function useProfile() {
  const { http, queryClient } = useServices();
  const userId = useSelector(selectUserId);
  const profileQuery = useScreenQuery(createProfileQuery(http, userId));

  async function saveProfile(changes) {
    const user = await updateProfile(http, changes);
    // A read that began before the change must not overwrite it.
    await queryClient.cancelQueries({ queryKey: getProfileKey(user.id) });
    queryClient.setQueryData(getProfileKey(user.id), user);
    return user;
  }

  return { profileQuery, user: profileQuery.data, isSignedIn: userId !== null, saveProfile };
}

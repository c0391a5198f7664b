import { useNavigation } from '@react-navigation/native';
import { useServices } from './useServices';
import { useToast } from './useToast';

/** Returns `signOutLocally(toast)`, which ends the session on this phone and opens a guest's Me. */
export function useLocalSignOut() {
  const navigation = useNavigation();
  const { session } = useServices();
  const { showToast } = useToast();

  return async function signOutLocally(toast) {
    await session.endSession();
    // A reset remounts the tabs, so the next user finds no trip or search text in them.
    navigation.reset({ routes: [{ name: 'Tabs', params: { screen: 'Me' } }] });
    showToast(toast);
  };
}

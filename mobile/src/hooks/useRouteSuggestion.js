import { useNavigation } from '@react-navigation/native';
import { useSignInGuard } from './useSignInGuard';

/**
 * Returns a function that opens the route suggestion form with `{ origin, dest }`. Each is a station,
 * `{ name }` for a station that is missing, or undefined.
 */
export function useRouteSuggestion() {
  const navigation = useNavigation();
  const runSignedIn = useSignInGuard();
  return (terminals) =>
    runSignedIn('suggest a route', () => navigation.navigate('SuggestRoute', terminals));
}

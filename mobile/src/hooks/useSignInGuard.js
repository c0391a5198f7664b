import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useStore } from 'react-redux';
import { selectUserId } from '../store/session.slice';

/**
 * Returns `runSignedIn(purpose, runAction)`. For a guest it opens sign-in, and runs the action when
 * the screen returns with a session. `purpose` completes "Sign in to …". Call it from a component
 * that stays mounted meanwhile, not from a list row.
 */
export function useSignInGuard() {
  const navigation = useNavigation();
  const store = useStore();
  const deferredActionRef = useRef(null);

  useFocusEffect(
    useCallback(() => {
      const runDeferredAction = deferredActionRef.current;
      deferredActionRef.current = null;
      if (selectUserId(store.getState())) runDeferredAction?.();
    }, [store]),
  );

  return function runSignedIn(purpose, runAction) {
    if (selectUserId(store.getState())) {
      runAction();
    } else {
      deferredActionRef.current = runAction;
      navigation.navigate('SignIn', { purpose });
    }
  };
}

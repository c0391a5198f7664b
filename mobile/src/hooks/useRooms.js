import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from './useServices';

/** Receives the socket events of `rooms` while the screen is visible. */
export function useRooms(rooms) {
  const { socketClient } = useServices();
  // A string compares by value, so a new array of the same rooms keeps the subscription.
  const serializedRooms = JSON.stringify(rooms);

  useFocusEffect(
    useCallback(
      () => socketClient.subscribeToRooms(JSON.parse(serializedRooms)),
      [socketClient, serializedRooms],
    ),
  );
}

import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns `openAlert(alert)`, which opens the alert's route or station. */
export function useAlertNavigation() {
  const navigation = useNavigation();

  return useCallback(
    ({ data: { routeId, stationId } }) => {
      if (routeId) navigation.navigate('RouteDetail', { routeId });
      else navigation.navigate('StationDetail', { stationId });
    },
    [navigation],
  );
}

import { formatDistance } from '@trofare/common/format.js';
import { findNearestStations } from '@trofare/common/geo.js';
import { useWatch } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { Column } from '../../../components/Layout';
import { Caption } from '../../../components/Text';
import { TextField } from '../../../components/TextField';
import { usePosition } from '../../../hooks/usePosition';
import { useStations } from '../../../hooks/useStations';
import { useToast } from '../../../hooks/useToast';
import { formatCoordinates, parseCoordinates } from '../parsers/coordinates';

const ERROR_MESSAGES = {
  unreadable: 'Enter two numbers, like 5.6785, -0.1716',
  link_without_position: 'This link has no coordinates. Open it, and copy them from the map',
  outside_ghana: 'That place is outside Ghana',
};

const NO_POSITION_TOAST = {
  isError: true,
  title: 'Could not find you in Ghana',
  message: 'Check that location is on, or paste the coordinates.',
};

/** The distance exposes a missing minus sign, which still gives a position inside Ghana's bounds. */
function describePosition(position, stations) {
  const [nearest] = position ? findNearestStations(stations, position, 1) : [];
  if (!nearest) return 'Paste them, or a link, from a map app.';
  return `${formatDistance(nearest.distanceMeters)} from ${nearest.station.name}, the nearest station`;
}

export function CoordinatesField({ form, name, stationId }) {
  const { showToast } = useToast();
  const { refreshPosition, isLocating, permission } = usePosition();
  const otherStations = useStations().stations.filter(({ id }) => id !== stationId);
  const { position } = parseCoordinates(useWatch({ control: form.control, name }));
  const isPermitted = permission.status === 'granted';

  async function fillDevicePosition() {
    const devicePosition = await refreshPosition();
    if (devicePosition) {
      form.setValue(name, formatCoordinates(devicePosition), {
        shouldDirty: true,
        shouldValidate: true,
      });
    } else {
      showToast(NO_POSITION_TOAST);
    }
  }

  return (
    <>
      <Column gap="sm">
        <TextField
          control={form.control}
          name={name}
          label="Coordinates"
          icon="map-marker-outline"
          placeholder="5.6785, -0.1716"
          keyboardType="numbers-and-punctuation"
          autoCapitalize="none"
          autoCorrect={false}
          validate={(text) => ERROR_MESSAGES[parseCoordinates(text).errorCode] ?? true}
        />
        <Caption>{describePosition(position, otherStations)}</Caption>
      </Column>
      <Button
        icon="crosshairs-gps"
        label={isPermitted ? 'Use my location' : 'Allow location'}
        variant="tonal"
        isLoading={isLocating}
        onPress={isPermitted ? fillDevicePosition : permission.requestPermission}
      />
    </>
  );
}

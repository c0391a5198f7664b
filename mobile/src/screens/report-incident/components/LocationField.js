import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { Column, Row } from '../../../components/Layout';
import { Notice } from '../../../components/Notice';
import { PickerField } from '../../../components/PickerField';
import { StationPicker } from '../../../components/StationPicker';
import { Caption } from '../../../components/Text';
import { useStations } from '../../../hooks/useStations';
import { describeIncidentLocation, lowerInitial } from '../../../utils/descriptions';

function PositionButton(props) {
  return (
    <Row>
      <Button variant="text" icon="crosshairs-gps" {...props} />
    </Row>
  );
}

/** Offers the device's position, or says why there is none. */
function PositionStatus({ position, isLocating, permission, hasStation, onUsePosition }) {
  if (permission.status !== 'granted') {
    const label = permission.status === 'blocked' ? 'Location settings' : 'Allow location';
    return <PositionButton label={label} onPress={permission.requestPermission} />;
  }
  if (hasStation) {
    return position && <PositionButton label="Use my location" onPress={onUsePosition} />;
  }
  if (position) return <Caption>Shared to about 100 m, never your exact spot.</Caption>;
  if (isLocating) return <Caption>Finding your location… You can choose a station now.</Caption>;
  return <Caption>We could not find your location in Ghana.</Caption>;
}

/** Sets the form's `stationId`. While that is null, the incident is at `position`. */
export function LocationField({ control, position, isLocating, permission }) {
  const { stations } = useStations();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const {
    field: { value: stationId, onChange },
    fieldState: { error },
  } = useController({
    control,
    name: 'stationId',
    rules: { validate: (value) => Boolean(value ?? position) || 'Choose the nearest station' },
  });

  function describeLocation() {
    if (stationId) return describeIncidentLocation({ stationId }, stations);
    return position && `My location, ${lowerInitial(describeIncidentLocation(position, stations))}`;
  }

  return (
    <Column gap="xs">
      <PickerField
        label="Where is it?"
        icon="map-marker-outline"
        valueText={describeLocation()}
        placeholder="Choose a station"
        errorMessage={position ? undefined : error?.message}
        onPress={() => setIsPickerOpen(true)}
      />
      <PositionStatus
        position={position}
        isLocating={isLocating}
        permission={permission}
        hasStation={stationId !== null}
        onUsePosition={() => onChange(null)}
      />
      {isPickerOpen && (
        <StationPicker
          title="Nearest station"
          stations={stations}
          onSelect={({ id }) => onChange(id)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Column>
  );
}

export function ReadOnlyLocation({ incident }) {
  const { stations } = useStations();
  return (
    <Notice
      tone="neutral"
      icon="map-marker-outline"
      title={describeIncidentLocation(incident, stations)}
      message="Wrong place? Delete this report and send a new one."
    />
  );
}

import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Column, Row } from '../../../components/Layout';
import { StationPicker } from '../../../components/StationPicker';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useRouteSuggestion } from '../../../hooks/useRouteSuggestion';
import { useStationsOfKind } from '../../../hooks/useStationsOfKind';
import { createStylesHook, radius, spacing } from '../../../styles/theme';
import { joinSpokenLabel } from '../../../utils/descriptions';

const PROMPTS = { origin: 'From which station?', dest: 'Where to?' };
const MARKER_WIDTH = 30;

/** The slot's circle, with its half of the line to the other slot's circle. */
function SlotMarker({ isOrigin }) {
  const styles = useStyles();

  return (
    <Column align="center" gap="xs" style={styles.marker}>
      <View style={[styles.connector, !isOrigin && styles.connected]} />
      <Icon name={isOrigin ? 'circle-outline' : 'circle'} size={14} color="primary" />
      <View style={[styles.connector, isOrigin && styles.connected]} />
    </Column>
  );
}

function StationSlot({ slotName, station, onPress, onClear }) {
  const styles = useStyles();
  const prompt = PROMPTS[slotName];
  return (
    <Row gap="none">
      <SlotMarker isOrigin={slotName === 'origin'} />
      <Touchable
        aria-label={joinSpokenLabel(prompt, station?.name)}
        onPress={onPress}
        style={styles.slot}
      >
        <Text variant={station ? 'bodyStrong' : 'input'} color={station ? 'text' : 'textSecondary'}>
          {station?.name ?? prompt}
        </Text>
      </Touchable>
      {station && <IconButton icon="close" label={`Clear ${station.name}`} onPress={onClear} />}
    </Row>
  );
}

export function TripSearchCard({ origin, dest, onChange }) {
  const styles = useStyles();
  const trotroStations = useStationsOfKind('trotro');
  const openSuggestion = useRouteSuggestion();
  const [openSlotName, setOpenSlotName] = useState(null);
  const search = { origin, dest };

  function renderSlot(slotName) {
    return (
      <StationSlot
        slotName={slotName}
        station={search[slotName]}
        onPress={() => setOpenSlotName(slotName)}
        onClear={() => onChange({ ...search, [slotName]: undefined })}
      />
    );
  }

  function suggestMissingStation(name) {
    setOpenSlotName(null);
    openSuggestion({ ...search, [openSlotName]: { name } });
  }

  return (
    <Row gap="sm" style={styles.card}>
      <Column isFlexible>
        {renderSlot('origin')}
        <View style={styles.divider} />
        {renderSlot('dest')}
      </Column>
      <IconButton
        icon="swap-vertical"
        label="Swap stations"
        variant="tonal"
        onPress={() => onChange({ origin: dest, dest: origin })}
      />
      {openSlotName && (
        <StationPicker
          title={PROMPTS[openSlotName]}
          stations={trotroStations}
          onSelect={(station) => onChange({ ...search, [openSlotName]: station })}
          onClose={() => setOpenSlotName(null)}
          renderEmptyAction={(query) => (
            <Button
              label="Suggest a route"
              variant="tonal"
              onPress={() => suggestMissingStation(query)}
            />
          )}
        />
      )}
    </Row>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { paddingHorizontal: spacing.md, borderRadius: radius.card, backgroundColor: colors.card },
  marker: { width: MARKER_WIDTH, alignSelf: 'stretch', paddingRight: spacing.sm },
  connector: { flex: 1, width: 2 },
  connected: { backgroundColor: colors.inputBorder },
  divider: { height: 1, marginTop: -1, marginLeft: MARKER_WIDTH, backgroundColor: colors.border },
  slot: { flex: 1, paddingVertical: spacing.sm },
}));

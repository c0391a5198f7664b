import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Chip } from '../../../components/Chip';
import { Field } from '../../../components/Field';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Layout';
import { StationPicker } from '../../../components/StationPicker';
import { Text } from '../../../components/Text';
import { TAG_ICONS, usePostTags } from '../../../hooks/usePostTags';
import { useStations } from '../../../hooks/useStations';
import { createStylesHook, radius, spacing } from '../../../styles/theme';
import { RoutePicker } from './RoutePicker';

const NO_TAG_IDS = { stationId: null, routeId: null };
const TAG_KIND_LABELS = { station: 'Station', route: 'Route' };

function SelectedTag({ tag, isDisabled, onRemove }) {
  const styles = useStyles();
  return (
    <Row gap="sm" style={styles.selectedTag}>
      <Icon name={tag.icon} size={20} color="primary" />
      <Text variant="label" color="primary" style={styles.selectedLabel}>
        {tag.label}
      </Text>
      <IconButton icon="close" label="Remove tag" disabled={isDisabled} onPress={onRemove} />
    </Row>
  );
}

export function TagField({ control, isDisabled }) {
  const { stations } = useStations();
  const findTag = usePostTags();
  const { value: tagIds, onChange } = useController({ control, name: 'tagIds' }).field;
  const [pickerKind, setPickerKind] = useState(null);
  const closePicker = () => setPickerKind(null);
  const tag = findTag(tagIds);

  return (
    <>
      <Field label="Where? (optional)">
        {tag ? (
          <SelectedTag tag={tag} isDisabled={isDisabled} onRemove={() => onChange(NO_TAG_IDS)} />
        ) : (
          <Row gap="sm" isWrapped>
            {Object.entries(TAG_KIND_LABELS).map(([kind, label]) => (
              <Chip
                key={kind}
                role="button"
                icon={TAG_ICONS[kind]}
                label={label}
                aria-label={`Tag a ${kind}`}
                isFlexible
                disabled={isDisabled}
                onPress={() => setPickerKind(kind)}
              />
            ))}
          </Row>
        )}
      </Field>
      {pickerKind === 'station' && (
        <StationPicker
          title="Tag a station"
          stations={stations}
          onSelect={({ id }) => onChange({ ...NO_TAG_IDS, stationId: id })}
          onClose={closePicker}
        />
      )}
      {pickerKind === 'route' && (
        <RoutePicker
          title="Tag a route"
          onSelect={({ id }) => onChange({ ...NO_TAG_IDS, routeId: id })}
          onClose={closePicker}
        />
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  selectedTag: {
    paddingLeft: spacing.lg,
    borderRadius: radius.sheet,
    backgroundColor: colors.tones.primary.tint,
  },
  selectedLabel: { flex: 1, paddingVertical: spacing.sm },
}));

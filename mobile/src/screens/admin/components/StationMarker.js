import { View } from 'react-native';
import { IconCircle } from '../../../components/IconCircle';
import { Text } from '../../../components/Text';
import { createStylesHook, spacing } from '../../../styles/theme';

/** A ListRow's numbered circle, joined by a line to those of the rows above and below. */
export function StationMarker({ index, stationCount }) {
  const styles = useStyles();

  return (
    <View style={styles.marker}>
      <View style={[styles.connector, index > 0 && styles.connected]} />
      <IconCircle size={32}>
        <Text variant="label" tone="primary" allowFontScaling={false}>
          {index + 1}
        </Text>
      </IconCircle>
      <View style={[styles.connector, index < stationCount - 1 && styles.connected]} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  // The negative margin extends the line through the row's padding.
  marker: { alignSelf: 'stretch', alignItems: 'center', marginVertical: -spacing.md },
  connector: { flex: 1, width: 2 },
  connected: { backgroundColor: colors.inputBorder },
}));

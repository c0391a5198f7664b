import { StyleSheet, View } from 'react-native';
import { radius, useTheme } from '../styles/theme';
import { Caption } from './Text';

const DOT_SIZE = 2.5;
const DOT_MARGIN = 4.25;
const SEPARATOR_WIDTH = DOT_SIZE + 2 * DOT_MARGIN;

/**
 * A full-width Caption for the result of `joinCaption`, which wraps between its parts. A dot leads
 * each part, and the dot that starts a line is clipped, so no line starts or ends with one.
 */
export function JoinedCaption({ text, color = 'textSecondary' }) {
  const backgroundColor = useTheme().colors[color];
  const parts = text.split(' · ');
  if (parts.length === 1) return <Caption color={color}>{text}</Caption>;

  return (
    <View style={styles.clip}>
      <View style={styles.lines}>
        {parts.map((part, index) => (
          <View key={index} style={styles.part}>
            <View style={[styles.dot, { backgroundColor }]} />
            <Caption color={color}>{part}</Caption>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  lines: { flexDirection: 'row', flexWrap: 'wrap', marginLeft: -SEPARATOR_WIDTH },
  part: { flexDirection: 'row', alignItems: 'center', flexShrink: 1 },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginHorizontal: DOT_MARGIN,
    borderRadius: radius.pill,
  },
});

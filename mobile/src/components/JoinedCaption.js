import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from '../styles/theme';
import { Caption } from './Text';

const DOT_SIZE = 2;
const DOT_MARGIN = 4.5;

/**
 * A full-width Caption for the result of `joinCaption`, which wraps between its parts. A dot leads
 * each part, and the dot that starts a line is clipped, so no line starts or ends with one.
 */
export function JoinedCaption({ text, color = 'textSecondary' }) {
  const backgroundColor = useTheme().colors[color];
  const { fontScale } = useWindowDimensions();
  const parts = text.split(' · ');
  if (parts.length === 1) return <Caption color={color}>{text}</Caption>;

  const size = DOT_SIZE * fontScale;
  const marginHorizontal = DOT_MARGIN * fontScale;
  const dotStyle = {
    width: size,
    height: size,
    borderRadius: size,
    marginHorizontal,
    backgroundColor,
  };

  return (
    <View style={styles.clip}>
      <View style={[styles.lines, { marginLeft: -(size + 2 * marginHorizontal) }]}>
        {parts.map((part, index) => (
          <View key={index} style={styles.part}>
            <View style={dotStyle} />
            <Caption color={color}>{part}</Caption>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden' },
  lines: { flexDirection: 'row', flexWrap: 'wrap' },
  part: { flexDirection: 'row', alignItems: 'center', flexShrink: 1 },
});

import { StyleSheet, View } from 'react-native';
import { useLargeText } from '../hooks/useLargeText';
import { spacing, useTheme } from '../styles/theme';

/** `isSpread` pushes the children apart, and lets them wrap when large text no longer fits. */
export function Row({ gap = 'md', isSpread, isWrapped, style, ...props }) {
  return (
    <View
      style={[
        styles.row,
        { columnGap: spacing[gap] },
        isSpread && styles.spread,
        isWrapped && styles.wrapped,
        style,
      ]}
      {...props}
    />
  );
}

/** `isFlexible` takes the remaining width of a Row. */
export function Column({ gap = 'none', align, isFlexible, style, ...props }) {
  return (
    <View
      style={[{ rowGap: spacing[gap], alignItems: align }, isFlexible && styles.flexible, style]}
      {...props}
    />
  );
}

/** Puts `value` to the right of `children`, or under them when the system's font size is large. */
export function ValueRow({ value, isFlexible, children }) {
  const isLargeText = useLargeText();
  if (isLargeText) {
    return (
      <Column gap="xs" isFlexible={isFlexible}>
        <Column>{children}</Column>
        <Column align="flex-start">{value}</Column>
      </Column>
    );
  }
  return (
    <Row gap="sm" style={isFlexible && styles.flexible}>
      <Column isFlexible>{children}</Column>
      <Column align="flex-end" style={styles.value}>
        {value}
      </Column>
    </Row>
  );
}

export function Divider() {
  const { colors } = useTheme();
  return <View style={[styles.divider, { backgroundColor: colors.border }]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between', flexWrap: 'wrap', rowGap: spacing.xs },
  wrapped: { flexWrap: 'wrap', rowGap: spacing.sm },
  flexible: { flex: 1 },
  value: { rowGap: 2 },
  divider: { height: 1 },
});

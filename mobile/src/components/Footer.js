import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook, spacing } from '../styles/theme';

/** Holds a screen's main buttons above the home indicator. */
export function Footer({ hasBorder, children }) {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.md;
  return (
    <View style={[styles.footer, hasBorder && styles.border, { paddingBottom }]}>{children}</View>
  );
}

const useStyles = createStylesHook((colors) => ({
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.card,
  },
  border: { borderTopWidth: 1, borderTopColor: colors.border },
}));

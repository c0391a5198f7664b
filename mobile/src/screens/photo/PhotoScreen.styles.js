import { createStylesHook, spacing } from '../../styles/theme';

export const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.ink },
  topBar: { paddingVertical: spacing.xs, paddingLeft: spacing.xs, paddingRight: spacing.lg },
  bottomBar: { padding: spacing.lg },
}));

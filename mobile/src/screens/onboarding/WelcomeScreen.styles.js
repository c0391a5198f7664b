import { createStylesHook, spacing } from '../../styles/theme';

export const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.card },
  content: { flexGrow: 1 },
  hero: {
    flexGrow: 1,
    justifyContent: 'space-between',
    overflow: 'hidden',
    backgroundColor: colors.header,
  },
  headline: { gap: spacing.md, padding: spacing.lg },
  illustration: { alignItems: 'center' },
  benefits: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  compactBenefits: { paddingVertical: 0 },
}));

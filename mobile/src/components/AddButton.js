import { createStylesHook, radius, shadows, spacing } from '../styles/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const BUTTON_SIZE = 56;

/** The space that a list leaves under its last row, so that the button never covers that row. */
export const ADD_BUTTON_CLEARANCE = BUTTON_SIZE + spacing.lg;

/** The floating "+", drawn above the safe area's `bottomInset`. */
export function AddButton({ label, bottomInset, onPress }) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.button, { bottom: bottomInset + spacing.lg }]}
    >
      <Icon name="plus" size={28} color="onPrimary" />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    ...shadows.floating,
    position: 'absolute',
    right: spacing.lg,
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}));

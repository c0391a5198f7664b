import { useServices } from '../hooks/useServices';
import { createStylesHook, radius, spacing } from '../styles/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** One choice among several. `isFlexible` shares a Row's width with its siblings. */
export function Chip({ label, icon, role = 'radio', isSelected, isFlexible, onPress, ...props }) {
  const styles = useStyles();
  const { haptics } = useServices().device;
  const color = isSelected ? 'primary' : 'text';

  function handlePress() {
    haptics.playSelection();
    onPress();
  }

  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={isSelected}
      onPress={handlePress}
      style={[styles.chip, isSelected && styles.selected, isFlexible && styles.flexible]}
      {...props}
    >
      {icon ? <Icon name={icon} size={20} color={color} /> : null}
      <Text variant="label" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.tones.primary.tint },
  flexible: { flexGrow: 1, paddingHorizontal: spacing.sm },
}));

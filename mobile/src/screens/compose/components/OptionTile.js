import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createStylesHook, radius, spacing } from '../../../styles/theme';

export function OptionTile({ icon, label, ...props }) {
  return (
    <Touchable aria-label={label} style={useStyles().tile} {...props}>
      <Icon name={icon} size={28} color="primary" />
      <Text variant="label" color="primary" align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.lg,
    borderRadius: radius.control,
    backgroundColor: colors.tones.primary.tint,
  },
}));

import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { radius, sizes, spacing, useTheme } from '../styles/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

function getVariants({ primary, border, tones }) {
  return {
    primary: { color: 'onPrimary', style: { backgroundColor: primary } },
    tonal: { color: 'primary', style: { backgroundColor: tones.primary.tint } },
    danger: { color: 'danger', style: { backgroundColor: tones.danger.tint } },
    outline: { color: 'primary', style: [styles.outline, { borderColor: border }] },
    text: { color: 'primary', style: styles.text },
  };
}

export function Button({ label, icon, variant = 'primary', isLoading = false, style, ...props }) {
  const { colors } = useTheme();
  const { color, style: variantStyle } = getVariants(colors)[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isLoading}
      style={[styles.button, variantStyle, style]}
      {...props}
    >
      {isLoading && <ActivityIndicator size={18} color={colors[color]} />}
      {!isLoading && icon ? <Icon name={icon} size={20} color={color} /> : null}
      <Text variant="label" color={color} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  outline: { minHeight: sizes.touchTarget, borderWidth: 1, borderRadius: radius.pill },
  text: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.xs },
});

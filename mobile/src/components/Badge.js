import { StyleSheet, View } from 'react-native';
import { radius, spacing, useTheme } from '../styles/theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** `children` is drawn before the label, where `icon` would be. */
export function Badge({ label, tone = 'neutral', icon, children }) {
  const backgroundColor = useTheme().colors.tones[tone].tint;
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      {icon ? <Icon name={icon} size={15} tone={tone} /> : children}
      <Text variant="captionStrong" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.control,
  },
});

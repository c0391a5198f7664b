import { StyleSheet, View } from 'react-native';
import { radius, sizes, useTheme } from '../styles/theme';
import { Icon } from './Icon';

/** A tinted circle around the icon `name`, or around `children`. */
export function IconCircle({ name, tone = 'primary', size = sizes.iconCircle, children }) {
  const backgroundColor = useTheme().colors.tones[tone].tint;
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      {children ?? <Icon name={name} size={size * 0.55} tone={tone} />}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
});

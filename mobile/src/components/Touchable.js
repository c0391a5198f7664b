import { Pressable, StyleSheet } from 'react-native';
import { sizes } from '../styles/theme';

/** The base of every control: a role, a thumb-sized target and a pressed state. */
export function Touchable({ role = 'button', style, ...props }) {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
  pressed: { opacity: 0.65 },
});

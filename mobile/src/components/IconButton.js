import { StyleSheet } from 'react-native';
import { radius, useTheme } from '../styles/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

function getVariants({ tones, headerControl }) {
  return {
    plain: { color: 'textSecondary' },
    tonal: { color: 'primary', backgroundColor: tones.primary.tint },
    neutral: { color: 'textSecondary', backgroundColor: tones.neutral.tint },
    header: { color: 'onHeader' },
    headerFilled: { color: 'onHeader', backgroundColor: headerControl },
  };
}

export function IconButton({ icon, label, variant = 'plain', style, ...props }) {
  const { color, backgroundColor } = getVariants(useTheme().colors)[variant];
  return (
    <Touchable aria-label={label} style={[styles.button, { backgroundColor }, style]} {...props}>
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center', borderRadius: radius.pill } });

import { Text as NativeText } from 'react-native';
import { typography, useTheme } from '../styles/theme';

// Text that is already large grows less with the system's font size, as Android 14 does.
const MAX_SCALED_FONT_SIZE = 36;
const MIN_SCALE_LIMIT = 1.2;

/** `color` names a theme colour. `tone` names a tone instead, for text on that tone's tint. */
export function Text({ variant = 'body', color = 'text', tone, align, style, ...props }) {
  const { colors } = useTheme();
  const variantStyle = typography[variant];
  const textColor = tone ? colors.tones[tone].text : colors[color];

  return (
    <NativeText
      maxFontSizeMultiplier={Math.max(
        MIN_SCALE_LIMIT,
        MAX_SCALED_FONT_SIZE / variantStyle.fontSize,
      )}
      style={[variantStyle, { color: textColor, textAlign: align, flexShrink: 1 }, style]}
      {...props}
    />
  );
}

export function Caption(props) {
  return <Text variant="caption" color="textSecondary" {...props} />;
}

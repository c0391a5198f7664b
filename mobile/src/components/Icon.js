import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useTheme } from '../styles/theme';

export const ICON_FONT = MaterialCommunityIcons.font;

/** Decorative: the control around it carries the label. `color` and `tone` work as in Text. */
export function Icon({ name, size = 22, color = 'textSecondary', tone }) {
  const { colors } = useTheme();
  const iconColor = tone ? colors.tones[tone].text : colors[color];
  return <MaterialCommunityIcons aria-hidden name={name} size={size} color={iconColor} />;
}

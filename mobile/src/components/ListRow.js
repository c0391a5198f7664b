import { StyleSheet, View } from 'react-native';
import { spacing } from '../styles/theme';
import { joinSpokenLabel } from '../utils/descriptions';
import { Icon } from './Icon';
import { IconCircle } from './IconCircle';
import { JoinedCaption } from './JoinedCaption';
import { ValueRow } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * A row that is read as one sentence: its title, its subtitle, then `spokenValue`, which should say
 * what `value` shows. It starts with `icon` in a circle of `tone`, or with `leading`. It ends with
 * `trailing`, which defaults to a chevron on a pressable row without a value.
 */
export function ListRow({
  icon,
  tone,
  leading,
  title,
  titleColor,
  subtitle,
  value,
  spokenValue,
  trailing,
  onPress,
}) {
  const Container = onPress ? Touchable : View;
  const defaultTrailing = onPress && !value && <Icon name="chevron-right" />;

  return (
    <Container
      accessible
      aria-label={joinSpokenLabel(title, subtitle, spokenValue)}
      onPress={onPress}
      style={styles.row}
    >
      {icon ? <IconCircle name={icon} tone={tone} /> : leading}
      <ValueRow isFlexible value={value}>
        <Text variant="bodyStrong" color={titleColor}>
          {title}
        </Text>
        {subtitle ? <JoinedCaption text={subtitle} /> : null}
      </ValueRow>
      {trailing === undefined ? defaultTrailing : trailing}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
});

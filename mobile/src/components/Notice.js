import { StyleSheet } from 'react-native';
import { radius, spacing, useTheme } from '../styles/theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A tinted strip. `action` is `{ label, onPress }`. */
export function Notice({ tone = 'warning', icon, title, message, action, onDismiss }) {
  const backgroundColor = useTheme().colors.tones[tone].tint;

  return (
    <Row gap="sm" style={[styles.notice, { backgroundColor }]}>
      <Icon name={icon} size={20} tone={tone} />
      <Column accessible isFlexible style={styles.text}>
        <Text variant="captionStrong" tone={tone}>
          {title}
        </Text>
        {message ? (
          <Text variant="caption" tone={tone}>
            {message}
          </Text>
        ) : null}
      </Column>
      {action && (
        <Touchable aria-label={action.label} onPress={action.onPress} style={styles.action}>
          <Text variant="captionStrong" tone={tone} align="right" style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
      {onDismiss && (
        <IconButton
          icon="close"
          label={`Dismiss: ${title}`}
          onPress={onDismiss}
          style={styles.dismiss}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.md, borderRadius: radius.control },
  text: { paddingVertical: spacing.md },
  action: { maxWidth: '35%' },
  actionLabel: { textDecorationLine: 'underline' },
  dismiss: { marginHorizontal: -spacing.sm },
});

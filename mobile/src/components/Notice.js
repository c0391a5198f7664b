import { StyleSheet } from 'react-native';
import { useLargeText } from '../hooks/useLargeText';
import { radius, spacing, useTheme } from '../styles/theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A tinted strip. `action` is `{ label, onPress }`. */
export function Notice({ tone = 'warning', icon, title, message, action, onDismiss }) {
  const backgroundColor = useTheme().colors.tones[tone].tint;
  const isLargeText = useLargeText();
  const actionButton = action && (
    <Touchable
      aria-label={action.label}
      onPress={action.onPress}
      style={isLargeText && styles.stackedAction}
    >
      <Text variant="captionStrong" tone={tone} align="center" style={styles.actionLabel}>
        {action.label}
      </Text>
    </Touchable>
  );

  return (
    <Row gap="sm" style={[styles.notice, { backgroundColor }]}>
      <Icon name={icon} size={20} tone={tone} />
      <Column isFlexible>
        <Column accessible style={styles.text}>
          <Text variant="captionStrong" tone={tone}>
            {title}
          </Text>
          {message ? (
            <Text variant="caption" tone={tone}>
              {message}
            </Text>
          ) : null}
        </Column>
        {isLargeText && actionButton}
      </Column>
      {!isLargeText && actionButton}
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
  stackedAction: { alignSelf: 'flex-start', marginTop: -spacing.md },
  actionLabel: { textDecorationLine: 'underline' },
  dismiss: { marginHorizontal: -spacing.sm },
});
